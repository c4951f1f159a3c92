import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { boolean, object, string } from 'yup';

import type { AudioRoute, CameraFacing } from '@/lib/adapters/media';

import { BACKGROUNDS, type Background } from './backgrounds';

export type IncomingVideo = 'all' | 'dataSaver' | 'off';

export interface DeviceSettings {
  /** Identifies this installation, so that the server can tell a reconnect from a second device. */
  deviceId: string;
  facing: CameraFacing;
  noiseSuppression: boolean;
  background: Background;
  galleryPictureKey: string | null;
  audioRoute: AudioRoute;
  incomingVideo: IncomingVideo;
}

export const AUDIO_ROUTES: AudioRoute[] = ['auto', 'speaker', 'earpiece'];

const STORAGE_KEY = 'klasno.deviceSettings';

const settingsSchema = object({
  deviceId: string().default(() => randomUUID()),
  facing: string<CameraFacing>().oneOf(['user', 'environment']).default('user'),
  noiseSuppression: boolean().default(true),
  background: string<Background>().oneOf(BACKGROUNDS).default('none'),
  galleryPictureKey: string().nullable().default(null),
  audioRoute: string<AudioRoute>().oneOf(AUDIO_ROUTES).default('auto'),
  incomingVideo: string<IncomingVideo>().oneOf(['all', 'dataSaver', 'off']).default('all'),
});

/** Unreadable settings give the defaults with blur, since the user may have hidden their room. */
export async function loadDeviceSettings(): Promise<DeviceSettings> {
  let settings: DeviceSettings;
  try {
    const stored: unknown = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}');
    settings = settingsSchema.validateSync(stored, { stripUnknown: true });
  } catch {
    settings = settingsSchema.cast({ background: 'blur' });
  }
  saveDeviceSettings(settings);
  return settings;
}

export function saveDeviceSettings(settings: DeviceSettings): void {
  AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(settings)).catch((error: unknown) =>
    console.warn('Saving the device settings failed', error),
  );
}
