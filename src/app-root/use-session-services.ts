import { focusManager } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { api, queryClient, resolveApiUrl } from '@/lib/api';
import { persistQueries } from '@/lib/api/query-client';
import { readChosenLocale, useLocale } from '@/lib/i18n';
import { openConnection, sendCommand, subscribeToConnection, useIsConnected } from '@/lib/realtime';
import { registerSignOutHandler, updateProfile, useSession, useViewerId } from '@/lib/session';
import { synchronizeClock } from '@/lib/time';

/** These requests repeat on the next connection or foreground, so a failure needs no handling. */
function ignoreFailure(): void {}

function synchronizeClockOverHttp(): void {
  synchronizeClock(() => api.get('/health'), 1).catch(ignoreFailure);
}

/** Emails use the account's language, so a language picked on this device is sent to the server. */
async function uploadChosenLocale(): Promise<void> {
  const locale = await readChosenLocale();
  const { user, guest } = useSession.getState();
  if (locale && user && !guest && user.locale !== locale) await updateProfile({ locale });
}

/** The cache holds recording thumbnails and homework photos. */
async function clearImageCache(): Promise<void> {
  await Image.clearDiskCache();
}

/** Keeps the socket, the query cache, the server clock and the account's language up to date. */
export function useSessionServices(): void {
  const userId = useSession((state) => state.user?.id);
  const viewerId = useViewerId();
  const isConnected = useIsConnected();
  const locale = useLocale();

  useEffect(() => (userId ? persistQueries(userId) : undefined), [userId]);

  useEffect(() => registerSignOutHandler({ clearData: clearImageCache }), []);
  useEffect(() => (viewerId ? openConnection(resolveApiUrl('')) : undefined), [viewerId]);

  useEffect(
    () =>
      subscribeToConnection((hasConnected) => {
        if (!hasConnected) return;
        synchronizeClock(() => sendCommand('time:sync', {})).catch(ignoreFailure);
        // Events that were sent while the socket was down are lost.
        void queryClient.invalidateQueries();
      }),
    [],
  );

  useEffect(() => {
    if (isConnected) uploadChosenLocale().catch(ignoreFailure);
  }, [isConnected, locale]);

  useEffect(() => {
    synchronizeClockOverHttp();
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') synchronizeClockOverHttp();
    });
    return () => subscription.remove();
  }, []);
}
