import { Camera, type PermissionResponse } from 'expo-camera';
import { PermissionsAndroid, Platform } from 'react-native';

import type { CaptureDevice, PermissionStatus } from '@/lib/adapters/media';

const BLUETOOTH_PERMISSION_API_LEVEL = 31;

function readStatus({ status }: PermissionResponse): PermissionStatus {
  return status;
}

export async function getPermission(device: CaptureDevice): Promise<PermissionStatus> {
  return readStatus(
    await (device === 'camera'
      ? Camera.getCameraPermissionsAsync()
      : Camera.getMicrophonePermissionsAsync()),
  );
}

export async function requestPermission(device: CaptureDevice): Promise<PermissionStatus> {
  // On Android even a request that shows no dialog pauses the app, and with it the camera.
  if ((await getPermission(device)) === 'granted') return 'granted';
  return readStatus(
    await (device === 'camera'
      ? Camera.requestCameraPermissionsAsync()
      : Camera.requestMicrophonePermissionsAsync()),
  );
}

/** Android routes a call to Bluetooth headphones only with this permission. */
export async function requestOptionalPermissions(): Promise<void> {
  if (Platform.OS !== 'android' || Platform.Version < BLUETOOTH_PERMISSION_API_LEVEL) return;
  await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
}
