/** Participant IDs by group. No group is empty, so its index gives the number it will have. */
export type GroupDraft = string[][];

function removeEmptyGroups(groups: GroupDraft): GroupDraft {
  return groups.filter((group) => group.length > 0);
}

export function moveToGroup(
  draft: GroupDraft,
  participantId: string,
  groupIndex: number,
): GroupDraft {
  return removeEmptyGroups(
    draft.map((group, index) => {
      const otherIds = group.filter((id) => id !== participantId);
      return index === groupIndex ? [...otherIds, participantId] : otherIds;
    }),
  );
}

/**
 * Drops the students who have left since the shuffle and adds each new one to the smallest group,
 * as the server would, so that the result equals the preview.
 */
export function reconcileDraft(draft: GroupDraft, studentIds: string[]): GroupDraft {
  const groups = removeEmptyGroups(
    draft.map((group) => group.filter((id) => studentIds.includes(id))),
  );
  const assignedIds = new Set(groups.flat());
  const newIds = studentIds.filter((id) => !assignedIds.has(id));
  if (groups.length === 0) return removeEmptyGroups([newIds]);

  for (const id of newIds) {
    const minSize = Math.min(...groups.map((group) => group.length));
    groups.find((group) => group.length === minSize)?.push(id);
  }
  return groups;
}
