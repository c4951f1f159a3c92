import { AudioModule, RecordingPresets, setAudioModeAsync } from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { LevelMeter } from '@/lib/adapters/media';

const SAMPLE_INTERVAL_MS = 100;

/** The cache subdirectory that expo-audio creates for each recorder. Only the meter records. */
const RECORDING_DIRECTORY_NAME = Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio';

const PRESET = RecordingPresets.HIGH_QUALITY;

// Unlike useAudioRecorder, the constructor does not merge the preset's per-platform values, which
// hold the audio format.
const RECORDING_OPTIONS = {
  ...PRESET,
  ...(Platform.OS === 'ios' ? PRESET.ios : PRESET.android),
  numberOfChannels: 1,
  bitRate: 32_000,
  isMeteringEnabled: true,
};

function deleteFile(uri: string | null): void {
  const file = uri ? new File(uri) : null;
  if (file?.exists) file.delete();
}

/** Deletes the recordings of earlier runs, which ended before `stop` if the app was killed. */
export function deleteMeterRecordings(): void {
  try {
    const directory = new Directory(Paths.cache, RECORDING_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  } catch (error) {
    console.warn("Deleting the level meter's recordings failed", error);
  }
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
    await recorder.prepareToRecordAsync();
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
