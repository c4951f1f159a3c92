import Constants from 'expo-constants';
import { useEffect, useImperativeHandle, useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import {
  PlayerState,
  useYouTubeEvent,
  useYouTubePlayer,
  YoutubeView,
} from 'react-native-youtube-bridge';

import type { PlayerFailure, PlayerProps } from '@/lib/adapters/player';

const PROGRESS_INTERVAL_MS = 500;

/** YouTube identifies an app by this referrer, and answers error 153 without one. */
const APP_ORIGIN = `https://${Platform.select({
  ios: Constants.expoConfig?.ios?.bundleIdentifier,
  default: Constants.expoConfig?.android?.package,
})}`;

const FAILURES_BY_CODE: Record<number, PlayerFailure> = {
  2: 'notFound',
  100: 'notFound',
  101: 'embeddingDisabled',
  150: 'embeddingDisabled',
  152: 'embeddingDisabled',
  153: 'embeddingDisabled',
};

export function YouTubePlayer({ source, ref, onStatusChange }: PlayerProps): ReactElement {
  const player = useYouTubePlayer(source, {
    controls: false,
    playsinline: true,
    rel: false,
    origin: APP_ORIGIN,
  });
  const info = useYouTubeEvent(player, 'ready');
  const state = useYouTubeEvent(player, 'stateChange');
  const progress = useYouTubeEvent(player, 'progress', PROGRESS_INTERVAL_MS);
  const error = useYouTubeEvent(player, 'error');
  const [needsTap, setNeedsTap] = useState(false);
  useYouTubeEvent(player, 'autoplayBlocked', () => setNeedsTap(true));

  const isPlaying = state === PlayerState.PLAYING;
  if (needsTap && isPlaying) setNeedsTap(false);

  useImperativeHandle(
    ref,
    () => ({
      play: () => void player.play(),
      pause: () => void player.pause(),
      seekTo: (positionSec) => void player.seekTo(positionSec, true),
      setVolume: (volume) => {
        // iOS ignores a web page's volume, but honours mute.
        void (volume === 0 ? player.mute() : player.unMute());
        void player.setVolume(Math.round(volume * 100));
      },
    }),
    [player],
  );

  useEffect(() => {
    onStatusChange({
      isLoading: !info || state === PlayerState.BUFFERING,
      isPlaying,
      positionSec: progress?.currentTime ?? 0,
      durationSec: progress?.duration || info?.duration || 0,
      needsTap,
      failure: error ? (FAILURES_BY_CODE[error.code] ?? 'unplayable') : undefined,
    });
  }, [error, info, isPlaying, needsTap, onStatusChange, progress, state]);

  return (
    <View className="absolute inset-0">
      <YoutubeView
        player={player}
        width="100%"
        height="100%"
        useInlineHtml
        webViewUrl={APP_ORIGIN}
      />
    </View>
  );
}
