import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { FullScreenButton, SeekBar, TransportControls } from '@/components/video-player';
import type { PlayerStatus } from '@/lib/adapters/player';
import { useTranslation } from '@/lib/i18n';

import { hideStage, runRoomCommand, setFullScreen, useIsHost, useLayoutStore } from '../presence';
import { getHostPositionSec, hasEnded, type SharedVideo } from './sync-rules';
import { setPlayback } from './video-store';
import { VolumeControl } from './volume-control';

type Caption = 'playing' | 'paused' | 'ended' | 'needsTap';

interface VideoControlsProps {
  video: SharedVideo;
  status: PlayerStatus;
  expectedPositionSec: number;
}

/** Sits below the player, because YouTube's terms forbid drawing over it. */
export function VideoControls(props: VideoControlsProps): ReactElement {
  const { video, status, expectedPositionSec } = props;
  const isHost = useIsHost();
  const isFullScreen = useLayoutStore((state) => state.isFullScreen);

  const seekBar = (
    <SeekBar
      positionSec={expectedPositionSec}
      durationSec={status.durationSec}
      onSeek={isHost ? (positionSec) => void setPlayback(video.playing, positionSec) : undefined}
    />
  );
  const fullScreenButton = (
    <FullScreenButton isFullScreen={isFullScreen} onPress={() => setFullScreen(!isFullScreen)} />
  );

  if (isFullScreen) {
    return (
      <View className="flex-row items-center gap-3 py-1">
        {isHost && <HostTransport {...props} />}
        <View className="flex-1">{seekBar}</View>
        <VolumeControl />
        {fullScreenButton}
      </View>
    );
  }
  return (
    <View className="rounded-card border border-line bg-card px-1 pb-1.5">
      <VideoHeader {...props} />
      <View className={`px-2.5 ${isHost ? '-mb-1 -mt-1.5' : 'my-0'}`}>{seekBar}</View>
      <View className="flex-row items-center justify-between">
        {isHost ? <HostControls {...props} /> : <VolumeControl />}
        {fullScreenButton}
      </View>
    </View>
  );
}

function getCaption({ video, status, expectedPositionSec }: VideoControlsProps): Caption {
  if (hasEnded(expectedPositionSec, status.durationSec)) return 'ended';
  if (!video.playing) return 'paused';
  return status.needsTap ? 'needsTap' : 'playing';
}

function VideoHeader(props: VideoControlsProps): ReactElement {
  const { video } = props;
  const t = useTranslation();
  const isHost = useIsHost();
  const caption = getCaption(props);

  return (
    <View className="flex-row items-center pl-2.5 pt-1">
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={1}>
          {video.title || t(`sharedVideo.kinds.${video.kind}`)}
        </Text>
        <Text
          variant="chip"
          weight="regular"
          color={caption === 'needsTap' ? 'warning' : 'secondary'}
          role="status"
        >
          {t(`sharedVideo.captions.${caption}`)}
        </Text>
      </View>
      {isHost ? (
        <Button
          label={t('sharedVideo.stop')}
          accessibilityLabel={t('sharedVideo.stopForEveryone')}
          variant="dangerText"
          size="small"
          onPress={() => void runRoomCommand('video:stop', { videoId: video.id })}
        />
      ) : (
        <IconButton
          icon="close"
          color="secondary"
          accessibilityLabel={t('sharedVideo.hide')}
          onPress={() => hideStage('video')}
        />
      )}
    </View>
  );
}

/** A phone's width holds either the transport or the volume, so one button switches them. */
function HostControls(props: VideoControlsProps): ReactElement {
  const t = useTranslation();
  const [isVolumeShown, setIsVolumeShown] = useState(false);
  return (
    <>
      <IconButton
        icon={isVolumeShown ? 'chevron-back' : 'volume-medium'}
        accessibilityLabel={t(isVolumeShown ? 'common.back' : 'sharedVideo.volume')}
        onPress={() => setIsVolumeShown(!isVolumeShown)}
      />
      <View className="h-12 justify-center">
        {isVolumeShown ? <VolumeControl /> : <HostTransport {...props} />}
      </View>
    </>
  );
}

function HostTransport({ video, status, expectedPositionSec }: VideoControlsProps): ReactElement {
  const isEnded = hasEnded(expectedPositionSec, status.durationSec);
  const isPlaying = video.playing && !isEnded;

  function togglePlay(): void {
    void setPlayback(!isPlaying, isEnded ? 0 : getHostPositionSec(expectedPositionSec, status));
  }

  function skipBy(deltaSec: number): void {
    const positionSec = Math.min(expectedPositionSec + deltaSec, status.durationSec || Infinity);
    void setPlayback(video.playing, Math.max(0, positionSec));
  }

  return <TransportControls isPlaying={isPlaying} onTogglePlay={togglePlay} onSkip={skipBy} />;
}
