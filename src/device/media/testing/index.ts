// The real phone adapters and the real media SDK, over fake native modules and fake signalling.
import { phone } from './fake-native-modules';

import { waitFor } from '@testing-library/react-native';

import { createMediaAdapters } from '..';
import { mediaServer } from './fake-media-server';
import { webRtc } from './fake-webrtc-module';

export { mediaServer, phone, webRtc };

export const phoneAdapters = createMediaAdapters();

export async function waitUntil(assertion: () => void): Promise<void> {
  await waitFor(assertion, { timeout: 20_000, interval: 5 });
}

beforeEach(() => {
  jest.clearAllMocks();
  // These tests cause warnings on purpose.
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  phone.reset();
  mediaServer.reset();
});
