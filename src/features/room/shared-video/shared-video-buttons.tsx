import type { ReactNode } from 'react';

import { useTranslation } from '@/lib/i18n';

import {
  openPanel,
  ShortcutChip,
  showStage,
  ToolButton,
  useAreGroupsRunning,
  useIsHost,
  useLayoutStore,
} from '../presence';
import { useVideoStore } from './video-store';

/** The host picks a video with it; a student returns to the one being shared. */
export function SharedVideoTool(): ReactNode {
  const t = useTranslation();
  const isHost = useIsHost();
  const areGroupsRunning = useAreGroupsRunning();
  const hasVideo = useVideoStore((state) => state.video !== undefined);
  if (!isHost && !hasVideo) return null;
  return (
    <ToolButton
      icon="play-circle"
      label={t('sharedVideo.title')}
      isActive={hasVideo}
      isDisabled={areGroupsRunning}
      onPress={() => (isHost ? openPanel('video-picker') : showStage('video'))}
      testID="shared-video-tool"
    />
  );
}

export function SharedVideoShortcut(): ReactNode {
  const t = useTranslation();
  const isShown = useLayoutStore((state) => state.stage === 'video');
  const hasVideo = useVideoStore((state) => state.video !== undefined);
  const areGroupsRunning = useAreGroupsRunning();
  if (!hasVideo || isShown || areGroupsRunning) return null;
  return (
    <ShortcutChip
      icon="play-circle"
      label={t('sharedVideo.shortcut')}
      onPress={() => showStage('video')}
      testID="shared-video-shortcut"
    />
  );
}
