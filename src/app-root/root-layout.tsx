import { DarkTheme, ThemeProvider } from '@react-navigation/native';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { useGuestReplacedNotice } from '@/features/consultation/guest-replaced-notice';
import { useSavedInvitationRedirect } from '@/features/consultation/use-saved-invitation-redirect';
import { useSession } from '@/lib/session';
import { colors } from '@/lib/theme';

import { BackgroundTasks } from './background-tasks';
import { UiProviders } from './ui-providers';
import { useSessionServices } from './use-session-services';

const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.primary, background: colors.background },
};

export function RootLayout(): ReactNode {
  const userId = useSession((state) => state.user?.id);
  const isGuest = useSession((state) => state.guest !== null);
  const isSignedIn = userId !== undefined;
  useSessionServices();
  useGuestReplacedNotice();
  useSavedInvitationRedirect();

  return (
    <ThemeProvider value={navigationTheme}>
      <UiProviders>
        <StatusBar style="light" />
        {isSignedIn && !isGuest && <BackgroundTasks key={userId} />}
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={isSignedIn}>
            <Stack.Screen name="(account)" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="sign-in" />
          </Stack.Protected>
          <Stack.Protected guard={isSignedIn || isGuest}>
            <Stack.Screen name="call/[id]" options={{ gestureEnabled: false }} />
          </Stack.Protected>
        </Stack>
      </UiProviders>
    </ThemeProvider>
  );
}
