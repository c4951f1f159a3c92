import { getLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServerEvent } from '@/lib/realtime';
import { clearSavedInvitation, useSession } from '@/lib/session';
import { getServerNowMs } from '@/lib/time';

import { extractInvitationToken } from './invitation-link';

function openSavedInvitation(): void {
  const { savedInvitation } = useSession.getState();
  if (!savedInvitation) return;
  if (getServerNowMs() > Date.parse(savedInvitation.expiresAt)) return clearSavedInvitation();
  // The router itself opens a link that has launched the app.
  if (extractInvitationToken(getLinkingURL() ?? '')) return;
  router.push(`/invitation/${savedInvitation.token}`);
}

/** At launch, opens the invitation of a consultation during which the app was closed. */
export function useSavedInvitationRedirect(): void {
  useEffect(openSavedInvitation, []);

  useServerEvent('lesson:status', ({ roomId, status }) => {
    const isOver = status === 'ended' || status === 'cancelled';
    if (isOver && roomId === useSession.getState().guest?.consultationId) clearSavedInvitation();
  });
}
