import type { VideoPlayer } from 'expo-video';
import { useEffect, useImperativeHandle, useState, type ReactElement } from 'react';

import { usePlayback, VideoSurface } from '@/components/video-player';
import type { PlayerProps } from '@/lib/adapters/player';

function setPlayerVolume(player: VideoPlayer, volume: number): void {
  player.volume = volume;
}

export function FilePlayer({ source, ref, onStatusChange }: PlayerProps): ReactElement {
  // A recording's signed URL is renewed every hour. Following it would reload the video.
  const [uri] = useState(source);
  const playback = usePlayback(uri);
  const { player, seekTo, status, isPlaying, positionSec, durationSec } = playback;

  useImperativeHandle(
    ref,
    () => ({
      play: () => player.play(),
      pause: () => player.pause(),
      seekTo,
      setVolume: (volume) => setPlayerVolume(player, volume),
    }),
    [player, seekTo],
  );

  useEffect(() => {
    onStatusChange({
      isLoading: status === 'loading' || durationSec === 0,
      isPlaying,
      positionSec,
      durationSec,
      failure: status === 'error' ? 'unplayable' : undefined,
    });
  }, [durationSec, isPlaying, onStatusChange, positionSec, status]);

  return <VideoSurface playback={playback} />;
}
