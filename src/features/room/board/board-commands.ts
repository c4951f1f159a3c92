import { normalizePoints } from '@/components/board-canvas';
import { confirmAction } from '@/components/confirm-dialog';
import { showError } from '@/components/snackbar';
import { ApiError } from '@/lib/api';
import { translate } from '@/lib/i18n';

import {
  hideStage,
  runRoomCommand,
  selectIsHost,
  sendRoomCommand,
  showStage,
  usePresenceStore,
} from '../presence';
import {
  removePendingStroke,
  selectDocument,
  useBoardStore,
  type PendingStroke,
} from './board-store';
import { findLastGesture } from './stroke-geometry';

const RETRY_DELAY_MS = 1000;
const MAX_ERASE_COUNT = 500;

let isFlushing = false;

/** Sends pending strokes in order. The server ignores a repeated ID, so a resend is safe. */
export async function flushStrokes(): Promise<void> {
  const { spaceId, pendingStrokes } = useBoardStore.getState();
  const [stroke] = pendingStrokes;
  if (isFlushing || !stroke || !usePresenceStore.getState().isJoined) return;
  isFlushing = true;
  try {
    const points = normalizePoints(stroke.points);
    await sendRoomCommand('board:stroke', { ...stroke, spaceId, points });
  } catch (error) {
    if (error instanceof ApiError && error.isTransient) {
      setTimeout(() => void flushStrokes(), RETRY_DELAY_MS);
      return;
    }
    showError(error);
  } finally {
    isFlushing = false;
  }
  removePendingStroke(stroke.id);
  await flushStrokes();
}

export function queueStrokes(strokes: PendingStroke[]): void {
  useBoardStore.setState(({ pendingStrokes }) => ({
    pendingStrokes: [...pendingStrokes, ...strokes],
  }));
  void flushStrokes();
}

export function markErasing(strokeIds: string[]): void {
  if (strokeIds.length === 0) return;
  useBoardStore.setState(({ erasingIds }) => ({ erasingIds: [...erasingIds, ...strokeIds] }));
}

export function unmarkErasing(strokeIds: string[]): void {
  const unmarked = new Set(strokeIds);
  useBoardStore.setState(({ erasingIds }) => ({
    erasingIds: erasingIds.filter((id) => !unmarked.has(id)),
  }));
}

/** Erases strokes that `markErasing` has marked. A refusal shows them again. */
export async function eraseStrokes(strokeIds: string[]): Promise<void> {
  const { spaceId } = useBoardStore.getState();
  for (let index = 0; index < strokeIds.length; index += MAX_ERASE_COUNT) {
    const batch = strokeIds.slice(index, index + MAX_ERASE_COUNT);
    if (!(await runRoomCommand('board:erase', { spaceId, strokeIds: batch }))) break;
  }
  unmarkErasing(strokeIds);
}

export async function undoStroke(): Promise<void> {
  const state = useBoardStore.getState();
  const { selfId, isJoined } = usePresenceStore.getState();
  const pendingStroke = state.pendingStrokes.at(-1);
  if (pendingStroke) {
    removePendingStroke(pendingStroke.id);
    // The stroke may already be in flight.
    if (isJoined) await eraseStrokes([pendingStroke.id]);
    return;
  }
  const ownStrokes = selectDocument(state).strokes.filter(
    ({ id, authorId }) => authorId === selfId && !state.erasingIds.includes(id),
  );
  const strokeIds = findLastGesture(ownStrokes).map(({ id }) => id);
  markErasing(strokeIds);
  await eraseStrokes(strokeIds);
}

export async function clearBoard(): Promise<void> {
  const { spaceId } = useBoardStore.getState();
  const isConfirmed = await confirmAction({
    title: translate('board.clearTitle'),
    message: translate('board.clearMessage'),
    confirmLabel: translate('board.clearConfirm'),
    isDestructive: true,
  });
  if (isConfirmed) await runRoomCommand('board:clear', { spaceId });
}

/** The host opens the board for the space, and so does any member of a group. */
export function openBoard(): void {
  const presence = usePresenceStore.getState();
  const { spaceId } = presence;
  showStage('board');
  if (selectIsHost(presence) || spaceId !== presence.roomId) {
    void runRoomCommand('board:open', { spaceId, isOpen: true });
  }
}

/** The host closes the board for the space; anyone else only dismisses it. */
export function closeBoard(): void {
  const presence = usePresenceStore.getState();
  hideStage('board');
  if (selectIsHost(presence)) {
    void runRoomCommand('board:open', { spaceId: presence.spaceId, isOpen: false });
  }
}
