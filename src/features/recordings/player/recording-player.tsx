import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';

import { OfflineBanner } from '@/components/offline-banner';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { usePlayback, VideoSurface } from '@/components/video-player';
import type { Schema } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';

import { useRecordingBoard } from '../queries';
import { BoardReplay } from './board-replay';
import { PlayerControls } from './player-controls';
import { RecordingHeader } from './recording-header';
import { useFullScreen } from './use-full-screen';
import { useWatchProgress } from './use-watch-progress';

const WIDE_ASPECT_RATIO = 16 / 9;

interface RecordingPlayerProps {
  recording: Schema<'Recording'>;
  playbackUrl: string;
  aspectRatio?: number;
  startSec: number;
  onReload: (positionSec: number) => void;
}

function RetryNotice({ message, onRetry }: { message: string; onRetry: () => void }): ReactNode {
  const t = useTranslation();
  return (
    <View role="alert" className="items-center justify-center gap-3 p-4">
      <Text className="text-center">{message}</Text>
      <Button label={t('common.retry')} variant="secondary" size="small" onPress={onRetry} />
    </View>
  );
}

/** Every layout keeps the same element tree, because remounting the video view restarts it. */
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
  const canAutoHide = playback.isPlaying && scrubSec === undefined;
  const fullScreen = useFullScreen(hasBoard || aspectRatio > 1, canAutoHide);

  const videoLayout = fullScreen.isActive
    ? { flex: 3 }
    : isBoardEnlarged
      ? ({ height: 72, aspectRatio: WIDE_ASPECT_RATIO, alignSelf: 'center' } as const)
      : ({
          width: '100%',
          flexShrink: 1,
          aspectRatio: hasBoard ? WIDE_ASPECT_RATIO : aspectRatio,
        } as const);

  return (
    <Screen variant={fullScreen.isActive ? 'flat' : 'gradient'}>
      {!fullScreen.isActive && <RecordingHeader recording={recording} />}
      <View className={`flex-1 gap-2 ${fullScreen.isActive ? 'flex-row' : 'px-4 pb-3'}`}>
        {!fullScreen.isActive && <OfflineBanner />}
        <View className={fullScreen.isActive ? 'flex-[3]' : 'shrink gap-2'}>
          <View
            className={`overflow-hidden ${fullScreen.isActive ? '' : 'rounded-card'}`}
            style={videoLayout}
          >
            <VideoSurface playback={playback} />
            {fullScreen.isActive && canAutoHide && (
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
            <View
              className={`rounded-card border border-line ${fullScreen.isActive ? 'absolute inset-x-3 bottom-3 bg-black/75' : 'bg-card'}`}
              onTouchStart={fullScreen.keepControls}
            >
              {playback.status === 'error' ? (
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
          <View className={fullScreen.isActive ? 'flex-[1.5] py-2 pr-2' : 'min-h-40 flex-1'}>
            <BoardReplay
              strokes={strokes}
              positionSec={scrubSec ?? playback.positionSec}
              onSeek={playback.seekTo}
            />
            {!fullScreen.isActive && (
              <View className="absolute right-0 top-0">
                <IconButton
                  icon={isBoardEnlarged ? 'chevron-down' : 'chevron-up'}
                  variant="overlay"
                  accessibilityLabel={t(
                    isBoardEnlarged ? 'recordings.board.shrink' : 'recordings.board.enlarge',
                  )}
                  onPress={() => setIsBoardEnlarged(!isBoardEnlarged)}
                />
              </View>
            )}
          </View>
        )}
        {board.isError && !fullScreen.isActive && (
          <RetryNotice
            message={t('recordings.board.failed')}
            onRetry={() => void board.refetch()}
          />
        )}
      </View>
    </Screen>
  );
}
