import {
  AndroidAudioTypePresets,
  type AppleAudioCategoryOption,
  type AudioConfiguration,
  AudioSession,
} from '@livekit/react-native';
import { Platform } from 'react-native';

import type { AudioRoute } from '@/lib/adapters/media';

const STOP_POLL_INTERVAL_MS = 20;
const STOP_POLL_COUNT = 25;

type AndroidOutputs = NonNullable<AudioConfiguration['android']>['preferredOutputList'];

const ANDROID_OUTPUTS: Record<AudioRoute, AndroidOutputs> = {
  auto: ['bluetooth', 'headset', 'speaker', 'earpiece'],
  speaker: ['speaker', 'bluetooth', 'headset', 'earpiece'],
  earpiece: ['earpiece', 'headset', 'bluetooth', 'speaker'],
};

// mixWithOthers keeps a shared video, which plays in another process, from interrupting the call.
const APPLE_OPTIONS: Record<AudioRoute, AppleAudioCategoryOption[]> = {
  auto: ['mixWithOthers', 'defaultToSpeaker', 'allowBluetooth', 'allowBluetoothA2DP'],
  speaker: ['mixWithOthers', 'defaultToSpeaker'],
  earpiece: ['mixWithOthers'],
};

async function configureSession(route: AudioRoute): Promise<void> {
  if (Platform.OS === 'ios') {
    await AudioSession.setAppleAudioConfiguration({
      audioCategory: 'playAndRecord',
      audioCategoryOptions: APPLE_OPTIONS[route],
      audioMode: route === 'earpiece' ? 'voiceChat' : 'videoChat',
    });
  } else {
    await AudioSession.configureAudio({
      android: {
        preferredOutputList: ANDROID_OUTPUTS[route],
        audioTypeOptions: AndroidAudioTypePresets.communication,
      },
    });
  }
}

async function overrideAppleOutput(route: AudioRoute): Promise<void> {
  await AudioSession.selectAudioOutput(route === 'speaker' ? 'force_speaker' : 'default');
}

export async function startAudioSession(route: AudioRoute): Promise<void> {
  await configureSession(route);
  await AudioSession.startAudioSession();
  if (Platform.OS === 'ios' && route === 'speaker') {
    // The session is active by now, so a rejection would leave its start without a stop.
    await overrideAppleOutput(route).catch((error: unknown) =>
      console.warn('Selecting the speaker failed', error),
    );
  }
}

export async function setAudioRoute(route: AudioRoute): Promise<void> {
  if (Platform.OS === 'ios') {
    await configureSession(route);
    await overrideAppleOutput(route);
  } else {
    // Android reads its preferences only at the start, and cannot undo selectAudioOutput.
    await stopAudioSession();
    await startAudioSession(route);
  }
}

export async function stopAudioSession(): Promise<void> {
  await AudioSession.stopAudioSession();
  if (Platform.OS === 'ios') {
    // The patched expo-video leaves a playAndRecord session alone, so the category is handed back.
    await AudioSession.setAppleAudioConfiguration({
      audioCategory: 'playback',
      audioCategoryOptions: ['mixWithOthers'],
      audioMode: 'default',
    });
  } else {
    await waitUntilAndroidSessionStops();
  }
}

/** Android stops on the main thread, and ignores a start that arrives before it has done so. */
async function waitUntilAndroidSessionStops(): Promise<void> {
  for (let pollCount = 0; pollCount < STOP_POLL_COUNT; pollCount++) {
    if ((await AudioSession.getAudioOutputs()).length === 0) return;
    await new Promise((resolve) => setTimeout(resolve, STOP_POLL_INTERVAL_MS));
  }
}
