import type { ReactNode } from 'react';

import { IconButton } from '@/components/icon-button';
import { useTranslation } from '@/lib/i18n';

interface FullScreenButtonProps {
  isFullScreen: boolean;
  onPress: () => void;
}

export function FullScreenButton({ isFullScreen, onPress }: FullScreenButtonProps): ReactNode {
  const t = useTranslation();
  return (
    <IconButton
      icon={isFullScreen ? 'contract' : 'expand'}
      accessibilityLabel={t(
        isFullScreen ? 'recordings.player.exitFullScreen' : 'recordings.player.enterFullScreen',
      )}
      onPress={onPress}
    />
  );
}
