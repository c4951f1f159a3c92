import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import { useShallow } from 'zustand/react/shallow';

import { isPresent, type PresenceState, usePresenceStore } from '../presence';
import { reconcileTileOrder } from './tile-order';

function selectPresentIds({ participants, spaceId }: PresenceState): string[] {
  return participants
    .filter((participant) => isPresent(participant) && participant.spaceId === spaceId)
    .map(({ id }) => id);
}

/** In the main room the host keeps a tile while away, so that the grid does not rearrange. */
function selectPinnedIds(state: PresenceState): string[] {
  const { host, selfId, spaceId, roomId } = state;
  const hasHostTile = spaceId === roomId || selectPresentIds(state).includes(host.id);
  return hasHostTile && host.id !== selfId ? [host.id, selfId] : [selfId];
}

/** Returns the participant IDs of the viewer's space in tile order: host, viewer, the others. */
export function useTileOrder(): string[] {
  const presentIds = usePresenceStore(useShallow(selectPresentIds));
  const pinnedIds = usePresenceStore(useShallow(selectPinnedIds));
  const [order, setOrder] = useState(() => reconcileTileOrder([], pinnedIds, presentIds));

  const nextOrder = reconcileTileOrder(order, pinnedIds, presentIds);
  if (!shallow(order, nextOrder)) setOrder(nextOrder);
  return order;
}
