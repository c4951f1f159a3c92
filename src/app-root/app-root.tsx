import '../../global.css';

import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { loadAsync as loadFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { type Adapters, AdaptersContext } from '@/lib/adapters';
import { setApiUrl } from '@/lib/api/http-client';
import { restoreLocale } from '@/lib/i18n';
import { startNetworkMonitor } from '@/lib/network';
import { restoreSession } from '@/lib/session/session-store';
import { fonts } from '@/lib/theme';
import { restoreClockOffset } from '@/lib/time';

const routes = require.context('../../app', true, /\.tsx?$/);

interface AppRootProps {
  adapters: Adapters;
  apiUrl: string;
}

/** Loads what the first frame needs. Each step has a usable default, so none can stop the start. */
async function prepareApp({ adapters, apiUrl }: AppRootProps): Promise<void> {
  setApiUrl(apiUrl);
  startNetworkMonitor();
  await Promise.allSettled([
    restoreSession(adapters.storage),
    restoreLocale(),
    restoreClockOffset(),
    loadFonts({
      ...Ionicons.font,
      [fonts.regular]: Inter_400Regular,
      [fonts.medium]: Inter_500Medium,
      [fonts.semibold]: Inter_600SemiBold,
      [fonts.bold]: Inter_700Bold,
    }),
  ]);
}

/** The whole app, given the entry point's adapters and the server's address. */
export function AppRoot({ adapters, apiUrl }: AppRootProps): ReactNode {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void prepareApp({ adapters, apiUrl }).then(() => setIsReady(true));
  }, [adapters, apiUrl]);

  if (!isReady) return null;
  return (
    <AdaptersContext value={adapters}>
      <ExpoRoot context={routes} />
    </AdaptersContext>
  );
}
