import { mediaServer, phoneAdapters, waitUntil, webRtc } from '.';

import { LogLevel, setLogLevel } from 'livekit-client';

import { type DeviceSettings, loadDeviceSettings } from '@/lib/media/device-settings';
import { MediaSession } from '@/lib/media/media-session';

setLogLevel(LogLevel.silent);

let session: MediaSession | undefined;

export const fetchAccess = jest.fn(async () => buildAccess('main', 'fresh-token'));

function buildAccess(spaceId: string, token: string) {
  return { url: 'ws://media.test', token, spaceId };
}

export function buildModeration({ muteCount = 0, microphone = false } = {}) {
  return { muteCount, restrictions: { microphone, camera: false } };
}

export function buildSnapshot(spaceId = 'main') {
  const media = buildAccess(spaceId, `token-of-${spaceId}`);
  return { selfId: 'self', media, moderation: buildModeration() };
}

/** A student in the Lobby, with the camera on if it is allowed. */
export async function startLobby(settings: Partial<DeviceSettings> = {}): Promise<MediaSession> {
  session = new MediaSession({
    adapter: phoneAdapters,
    settings: { ...(await loadDeviceSettings()), ...settings },
    fetchAccess,
    getNotification: () => ({ channelName: 'Call', title: 'In a call', body: 'Tap to return' }),
  });
  await session.startPreview({ isHost: false, isMicOn: false });
  await session.reconcile();
  return session;
}

export async function joinCall(joining: MediaSession, spaceId?: string): Promise<void> {
  joining.join(buildSnapshot(spaceId));
  await waitUntil(() => expect(joining.store.getState().connection).toBe('connected'));
}

/** A student in a call who sends both video and audio. */
export async function startCall(settings?: Partial<DeviceSettings>): Promise<MediaSession> {
  const started = await startLobby(settings);
  await started.setMic(true);
  await joinCall(started);
  await waitUntilSending();
  return started;
}

export async function waitUntilSending(): Promise<void> {
  await waitUntil(() => {
    expect(webRtc.getSentTrack('video')).toBeDefined();
    expect(webRtc.getSentTrack('audio')).toBeDefined();
    expect(mediaServer.getPublication('CAMERA')?.isMuted).toBe(false);
    expect(mediaServer.getPublication('MICROPHONE')?.isMuted).toBe(false);
  });
}

export async function leaveCall(leaving: MediaSession): Promise<void> {
  leaving.leave();
  await leaving.reconcile();
}

afterEach(async () => {
  if (session) await leaveCall(session);
  await waitUntil(() => expect(webRtc.listOpenTracks()).toEqual([]));
});
