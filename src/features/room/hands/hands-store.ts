import { create } from 'zustand';

import { showSnackbar } from '@/components/snackbar';
import type { Schema } from '@/lib/api';
import { playHaptic } from '@/lib/haptics';
import { translate } from '@/lib/i18n';

import {
  findParticipant,
  type RoomModule,
  selectIsHost,
  useLayoutStore,
  usePresenceStore,
} from '../presence';

export type Hand = Schema<'Hand'>;

/** The raised hands of every space, in raise order. */
export const useHandsStore = create<{ hands: Hand[] }>(() => ({ hands: [] }));

/** Returns the 1-based position of a participant's hand, or 0 if it is not raised. */
export function useHandPosition(participantId: string): number {
  return useHandsStore(
    ({ hands }) => hands.findIndex((hand) => hand.participantId === participantId) + 1,
  );
}

/** Tells the host about the first raised hand, whose tile can be on another page or in a group. */
function notifyHost(previousHands: Hand[], [firstHand]: Hand[]): void {
  const presence = usePresenceStore.getState();
  if (!firstHand || previousHands.length > 0 || !selectIsHost(presence)) return;
  const participant = findParticipant(presence, firstHand.participantId);
  playHaptic();
  if (participant && useLayoutStore.getState().panel === null) {
    showSnackbar(translate('people.handRaisedBy', { name: participant.displayName }));
  }
}

export const handsModule: RoomModule = {
  applySnapshot: ({ hands }) => useHandsStore.setState({ hands }),
  events: {
    hand: ({ hands }) => {
      notifyHost(useHandsStore.getState().hands, hands);
      useHandsStore.setState({ hands });
    },
  },
  reset: () => useHandsStore.setState({ hands: [] }),
};
