import { useEffect, useRef, useState, type RefObject } from 'react';

import type { PlayerControls, PlayerStatus } from '@/lib/adapters/player';
import { getServerNowMs, useServerNowMs } from '@/lib/time';

import { getExpectedPositionSec, planCorrection, type Timeline } from './sync-rules';
import { useVideoStore } from './video-store';

interface SyncedPlayer {
  controlsRef: RefObject<PlayerControls | null>;
  status: PlayerStatus;
  setStatus: (status: PlayerStatus) => void;
  expectedPositionSec: number;
}

const CHECK_INTERVAL_MS = 500;
const INITIAL_STATUS: PlayerStatus = {
  isLoading: true,
  isPlaying: false,
  positionSec: 0,
  durationSec: 0,
};

/** Keeps one player on the room's timeline. It sends nothing, whatever the player does. */
export function useSyncedPlayer(timeline: Timeline): SyncedPlayer {
  const controlsRef = useRef<PlayerControls>(null);
  const aligned = useRef({ updatedAt: '', lastSeekAtMs: 0 });
  const [status, setStatus] = useState(INITIAL_STATUS);
  const volume = useVideoStore((state) => state.volume);
  const tickMs = useServerNowMs(CHECK_INTERVAL_MS);
  const isReady = !status.failure && (status.durationSec > 0 || !status.isLoading);

  useEffect(() => {
    const controls = controlsRef.current;
    if (!controls || !isReady) return;
    const serverNowMs = getServerNowMs();
    const { seekToSec, action } = planCorrection({
      timeline,
      status,
      serverNowMs,
      isNewTimeline: aligned.current.updatedAt !== timeline.updatedAt,
      lastSeekAtMs: aligned.current.lastSeekAtMs,
    });
    aligned.current.updatedAt = timeline.updatedAt;
    if (seekToSec !== undefined) {
      aligned.current.lastSeekAtMs = serverNowMs;
      controls.seekTo(seekToSec);
    }
    if (action) controls[action]();
  }, [isReady, status, tickMs, timeline]);

  useEffect(() => {
    if (isReady) controlsRef.current?.setVolume(volume);
  }, [isReady, volume]);

  const expectedPositionSec = getExpectedPositionSec(timeline, tickMs, status.durationSec);
  return { controlsRef, status, setStatus, expectedPositionSec };
}
