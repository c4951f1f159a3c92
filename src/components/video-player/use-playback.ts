import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { useCallback, useEffect, useState } from 'react';

const TIME_UPDATE_INTERVAL_SEC = 0.25;

interface PlaybackState {
  player: VideoPlayer;
  status: VideoPlayerStatus;
  isPlaying: boolean;
  positionSec: number;
  /** 0 until the video has loaded. */
  durationSec: number;
  speed: number;
}

export interface Playback extends PlaybackState {
  seekTo: (positionSec: number) => void;
  setSpeed: (speed: number) => void;
}

function configurePlayer(player: VideoPlayer): void {
  // Any other mode takes the audio focus from a call in progress.
  player.audioMixingMode = 'mixWithOthers';
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
}

function readDuration(player: VideoPlayer): number {
  return Number.isFinite(player.duration) ? player.duration : 0;
}

function createState(player: VideoPlayer): PlaybackState {
  const { status, playing: isPlaying, playbackRate: speed } = player;
  return { player, status, isPlaying, speed, positionSec: 0, durationSec: readDuration(player) };
}

/** Creates a paused player for `uri` and mirrors its state. Another `uri` creates a new player. */
export function usePlayback(uri: string): Playback {
  const player = useVideoPlayer(uri, configurePlayer);
  const [state, setState] = useState(() => createState(player));
  if (state.player !== player) setState(createState(player));

  const updateState = useCallback((change: Partial<PlaybackState>): void => {
    setState((current) => {
      const keys = Object.keys(change) as (keyof PlaybackState)[];
      const isChanged = keys.some((key) => change[key] !== current[key]);
      return isChanged ? { ...current, ...change } : current;
    });
  }, []);

  useEffect(() => {
    const subscriptions = [
      player.addListener('statusChange', ({ status }) =>
        updateState({ status, durationSec: readDuration(player) }),
      ),
      player.addListener('playingChange', ({ isPlaying }) => updateState({ isPlaying })),
      // The status is read here too, because a cached video can load before this subscription.
      player.addListener('timeUpdate', ({ currentTime }) =>
        updateState({
          positionSec: currentTime,
          status: player.status,
          durationSec: readDuration(player),
        }),
      ),
      player.addListener('playToEnd', () => updateState({ positionSec: readDuration(player) })),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [player, updateState]);

  const seekTo = useCallback(
    (requestedSec: number): void => {
      const positionSec = Math.max(0, Math.min(requestedSec, readDuration(player) || Infinity));
      player.currentTime = positionSec;
      updateState({ positionSec });
    },
    [player, updateState],
  );

  const setSpeed = useCallback(
    (speed: number): void => {
      player.playbackRate = speed;
      updateState({ speed });
    },
    [player, updateState],
  );

  return { ...state, player, seekTo, setSpeed };
}
