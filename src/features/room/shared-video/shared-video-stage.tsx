import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useLandscapeLock } from '@/components/video-player';
import { useAdapters } from '@/lib/adapters';
import { useTranslation } from '@/lib/i18n';

import { useLayoutStore } from '../presence';
import { FilePlayer } from './file-player';
import type { SharedVideo } from './sync-rules';
import { useSyncedPlayer } from './use-synced-player';
import { VideoControls } from './video-controls';
import { useVideoStore } from './video-store';

export function SharedVideoStage(): ReactNode {
  const video = useVideoStore((state) => state.video);
  const isFullScreen = useLayoutStore((state) => state.isFullScreen);
  const [attemptCount, setAttemptCount] = useState(0);
  useLandscapeLock(isFullScreen);
  if (!video) return null;

  // Each video and each retry gets a new player, so nothing carries over from the previous one.
  return (
    <SyncedVideo
      key={`${video.id}:${attemptCount}`}
      video={video}
      isFullScreen={isFullScreen}
      onRetry={() => setAttemptCount(attemptCount + 1)}
    />
  );
}

interface SyncedVideoProps {
  video: SharedVideo;
  isFullScreen: boolean;
  onRetry: () => void;
}

function SyncedVideo({ video, isFullScreen, onRetry }: SyncedVideoProps): ReactElement {
  const t = useTranslation();
  const { YouTubePlayer } = useAdapters().player;
  const { controlsRef, status, setStatus, expectedPositionSec } = useSyncedPlayer(video);
  const Player = video.kind === 'youtube' ? YouTubePlayer : FilePlayer;

  return (
    <View testID="shared-video-stage" className={isFullScreen ? 'flex-1' : 'shrink gap-2'}>
      <View
        className={`overflow-hidden bg-black ${
          isFullScreen ? 'flex-1' : 'aspect-video w-full shrink self-center rounded-card'
        }`}
      >
        {status.failure ? (
          <View role="alert" className="flex-1 items-center justify-center gap-2 bg-sheet px-4">
            <Icon name="alert-circle" size={28} color="error" />
            <Text variant="secondary" color="white" className="text-center">
              {t(`sharedVideo.failures.${status.failure}`)}
            </Text>
            <Button label={t('common.retry')} variant="secondary" size="small" onPress={onRetry} />
          </View>
        ) : (
          <Player ref={controlsRef} source={video.source} onStatusChange={setStatus} />
        )}
      </View>
      <VideoControls video={video} status={status} expectedPositionSec={expectedPositionSec} />
    </View>
  );
}
