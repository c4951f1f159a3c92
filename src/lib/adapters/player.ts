import type { ComponentType, Ref } from 'react';

export type PlayerFailure = 'embeddingDisabled' | 'notFound' | 'unplayable';

export interface PlayerStatus {
  isLoading: boolean;
  isPlaying: boolean;
  positionSec: number;
  /** 0 until the video has loaded. */
  durationSec: number;
  /** The platform starts this player only after a tap on it. */
  needsTap?: boolean;
  failure?: PlayerFailure;
}

export interface PlayerControls {
  play(): void;
  pause(): void;
  seekTo(positionSec: number): void;
  /** From 0 (muted) to 1. */
  setVolume(volume: number): void;
}

/** A player that fills its parent, starts paused and shows no controls of its own. */
export interface PlayerProps {
  /** A YouTube video ID, or a file's URL. */
  source: string;
  ref: Ref<PlayerControls>;
  onStatusChange: (status: PlayerStatus) => void;
}

export interface PlayerAdapters {
  YouTubePlayer: ComponentType<PlayerProps>;
}
