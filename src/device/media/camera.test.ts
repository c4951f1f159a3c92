import { mediaServer, phone, waitUntil, webRtc } from './testing';
import { joinCall, startCall, startLobby, waitUntilSending } from './testing/test-call';

import { Platform } from 'react-native';

const PROCESSORS = ['klasno-background'];

describe('a selected background', () => {
  test('is on the track before the track is published', async () => {
    await startCall({ background: 'blur' });

    expect(webRtc.getSentTrack('video')?.processors).toEqual(PROCESSORS);
    expect(webRtc.hasSentRawVideo).toBe(false);
  });

  test('is on the track when the user is admitted while the camera is still opening', async () => {
    const session = await startLobby({ background: 'library' });

    void session.flipCamera();
    await joinCall(session);

    await waitUntil(() => expect(webRtc.getSentTrack('video')).toBeDefined());
    expect(webRtc.hasSentRawVideo).toBe(false);
  });

  test('survives 50 camera toggles on one native track', async () => {
    const session = await startCall({ background: 'blur' });

    for (let toggleCount = 0; toggleCount < 50; toggleCount++) {
      await session.setCamera(false);
      await waitUntil(() => expect(webRtc.getSentTrack('video')).toBeUndefined());
      await session.setCamera(true);
      await waitUntilSending();
    }

    expect(webRtc.tracks.filter(({ kind }) => kind === 'video')).toHaveLength(1);
    expect(webRtc.hasSentRawVideo).toBe(false);
  });

  test('survives a flip', async () => {
    const session = await startCall({ background: 'blur' });

    await session.flipCamera();

    await waitUntil(() =>
      expect(webRtc.getSentTrack('video')?.constraints.facingMode).toBe('environment'),
    );
    expect(webRtc.hasSentRawVideo).toBe(false);
  });

  test('survives a group move on the same native track', async () => {
    const session = await startCall({ background: 'blur' });
    const expected = webRtc.getSentTrack('video');

    await joinCall(session, 'group');
    await waitUntilSending();

    expect(mediaServer.getOpenSocket()?.token).toBe('token-of-group');
    expect(webRtc.getSentTrack('video')).toBe(expected);
    expect(webRtc.hasSentRawVideo).toBe(false);
  });

  test('survives a reconnect on the same native track', async () => {
    await startCall({ background: 'blur' });
    const expected = webRtc.getSentTrack('video');

    mediaServer.restart();
    await waitUntil(() => expect(mediaServer.getOpenSocket()?.token).toBe('fresh-token'));
    await waitUntilSending();

    expect(webRtc.getSentTrack('video')).toBe(expected);
    expect(webRtc.hasSentRawVideo).toBe(false);
  });

  test('is applied before the camera resumes, if it was chosen with the camera off', async () => {
    const session = await startCall();
    await session.setCamera(false);
    await waitUntil(() => expect(webRtc.getSentTrack('video')).toBeUndefined());
    webRtc.hasSentRawVideo = false;

    await session.setBackground('blur');
    await session.setCamera(true);
    await waitUntilSending();

    expect(webRtc.hasSentRawVideo).toBe(false);
  });

  test('covers a running camera while the segmentation model is loading', async () => {
    const session = await startCall();
    let finishLoading = () => {};
    phone.modelLoaded = new Promise((resolve) => (finishLoading = resolve));

    void session.setBackground('blur');

    await waitUntil(() =>
      expect(webRtc.getSentTrack('video')?.processors).toEqual(PROCESSORS),
    ).finally(finishLoading);
  });

  test("passes a preset picture's file to the native module", async () => {
    await startLobby({ background: 'space' });

    expect(phone.background).toEqual({ mode: 'image', uri: 'file:///preset.png' });
  });

  test("is cleared with the value that the platform's native code accepts", async () => {
    const session = await startCall({ background: 'blur' });

    await session.setBackground('none');

    const expected = Platform.OS === 'android' ? null : [];
    await waitUntil(() => expect(webRtc.getSentTrack('video')?.processors).toEqual(expected));
  });
});

describe('an unavailable effect', () => {
  test('leaves the camera off and says why', async () => {
    phone.hasEffectsModule = false;
    const session = await startLobby({ background: 'blur' });

    await joinCall(session);

    expect(session.store.getState()).toMatchObject({
      isCameraOn: false,
      selfView: null,
      issue: { code: 'effect_unavailable' },
    });
    expect(webRtc.listOpenTracks()).toEqual([]);
    expect(webRtc.hasSentRawVideo).toBe(false);
  });

  test('turns a running camera off when its picture cannot be decoded', async () => {
    const session = await startCall({ background: 'blur' });
    phone.canDecodePictures = false;

    await session.setBackground('library');

    await waitUntil(() => expect(webRtc.getSentTrack('video')).toBeUndefined());
    expect(session.store.getState().issue).toEqual({ code: 'effect_unavailable' });
  });
});

describe('the camera', () => {
  test('pauses while the app is in the background, and audio continues', async () => {
    await startCall();

    phone.setAppState('background');

    await waitUntil(() => expect(mediaServer.getPublication('CAMERA')?.isMuted).toBe(true));
    await waitUntil(() => expect(webRtc.getSentTrack('video')).toBeUndefined());
    expect(webRtc.getSentTrack('audio')).toBeDefined();
  });

  test('resumes when the app returns', async () => {
    await startCall();
    phone.setAppState('background');
    await waitUntil(() => expect(webRtc.getSentTrack('video')).toBeUndefined());

    phone.setAppState('active');

    await waitUntil(() => expect(webRtc.getSentTrack('video')).toBeDefined());
  });

  test('keeps running while the app is only inactive', async () => {
    const session = await startCall();

    phone.setAppState('inactive');
    await session.reconcile();

    expect(session.store.getState().selfView).not.toBeNull();
  });

  test('opens no connection from the Lobby', async () => {
    const session = await startLobby();

    expect(session.store.getState().selfView).not.toBeNull();
    expect(mediaServer.sockets).toEqual([]);
  });
});
