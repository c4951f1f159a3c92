import { create } from 'zustand';

import { decodePath, getDrawing, type BoardStroke, type Drawing } from '@/components/board-canvas';
import type { Schema } from '@/lib/api';

/** What another participant is drawing, or has just drawn. */
export interface Draft extends Drawing {
  id: string;
  authorId: string;
  /** The stroke is on the board; only its author's name is still shown. */
  isStored: boolean;
}

/** A resting finger repeats its draft every second, so silence means that it was abandoned. */
const DRAFT_TIMEOUT_MS = 3000;
const STORED_LABEL_TIMEOUT_MS = 1500;

/** At most one draft per author. */
export const useDraftStore = create<{ drafts: Draft[] }>(() => ({ drafts: [] }));

function putDraft(draft: Draft, timeoutMs: number): void {
  useDraftStore.setState(({ drafts }) => ({
    drafts: [...drafts.filter(({ authorId }) => authorId !== draft.authorId), draft],
  }));
  setTimeout(() => {
    const { drafts } = useDraftStore.getState();
    if (!drafts.includes(draft)) return;
    useDraftStore.setState({ drafts: drafts.filter((other) => other !== draft) });
  }, timeoutMs);
}

export function applyDraftEvent({ path, startIndex, ...draft }: Schema<'BoardDraftEvent'>): void {
  const previous = useDraftStore.getState().drafts.find(({ id }) => id === draft.id);
  const points = [...(previous?.points.slice(0, startIndex) ?? []), ...decodePath(path)];
  putDraft({ ...draft, points, isStored: false }, DRAFT_TIMEOUT_MS);
}

export function markDraftStored(stroke: BoardStroke): void {
  putDraft({ ...stroke, ...getDrawing(stroke), isStored: true }, STORED_LABEL_TIMEOUT_MS);
}

export function clearDrafts(): void {
  useDraftStore.setState({ drafts: [] });
}
