import { type ReactNode, useState } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { OfflineBanner } from '@/components/offline-banner';
import { Screen } from '@/components/screen';
import { usePlayback, VideoSurface } from '@/components/video-player';
import type { Schema } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { boardColors } from '@/lib/theme';

import { useRecordingBoard } from '../queries';
import { BoardReplay } from './board-replay';
import { MoreRecordings } from './more-recordings';
import { PlayerControls } from './player-controls';
import { RecordingHeader } from './recording-header';
import { RetryNotice } from './retry-notice';
import { useFullScreen } from './use-full-screen';
import { useWatchProgress } from './use-watch-progress';

const WIDE_ASPECT_RATIO = 16 / 9;

// Both layouts have the same element tree, because remounting the video view restarts it.
const PAGE_CLASSES = {
  root: 'flex-1 gap-2 px-4 pb-3 pt-1',
  videoColumn: 'shrink gap-2',
  video: 'overflow-hidden rounded-card',
  controls: 'rounded-card border border-line bg-card',
  board: 'min-h-40 flex-1',
};
const FULL_SCREEN_CLASSES: typeof PAGE_CLASSES = {
  root: 'flex-1 flex-row bg-black',
  videoColumn: 'flex-[2]',
  video: 'overflow-hidden',
  controls: 'absolute inset-x-3 bottom-3 rounded-card bg-black/75',
  board: 'm-2 flex-1',
};

interface RecordingPlayerProps {
  recording: Schema<'Recording'>;
  playbackUrl: string;
  aspectRatio?: number;
  startSec: number;
  onReload: (positionSec: number) => void;
}

export function RecordingPlayer(props: RecordingPlayerProps): ReactNode {
  const { recording, aspectRatio = WIDE_ASPECT_RATIO, startSec, onReload } = props;
  const t = useTranslation();
  // A refetch signs a different URL, which would replace the player.
  const [playbackUrl] = useState(props.playbackUrl);
  const playback = usePlayback(playbackUrl);
  useWatchProgress(recording.id, playback, startSec);
  const board = useRecordingBoard(recording.id);
  const [scrubSec, setScrubSec] = useState<number>();
  const [isBoardEnlarged, setIsBoardEnlarged] = useState(false);

  const strokes = board.data?.strokes ?? [];
  const hasBoard = strokes.length > 0;
  const isWide = aspectRatio > 1;
  const hasFailed = playback.status === 'error';
  const canAutoHide = playback.isPlaying && scrubSec === undefined;
  const fullScreen = useFullScreen({
    isAvailable: !hasFailed,
    isLandscape: hasBoard || isWide,
    canAutoHide,
  });
  const isPage = !fullScreen.isActive;
  const classes = isPage ? PAGE_CLASSES : FULL_SCREEN_CLASSES;

  function getVideoStyle(): ViewStyle {
    if (!isPage) return { flex: 1 };
    if (isBoardEnlarged) return { width: 128, height: 72, alignSelf: 'center' };
    return {
      width: '100%',
      flexShrink: 1,
      aspectRatio: hasBoard ? WIDE_ASPECT_RATIO : aspectRatio,
    };
  }

  return (
    <Screen variant={isPage ? 'gradient' : 'flat'}>
      {isPage && <RecordingHeader recording={recording} />}
      <View className={classes.root}>
        {isPage && <OfflineBanner />}
        <View className={classes.videoColumn}>
          <View className={classes.video} style={getVideoStyle()}>
            <VideoSurface playback={playback} />
            {hasFailed && (
              <View className="absolute inset-0 items-center justify-center bg-sheet">
                <Icon name="cloud-offline-outline" size={40} color="secondary" />
              </View>
            )}
            {!isPage && canAutoHide && (
              <Pressable
                role="button"
                aria-label={t(
                  fullScreen.areControlsVisible
                    ? 'recordings.player.hideControls'
                    : 'recordings.player.showControls',
                )}
                className="absolute inset-0"
                onPress={fullScreen.toggleControls}
              />
            )}
          </View>
          {fullScreen.areControlsVisible && (
            <View className={classes.controls} onTouchStart={fullScreen.keepControls}>
              {hasFailed ? (
                <RetryNotice
                  message={t('recordings.player.failed')}
                  onRetry={() => onReload(playback.positionSec || startSec)}
                />
              ) : (
                <PlayerControls
                  playback={playback}
                  durationSec={recording.durationSec}
                  isFullScreen={fullScreen.isActive}
                  onToggleFullScreen={fullScreen.toggle}
                  onScrub={setScrubSec}
                />
              )}
            </View>
          )}
        </View>
        {hasBoard && (
          <View className={classes.board}>
            <BoardReplay
              strokes={strokes}
              positionSec={scrubSec ?? playback.positionSec}
              onSeek={playback.seekTo}
            />
            {isPage && (
              <View
                className="absolute right-1.5 top-1.5 rounded-full"
                style={{ backgroundColor: boardColors.control }}
              >
                <IconButton
                  icon={isBoardEnlarged ? 'chevron-down' : 'chevron-up'}
                  color="sheet"
                  accessibilityLabel={t(
                    isBoardEnlarged ? 'recordings.board.shrink' : 'recordings.board.enlarge',
                  )}
                  onPress={() => setIsBoardEnlarged(!isBoardEnlarged)}
                />
              </View>
            )}
          </View>
        )}
        {isPage && board.isError && (
          <RetryNotice
            message={t('recordings.board.failed')}
            onRetry={() => void board.refetch()}
          />
        )}
        {isPage && board.isSuccess && !hasBoard && isWide && (
          <MoreRecordings currentId={recording.id} />
        )}
      </View>
    </Screen>
  );
}
