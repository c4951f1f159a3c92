/**
 * Returns the tile order after participants joined or left. `pinnedIds` come first. The last tile
 * fills a vacated position, so that one leave moves at most one other tile; joins are appended.
 */
export function reconcileTileOrder(
  previousOrder: readonly string[],
  pinnedIds: readonly string[],
  presentIds: readonly string[],
): string[] {
  const unpinnedIds = new Set(presentIds.filter((id) => !pinnedIds.includes(id)));
  const previousSlots = previousOrder.filter((id) => !pinnedIds.includes(id));
  const slots = [...previousSlots, ...[...unpinnedIds].filter((id) => !previousSlots.includes(id))];
  const overflowIds = slots.slice(unpinnedIds.size).filter((id) => unpinnedIds.has(id));
  const compactedSlots = slots
    .slice(0, unpinnedIds.size)
    .map((id) => (unpinnedIds.has(id) ? id : (overflowIds.shift() ?? id)));
  return [...pinnedIds, ...compactedSlots];
}
