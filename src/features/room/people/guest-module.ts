import { showSnackbar } from '@/components/snackbar';
import { translate } from '@/lib/i18n';

import { isPresent, type RoomModule, selectIsHost, usePresenceStore } from '../presence';

let knownGuestId: string | undefined;

function announceGuestReplacement(): void {
  const presence = usePresenceStore.getState();
  const guest = presence.participants.findLast(({ role }) => role === 'guest');
  if (!guest || !isPresent(guest) || !selectIsHost(presence)) return;
  if (knownGuestId && knownGuestId !== guest.id) {
    showSnackbar(translate('people.guestReplaced', { name: guest.displayName }));
  }
  knownGuestId = guest.id;
}

/** Tells the host of a consultation when its link, redeemed again, brings in a different guest. */
export const guestModule: RoomModule = {
  applySnapshot: announceGuestReplacement,
  events: { 'participant:update': announceGuestReplacement },
  reset: () => {
    knownGuestId = undefined;
  },
};
