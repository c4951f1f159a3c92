import { create } from 'zustand';

import type { Schema } from '@/lib/api';
import { getServerNowMs } from '@/lib/time';

import {
  hideStage,
  runRoomCommand,
  selectIsHost,
  showStage,
  usePresenceStore,
  type RoomModule,
} from '../presence';
import { getExpectedPositionSec, type SharedVideo } from './sync-rules';

interface VideoState {
  /** Undefined while the viewer is in a group, because the video belongs to the main room. */
  video: SharedVideo | undefined;
  /** This device's volume, from 0 to 1. */
  volume: number;
}

export const useVideoStore = create<VideoState>(() => ({ video: undefined, volume: 1 }));

export async function setPlayback(playing: boolean, positionSec: number): Promise<void> {
  const { video } = useVideoStore.getState();
  if (video) await runRoomCommand('video:state', { videoId: video.id, playing, positionSec });
}

/** Stores `received`, and returns whether it is a new video or one that the host has resumed. */
function storeVideo(received: SharedVideo | undefined): boolean {
  const { roomId, spaceId } = usePresenceStore.getState();
  const previous = useVideoStore.getState().video;
  const video = spaceId === roomId ? received : undefined;
  useVideoStore.setState({ video });
  if (!video) hideStage('video');
  return video !== undefined && (video.id !== previous?.id || (video.playing && !previous.playing));
}

function applySnapshot({ video, board }: Schema<'RoomSnapshot'>): void {
  if (!storeVideo(video) || !video) return;
  const boardOpenedAtMs = board?.openedAt ? Date.parse(board.openedAt) : 0;
  const shownAtMs = Date.parse(video.playing ? video.updatedAt : video.startedAt);
  if (shownAtMs >= boardOpenedAtMs) showStage('video');
}

/** The board takes the stage from the video, so the host who opens it pauses the video. */
function pauseForBoard({ openedAt }: Schema<'BoardOpenEvent'>): void {
  const { video } = useVideoStore.getState();
  if (!openedAt || !video?.playing || !selectIsHost(usePresenceStore.getState())) return;
  void setPlayback(false, getExpectedPositionSec(video, getServerNowMs(), 0));
}

export const sharedVideoModule: RoomModule = {
  applySnapshot,
  events: {
    'video:state': ({ video }) => {
      if (storeVideo(video)) showStage('video');
    },
    'board:open': pauseForBoard,
  },
  reset: () => useVideoStore.setState(useVideoStore.getInitialState()),
};
