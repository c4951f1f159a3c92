import { mediaServer, waitUntil, webRtc } from './testing';
import {
  buildModeration,
  buildSnapshot,
  fetchAccess,
  joinCall,
  leaveCall,
  startCall,
  startLobby,
  waitUntilSending,
} from './testing/test-call';

import { DisconnectReason } from '@livekit/protocol';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

function setNetwork(type: string) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  listener({ type, isConnected: true } as NetInfoState);
}

describe('the connection', () => {
  test('is untouched by a second snapshot of the same space', async () => {
    const session = await startCall();

    session.join(buildSnapshot());
    await session.reconcile();

    expect(session.store.getState().connection).toBe('connected');
    expect(mediaServer.sockets).toHaveLength(1);
  });

  test('returns with new access after the media server removes the client', async () => {
    await startCall();

    mediaServer.disconnectClient(DisconnectReason.ROOM_DELETED);

    await waitUntil(() => expect(mediaServer.getOpenSocket()?.token).toBe('fresh-token'));
    await waitUntilSending();
  });

  test('returns with the last token while the API is down', async () => {
    await startCall();
    fetchAccess.mockRejectedValueOnce(new Error('the API is down'));

    mediaServer.disconnectClient(DisconnectReason.SERVER_SHUTDOWN);

    await waitUntil(() => expect(mediaServer.sockets).toHaveLength(2));
    await waitUntilSending();
    expect(mediaServer.getOpenSocket()?.token).toBe('token-of-main');
  });

  test('leaves no peer connection open after a refused attempt', async () => {
    const session = await startLobby();
    mediaServer.refusedTokens.add('token-of-main');
    await joinCall(session);

    await leaveCall(session);

    await waitUntil(() => expect(webRtc.openPeerConnectionIds.size).toBe(0));
  });

  test('leaves no peer connection open when the user leaves before the join reply', async () => {
    const session = await startLobby();
    mediaServer.isSilent = true;
    session.join(buildSnapshot());
    await waitUntil(() => expect(mediaServer.getOpenSocket()).toBeDefined());
    expect(webRtc.openPeerConnectionIds.size).toBe(1);

    await leaveCall(session);

    await waitUntil(() => expect(webRtc.openPeerConnectionIds.size).toBe(0));
  });

  test('is not retried after another device takes the identity', async () => {
    const session = await startCall();

    mediaServer.disconnectClient(DisconnectReason.DUPLICATE_IDENTITY);

    await waitUntil(() => expect(session.store.getState().connection).toBe('replaced'));
    expect(fetchAccess).not.toHaveBeenCalled();
  });

  test('is replaced at once after a switch from Wi-Fi to mobile data', async () => {
    await startCall();
    setNetwork('wifi');

    setNetwork('cellular');

    await waitUntil(() => expect(mediaServer.getOpenSocket()?.token).toBe('fresh-token'));
    await waitUntilSending();
  });
});

describe('moderation', () => {
  test("turns the microphone's switch off when the media server mutes it", async () => {
    const session = await startCall();

    await waitUntil(() => {
      mediaServer.setMicrophoneMuted(true);
      expect(session.store.getState().isMicOn).toBe(false);
    });

    expect(session.store.getState().issue).toEqual({ code: 'muted_by_host' });
  });

  test('mutes when muteCount increases', async () => {
    const session = await startCall();

    session.applyModeration(buildModeration({ muteCount: 1 }));

    await waitUntil(() => expect(webRtc.getSentTrack('audio')).toBeUndefined());
  });

  test('does not mute again for a muteCount that it has seen', async () => {
    const session = await startCall();
    session.applyModeration(buildModeration({ muteCount: 1 }));
    await session.setMic(true);

    session.applyModeration(buildModeration({ muteCount: 1 }));

    expect(session.store.getState().isMicOn).toBe(true);
  });

  test('refuses to turn on a locked microphone', async () => {
    const session = await startCall();
    session.applyModeration(buildModeration({ microphone: true }));

    await session.setMic(true);

    expect(session.store.getState().isMicOn).toBe(false);
  });

  test('leaves the microphone off when its lock is lifted', async () => {
    const session = await startCall();
    session.applyModeration(buildModeration({ microphone: true }));

    session.applyModeration(buildModeration({ microphone: false }));

    expect(session.store.getState().isMicOn).toBe(false);
  });
});
