import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { useTranslation } from '@/lib/i18n';

import { useVideoStore } from './video-store';

/** Loudness is perceived logarithmically, so equal steps would sound alike at the top. */
const LEVELS = [0, 0.05, 0.15, 0.35, 0.6, 1];

/** This device's volume for the video alone, so that the teacher stays audible over it. */
export function VolumeControl(): ReactElement {
  const t = useTranslation();
  const levelIndex = useVideoStore((state) => LEVELS.indexOf(state.volume));
  const maxIndex = LEVELS.length - 1;

  return (
    <View className="flex-row items-center">
      <IconButton
        icon={levelIndex === 0 ? 'volume-mute' : 'volume-low'}
        accessibilityLabel={t('sharedVideo.volumeDown')}
        disabled={levelIndex === 0}
        onPress={() => useVideoStore.setState({ volume: LEVELS[levelIndex - 1] })}
      />
      <View
        accessible
        role="progressbar"
        aria-label={t('sharedVideo.volume')}
        aria-valuemin={0}
        aria-valuemax={maxIndex}
        aria-valuenow={levelIndex}
        className="flex-row items-end gap-1 pr-1"
      >
        {LEVELS.slice(1).map((level, index) => (
          <View
            key={level}
            className={`w-1.5 rounded-full ${index < levelIndex ? 'bg-indicator' : 'bg-white/20'}`}
            style={{ height: 6 + 3 * index }}
          />
        ))}
      </View>
      <IconButton
        icon="volume-high"
        accessibilityLabel={t('sharedVideo.volumeUp')}
        disabled={levelIndex === maxIndex}
        onPress={() => useVideoStore.setState({ volume: LEVELS[levelIndex + 1] })}
      />
    </View>
  );
}
