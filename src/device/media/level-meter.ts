import { AudioModule, RecordingPresets, setAudioModeAsync } from 'expo-audio';
import { File } from 'expo-file-system';

import type { LevelMeter } from '@/lib/adapters/media';

const SAMPLE_INTERVAL_MS = 100;

// The constructor takes these values as they are, without the preset's per-platform overrides.
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 32_000,
  isMeteringEnabled: true,
};

function deleteFile(uri: string | null): void {
  const file = uri ? new File(uri) : null;
  if (file?.exists) file.delete();
}

/** expo-audio meters only while it records, so this records to a file that `stop` deletes. */
export async function startLevelMeter(
  onAmplitude: (amplitude: number) => void,
): Promise<LevelMeter> {
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
  // eslint-disable-next-line import/namespace -- AudioModule is a native object, not a namespace.
  const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
  let timer: ReturnType<typeof setInterval> | undefined;

  async function stop(): Promise<void> {
    clearInterval(timer);
    const { uri } = recorder;
    try {
      if (recorder.isRecording) await recorder.stop();
    } finally {
      recorder.release();
      deleteFile(uri);
      await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
    }
  }

  try {
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    recorder.record();
  } catch (error) {
    await stop();
    throw error;
  }
  timer = setInterval(() => {
    const decibels = recorder.getStatus().metering ?? -Infinity;
    onAmplitude(10 ** (decibels / 20));
  }, SAMPLE_INTERVAL_MS);
  return { stop };
}
