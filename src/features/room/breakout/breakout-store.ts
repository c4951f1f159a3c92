import { create } from 'zustand';

import { showSnackbar } from '@/components/snackbar';
import { playHaptic } from '@/lib/haptics';
import { translate } from '@/lib/i18n';

import { closePanel, type RoomModule, type RoomSnapshot, sendRoomCommand } from '../presence';
import type { GroupDraft } from './group-draft';

export type GroupSize = 2 | 3;

interface BreakoutState {
  size: GroupSize;
  /** The host's assignment before it starts; null until the first shuffle. */
  draft: GroupDraft | null;
  shuffleError: unknown;
  /** The space of the previous snapshot, to detect a move. */
  spaceId: string | null;
}

export const useBreakoutStore = create<BreakoutState>(() => ({
  size: 2,
  draft: null,
  shuffleError: null,
  spaceId: null,
}));

/** Asks the server for a random assignment, which stores nothing. */
export async function shuffleGroups(size = useBreakoutStore.getState().size): Promise<void> {
  useBreakoutStore.setState({ size, shuffleError: null });
  try {
    const { groups } = await sendRoomCommand('groups:preview', { size });
    if (useBreakoutStore.getState().size === size) useBreakoutStore.setState({ draft: groups });
  } catch (shuffleError) {
    useBreakoutStore.setState({ shuffleError, draft: null });
  }
}

function announceMove({ spaceId, groups }: RoomSnapshot): void {
  const group = groups.find(({ id }) => id === spaceId);
  playHaptic();
  showSnackbar(
    group
      ? translate('breakout.movedToGroup', { number: group.number })
      : translate('breakout.movedToMainRoom'),
  );
}

function applySnapshot(snapshot: RoomSnapshot): void {
  const { draft, spaceId: previousSpaceId } = useBreakoutStore.getState();
  useBreakoutStore.setState({ spaceId: snapshot.spaceId });
  if (draft && snapshot.groups.length > 0) {
    useBreakoutStore.setState({ draft: null });
    closePanel('groups');
  }
  if (previousSpaceId !== null && previousSpaceId !== snapshot.spaceId) {
    closePanel('groups');
    if (snapshot.selfId !== snapshot.host.id) announceMove(snapshot);
  }
}

export const breakoutModule: RoomModule = {
  applySnapshot,
  reset: () => useBreakoutStore.setState(useBreakoutStore.getInitialState()),
};
