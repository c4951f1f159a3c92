import { Platform } from 'react-native';
import notifee, { AndroidForegroundServiceType, AndroidImportance } from 'react-native-notify-kit';

import type { CallNotification } from '@/lib/adapters/media';
import { colors } from '@/lib/theme';

// Android cuts the microphone and JavaScript timers of a hidden app without a foreground service.
// iOS needs only the audio background mode.

const CALL_ID = 'call';

const runningTasks = new Set<() => void>();

export function registerCallService(): void {
  if (Platform.OS !== 'android') return;
  // Timers keep running in the background while this task is pending.
  notifee.registerForegroundService(() => new Promise((resolve) => runningTasks.add(resolve)));
  // The library warns about each background event without a handler. A tap only opens the app.
  notifee.onBackgroundEvent(async () => undefined);
}

export async function startCallService(
  { channelName, title, body }: CallNotification,
  hasMicrophone: boolean,
): Promise<void> {
  if (Platform.OS !== 'android') return;
  const types = [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK];
  // Android 14 ends an app that claims this type without the permission.
  if (hasMicrophone) types.push(AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE);

  await notifee.createChannel({
    id: CALL_ID,
    name: channelName,
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: CALL_ID,
    title,
    body,
    android: {
      channelId: CALL_ID,
      asForegroundService: true,
      foregroundServiceTypes: types,
      ongoing: true,
      smallIcon: 'notification_icon',
      color: colors.primary,
      pressAction: { id: 'default', launchActivity: 'default' },
    },
  });
}

export async function stopCallService(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await notifee.stopForegroundService();
  runningTasks.forEach((finishTask) => finishTask());
  runningTasks.clear();
}
