import { create } from 'zustand';

import type { Schema } from '@/lib/api';

import {
  closePanel,
  openPanel,
  selectIsHost,
  useLayoutStore,
  usePresenceStore,
  type RoomModule,
} from '../presence';

export type Poll = Schema<'Poll'>;

interface PollState {
  /** The room's latest poll, open or closed. */
  poll: Poll | undefined;
  spaceId: string;
  /** The host has left a closed poll's results to write the next poll. */
  isComposing: boolean;
  /** The poll closed while its sheet was dismissed. */
  hasUnseenResults: boolean;
}

export const usePollStore = create<PollState>(() => ({
  poll: undefined,
  spaceId: '',
  isComposing: false,
  hasUnseenResults: false,
}));

/** Does nothing if another poll has replaced `pollId`. */
export function updatePoll(pollId: string, change: Partial<Poll>): void {
  const { poll } = usePollStore.getState();
  if (poll?.id === pollId) usePollStore.setState({ poll: { ...poll, ...change } });
}

export function showPoll(): void {
  usePollStore.setState({ hasUnseenResults: false });
  openPanel('poll');
}

/** A poll that this device sees for the first time opens for a student who can still vote. */
function receivePoll(poll: Poll | undefined): void {
  const isNew = poll?.id !== usePollStore.getState().poll?.id;
  usePollStore.setState({ poll });
  if (!isNew) return;
  usePollStore.setState({ isComposing: false, hasUnseenResults: false });
  const canVote = poll?.status === 'open' && poll.ownOptionIndex === undefined;
  if (canVote && !selectIsHost(usePresenceStore.getState())) showPoll();
}

function offerResults(): void {
  usePollStore.setState({ hasUnseenResults: useLayoutStore.getState().panel !== 'poll' });
}

export const pollsModule: RoomModule = {
  applySnapshot: ({ poll, spaceId }) => {
    const previous = usePollStore.getState();
    if (spaceId !== previous.spaceId) {
      usePollStore.setState({ spaceId, hasUnseenResults: false });
      closePanel('poll');
    } else if (previous.poll?.status === 'open' && poll?.status === 'closed') {
      offerResults();
    }
    receivePoll(poll);
  },
  events: {
    'poll:open': ({ poll }) => receivePoll(poll),
    'poll:vote': ({ pollId, voteCounts }) => updatePoll(pollId, { voteCounts }),
    'poll:close': ({ pollId, voteCounts }) => {
      updatePoll(pollId, { voteCounts, status: 'closed' });
      offerResults();
    },
  },
  reset: () => usePollStore.setState(usePollStore.getInitialState()),
};
