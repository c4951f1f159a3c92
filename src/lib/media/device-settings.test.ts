import AsyncStorage from '@react-native-async-storage/async-storage';

import { loadDeviceSettings } from './device-settings';
import { activateFakeMediaSession, createFakeMediaAdapter } from './testing/fake-media-adapter';

test('keeps the device ID between launches', async () => {
  const expected = (await loadDeviceSettings()).deviceId;

  const actual = (await loadDeviceSettings()).deviceId;

  expect(actual).toMatch(/^[\da-f-]{36}$/);
  expect(actual).toBe(expected);
});

test.each(['{', '{"background":"removed-preset"}'])(
  'hides the background when the stored settings are %s',
  async (stored) => {
    await AsyncStorage.setItem('klasno.deviceSettings', stored);

    expect((await loadDeviceSettings()).background).toBe('blur');
  },
);

test('does not save the audio-only mode of one call with a later change', async () => {
  const session = await activateFakeMediaSession(createFakeMediaAdapter());
  session.continueWithAudioOnly();

  await session.setNoiseSuppression(false);

  const expected = { incomingVideo: 'all', noiseSuppression: false };
  expect(await loadDeviceSettings()).toMatchObject(expected);
});
