import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/text';
import {
  FullScreenButton,
  type Playback,
  SeekBar,
  TransportControls,
} from '@/components/video-player';
import { useLocale, useTranslation } from '@/lib/i18n';

const SPEEDS = [1, 1.25, 1.5, 2, 0.75];
const END_TOLERANCE_SEC = 0.3;

interface PlayerControlsProps {
  playback: Playback;
  /** Shown until the video has loaded. */
  durationSec: number;
  isFullScreen: boolean;
  onToggleFullScreen: () => void;
  onScrub: (positionSec: number | undefined) => void;
}

function SpeedButton({ playback }: { playback: Playback }): ReactNode {
  const t = useTranslation();
  const speed = `${playback.speed.toLocaleString(useLocale())}×`;
  const nextSpeed = SPEEDS[(SPEEDS.indexOf(playback.speed) + 1) % SPEEDS.length];
  return (
    <Pressable
      role="button"
      aria-label={t('recordings.player.speed', { speed })}
      className="h-11 min-w-11 justify-center active:opacity-60"
      onPress={() => playback.setSpeed(nextSpeed)}
    >
      <View className="items-center rounded-chip bg-control px-2 py-1">
        <Text
          variant="secondary"
          weight="semibold"
          color={playback.speed === 1 ? 'white' : 'accent'}
        >
          {speed}
        </Text>
      </View>
    </Pressable>
  );
}

export function PlayerControls({
  playback,
  durationSec,
  isFullScreen,
  onToggleFullScreen,
  onScrub,
}: PlayerControlsProps): ReactNode {
  const { player, isPlaying, positionSec, seekTo } = playback;

  function togglePlay(): void {
    if (isPlaying) return player.pause();
    if (positionSec >= playback.durationSec - END_TOLERANCE_SEC) seekTo(0);
    return player.play();
  }

  return (
    <View className="px-3 pb-2">
      <SeekBar
        positionSec={positionSec}
        durationSec={playback.durationSec || durationSec}
        onSeek={seekTo}
        onScrub={onScrub}
      />
      <View className="flex-row items-center">
        <View className="flex-1 items-start">
          <SpeedButton playback={playback} />
        </View>
        <TransportControls
          isPlaying={isPlaying}
          onTogglePlay={togglePlay}
          onSkip={(deltaSec) => seekTo(positionSec + deltaSec)}
        />
        <View className="flex-1 items-end">
          <FullScreenButton isFullScreen={isFullScreen} onPress={onToggleFullScreen} />
        </View>
      </View>
    </View>
  );
}
