import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { useTranslation } from '@/lib/i18n';

export const SKIP_SEC = 10;

interface TransportControlsProps {
  isPlaying: boolean;
  onTogglePlay: () => void;
  onSkip: (deltaSec: number) => void;
}

export function TransportControls({
  isPlaying,
  onTogglePlay,
  onSkip,
}: TransportControlsProps): ReactNode {
  const t = useTranslation();
  return (
    <View className="flex-row items-center justify-center gap-3">
      <IconButton
        icon="play-back"
        accessibilityLabel={t('recordings.player.skipBack')}
        onPress={() => onSkip(-SKIP_SEC)}
      />
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        variant="primary"
        size={48}
        accessibilityLabel={t(isPlaying ? 'recordings.player.pause' : 'recordings.player.play')}
        onPress={onTogglePlay}
      />
      <IconButton
        icon="play-forward"
        accessibilityLabel={t('recordings.player.skipForward')}
        onPress={() => onSkip(SKIP_SEC)}
      />
    </View>
  );
}
