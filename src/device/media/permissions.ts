import { Camera, type PermissionResponse } from 'expo-camera';
import { PermissionsAndroid, Platform } from 'react-native';

import type { CaptureDevice, PermissionStatus } from '@/lib/adapters/media';

const BLUETOOTH_PERMISSION_API_LEVEL = 31;
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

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

/** For Bluetooth headphones, and for the notification that leads back to a call. */
export async function requestOptionalPermissions(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { BLUETOOTH_CONNECT, POST_NOTIFICATIONS } = PermissionsAndroid.PERMISSIONS;
  const permissions = [
    ...(Platform.Version >= BLUETOOTH_PERMISSION_API_LEVEL ? [BLUETOOTH_CONNECT] : []),
    ...(Platform.Version >= NOTIFICATION_PERMISSION_API_LEVEL ? [POST_NOTIFICATIONS] : []),
  ];
  if (permissions.length > 0) await PermissionsAndroid.requestMultiple(permissions);
}
