import { create } from 'zustand';

import type { Schema } from '@/lib/api';

import type { RoomModule } from '../presence';

export interface Reaction extends Schema<'ReactionEvent'> {
  id: number;
}

export const REACTION_DURATION_MS = 3200;
/** Bounds the number of running animations when a whole class reacts at once. */
export const MAX_VISIBLE_REACTIONS = 12;

export const useReactionsStore = create<{ reactions: Reaction[] }>(() => ({ reactions: [] }));

let nextReactionId = 0;

function removeReaction(id: number): void {
  useReactionsStore.setState(({ reactions }) => ({
    reactions: reactions.filter((reaction) => reaction.id !== id),
  }));
}

function addReaction(event: Schema<'ReactionEvent'>): void {
  const id = nextReactionId++;
  useReactionsStore.setState(({ reactions }) => ({
    reactions: [...reactions, { ...event, id }].slice(-MAX_VISIBLE_REACTIONS),
  }));
  setTimeout(() => removeReaction(id), REACTION_DURATION_MS);
}

function clearReactions(): void {
  useReactionsStore.setState({ reactions: [] });
}

export const reactionsModule: RoomModule = {
  applySnapshot: clearReactions,
  events: { reaction: addReaction },
  reset: clearReactions,
};
