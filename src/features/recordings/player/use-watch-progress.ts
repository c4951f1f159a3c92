/* eslint-disable react-hooks/exhaustive-deps -- The rule predates useEffectEvent, whose result must not be a dependency. */
import { useEffect, useEffectEvent, useRef } from 'react';

import { showSnackbar } from '@/components/snackbar';
import type { Playback } from '@/components/video-player';
import { translate } from '@/lib/i18n';
import { formatDuration } from '@/lib/time';

import { saveProgress } from '../queries';

const SAVE_INTERVAL_MS = 10_000;
const MIN_ANNOUNCED_POSITION_SEC = 10;

/**
 * Starts `playback` at `startSec` once it has loaded. From then on it saves the position every
 * 10 seconds, on a pause (which includes leaving the app) and when the screen closes.
 */
export function useWatchProgress(recordingId: string, playback: Playback, startSec: number): void {
  const hasStarted = useRef(false);
  const isMounted = useRef(true);
  const savedSec = useRef<number>(undefined);

  const startPlayback = useEffectEvent(() => {
    hasStarted.current = true;
    if (startSec > 0) playback.seekTo(startSec);
    playback.player.play();
    if (startSec < MIN_ANNOUNCED_POSITION_SEC) return;
    showSnackbar(translate('recordings.resumed', { position: formatDuration(startSec) }), {
      label: translate('recordings.startOver'),
      // The snackbar can outlive the screen, whose player is then released.
      onPress: () => isMounted.current && playback.seekTo(0),
    });
  });

  const savePosition = useEffectEvent(() => {
    const positionSec = Math.round(playback.positionSec);
    if (!hasStarted.current || playback.status === 'error') return;
    if (positionSec === savedSec.current) return;
    savedSec.current = positionSec;
    // A failure is not worth interrupting the video: the next save tries again.
    saveProgress(recordingId, positionSec).catch(() => (savedSec.current = undefined));
  });

  useEffect(() => {
    if (!playback.isPlaying) savePosition();
  }, [playback.isPlaying]);

  useEffect(() => {
    if (playback.status === 'readyToPlay' && !hasStarted.current) startPlayback();
  }, [playback.status]);

  useEffect(() => {
    isMounted.current = true;
    const timer = setInterval(() => savePosition(), SAVE_INTERVAL_MS);
    return () => {
      isMounted.current = false;
      clearInterval(timer);
      savePosition();
    };
  }, []);
}
