import { router } from 'expo-router';

import { endGuestSession, useSession } from '@/lib/session';

/**
 * Returns to Schedule, or to Sign-in without an account. A guest's session ends, and they return
 * to their invitation, from which they can enter again.
 */
export function returnHome(): void {
  const { user, guest } = useSession.getState();
  // The invitation screen ends the session. Ending it here would remove the call's route before the
  // queued `back` runs, which would then pop the invitation too.
  if (guest && router.canGoBack()) return router.back();
  router.dismissTo(user ? '/' : '/sign-in');
  endGuestSession();
}

/** Pops the current screen. A screen opened by a link has no history, so it returns home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else returnHome();
}
