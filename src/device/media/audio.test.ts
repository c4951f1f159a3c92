import { mediaServer, phone, waitUntil, webRtc } from './testing';
import {
  buildSnapshot,
  fetchAccess,
  joinCall,
  leaveCall,
  startCall,
  startLobby,
} from './testing/test-call';

import { Platform } from 'react-native';
import notifee, { AndroidForegroundServiceType } from 'react-native-notify-kit';

import { createMediaAdapters } from '.';

const {
  FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK: PLAYBACK,
  FOREGROUND_SERVICE_TYPE_MICROPHONE: MICROPHONE,
} = AndroidForegroundServiceType;

function listSessionEvents() {
  return phone.audioLog.filter((entry) => entry.startsWith('session'));
}

function listServiceTypes() {
  const { calls } = jest.mocked(notifee.displayNotification).mock;
  return calls.map(([notification]) => notification.android?.foregroundServiceTypes);
}

describe('the level meter', () => {
  test("stops before the call's audio session starts", async () => {
    await startCall();

    expect(phone.audioLog).toEqual(['meter started', 'meter stopped', 'session started']);
  });

  test('reports a level while the microphone is muted in the Lobby', async () => {
    const session = await startLobby();
    const handleLevel = jest.fn();

    const unsubscribe = session.level.subscribe(handleLevel);
    await waitUntil(() => expect(handleLevel).toHaveBeenCalledWith(expect.closeTo(0.5)));
    unsubscribe();

    expect(session.store.getState().isMicOn).toBe(false);
  });

  test("creates its recorder with the platform's audio format", async () => {
    await startLobby();

    expect(phone.meterOptions.outputFormat).toBe(Platform.OS === 'ios' ? 'aac ' : 'mpeg4');
  });

  test('deletes its recording', async () => {
    const session = await startLobby();
    expect(phone.meterFiles.size).toBe(1);

    await leaveCall(session);

    expect(phone.meterFiles.size).toBe(0);
  });

  test('has the recording that a crash left deleted at the next launch', () => {
    phone.meterFiles.add(`${phone.recordingDirectory}/recording.m4a`);

    createMediaAdapters();

    expect(phone.meterFiles.size).toBe(0);
  });
});

describe('the audio session', () => {
  test('starts and stops once over a join, a group move and repeated leaves', async () => {
    const session = await startCall();
    await joinCall(session, 'group');

    await leaveCall(session);
    await leaveCall(session);

    expect(listSessionEvents()).toEqual(['session started', 'session stopped']);
  });

  test('starts and stops once over a join that fails', async () => {
    mediaServer.refusedTokens.add('token-of-main').add('fresh-token');
    const session = await startLobby();
    session.join(buildSnapshot());
    await waitUntil(() => expect(fetchAccess.mock.calls.length).toBeGreaterThan(1));

    await leaveCall(session);

    expect(listSessionEvents()).toEqual(['session started', 'session stopped']);
  });

  test('is not stopped if it could not start', async () => {
    phone.canStartAudioSession = false;
    const session = await startLobby();
    await joinCall(session);

    await leaveCall(session);

    expect(listSessionEvents()).toEqual([]);
  });

  test('restarts with a new microphone track when a phone call has stalled the audio', async () => {
    await startCall();
    const stalledTrack = webRtc.getSentTrack('audio');
    webRtc.isAudioStalled = true;

    phone.setAppState('inactive');
    phone.setAppState('active');

    await waitUntil(() => expect(stalledTrack?.isReleased).toBe(true));
    await waitUntil(() => expect(webRtc.getSentTrack('audio')).toBeDefined());
    expect(listSessionEvents()).toEqual(['session started', 'session stopped', 'session started']);
  });

  test('prefers Bluetooth by default', async () => {
    await startCall();

    const { android, audioCategoryOptions } = phone.audioConfiguration;
    if (Platform.OS === 'ios') expect(audioCategoryOptions).toContain('allowBluetooth');
    else expect(android.preferredOutputList[0]).toBe('bluetooth');
  });

  test('moves to the earpiece during a call', async () => {
    const session = await startCall();

    await session.setAudioRoute('earpiece');

    const { android, audioMode } = phone.audioConfiguration;
    if (Platform.OS === 'ios') expect(audioMode).toBe('voiceChat');
    else expect(android.preferredOutputList[0]).toBe('earpiece');
  });
});

describe('noise suppression', () => {
  test('reaches native code as set before the call', async () => {
    await startCall({ noiseSuppression: false });

    expect(webRtc.getSentTrack('audio')?.constraints).toEqual({
      noiseSuppression: false,
      echoCancellation: true,
      autoGainControl: true,
    });
  });

  test('reaches native code when it changes during the call', async () => {
    const session = await startCall({ noiseSuppression: true });

    await session.setNoiseSuppression(false);

    await waitUntil(() =>
      expect(webRtc.getSentTrack('audio')?.constraints.noiseSuppression).toBe(false),
    );
  });
});

describe('the foreground service, which only Android has', () => {
  const onAndroid = <Value>(values: Value[]) => (Platform.OS === 'android' ? values : []);

  test('has no microphone type for a listener', async () => {
    phone.deniedDevices = ['camera', 'microphone'];

    await joinCall(await startLobby());

    expect(listServiceTypes()).toEqual(onAndroid([[PLAYBACK]]));
  });

  test('gains the microphone type at the first unmute', async () => {
    const session = await startLobby();
    await joinCall(session);

    await session.setMic(true);

    expect(listServiceTypes()).toEqual(onAndroid([[PLAYBACK], [PLAYBACK, MICROPHONE]]));
  });

  test('stops when the user leaves', async () => {
    await leaveCall(await startCall());

    expect(jest.mocked(notifee.stopForegroundService).mock.calls).toEqual(onAndroid([[]]));
  });
});
