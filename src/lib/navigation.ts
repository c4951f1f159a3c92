import { router } from 'expo-router';

import { endGuestSession, useSession } from '@/lib/session';

/** Returns to Schedule, or to Sign-in without an account, and ends a guest's session. */
export function returnHome(): void {
  router.dismissTo(useSession.getState().user ? '/' : '/sign-in');
  endGuestSession();
}

/** Pops the current screen. A screen opened by a link has no history, so it returns home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else returnHome();
}
