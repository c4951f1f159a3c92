import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Spinner } from '@/components/spinner';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { useMediaSession, useMediaState } from '@/lib/media';

import { useIsJoined, useRoomKind } from '../presence';
import { useHasLasted } from './use-connection-timeout';

interface ReconnectingProps {
  hasTimedOut: boolean;
  onReturnToLobby: () => void;
}

/** A first connection or a group move is reported only when it takes longer than this. */
const CONNECTING_GRACE_MS = 5000;

function useIsMediaInterrupted(): boolean {
  const connection = useMediaState((state) => state.connection);
  const isSlowToConnect = useHasLasted(connection === 'connecting', CONNECTING_GRACE_MS);
  return connection === 'reconnecting' || isSlowToConnect;
}

function ReconnectingStatus({ message }: { message: string }): ReactElement {
  const t = useTranslation();
  return (
    <View role="alert" aria-live="polite" className="flex-row items-center gap-3">
      <Spinner />
      <View className="flex-1">
        <Text variant="heading">{t('roomExit.reconnecting')}</Text>
        <Text variant="secondary">{message}</Text>
      </View>
    </View>
  );
}

function AudioOnlyButton(): ReactElement {
  const t = useTranslation();
  const media = useMediaSession();
  const isAudioOnly = useMediaState(
    ({ isCameraOn, settings }) => !isCameraOn && settings.incomingVideo === 'off',
  );
  if (isAudioOnly) {
    return (
      <View className="flex-row items-center justify-center gap-2">
        <Icon name="headset" size={16} color="success" />
        <Text variant="secondary" color="success" className="shrink">
          {t('roomExit.audioOnlyOn')}
        </Text>
      </View>
    );
  }
  return (
    <Button
      label={t('roomExit.audioOnly')}
      variant="secondary"
      size="small"
      onPress={() => media.continueWithAudioOnly()}
    />
  );
}

/** Dims the parent view while the media connection is down. */
export function MediaReconnectingOverlay({
  hasTimedOut,
  onReturnToLobby,
}: ReconnectingProps): ReactElement | null {
  const t = useTranslation();
  const kind = useRoomKind();
  if (!useIsMediaInterrupted()) return null;

  return (
    <View className="absolute inset-0 justify-center bg-background/60 px-6">
      <View className="gap-3 rounded-card border border-control bg-popover p-4">
        <ReconnectingStatus
          message={hasTimedOut ? t('roomExit.takingLong') : t(`roomExit.placeKept.${kind}`)}
        />
        <AudioOnlyButton />
        {hasTimedOut && (
          <Button label={t('roomExit.backToLobby')} size="small" onPress={onReturnToLobby} />
        )}
      </View>
    </View>
  );
}

/** Shown while only the socket is down: the call is still seen and heard, so nothing is dimmed. */
export function SocketReconnectingNotice({
  hasTimedOut,
  onReturnToLobby,
}: ReconnectingProps): ReactElement | null {
  const t = useTranslation();
  const isJoined = useIsJoined();
  const isMediaInterrupted = useIsMediaInterrupted();
  if (isJoined || isMediaInterrupted) return null;

  return (
    <View className="mx-3 mb-2 gap-2 rounded-card bg-popover px-4 py-2.5">
      <ReconnectingStatus
        message={t(hasTimedOut ? 'roomExit.takingLong' : 'roomExit.toolsPaused')}
      />
      {hasTimedOut && (
        <Button label={t('roomExit.backToLobby')} size="small" onPress={onReturnToLobby} />
      )}
    </View>
  );
}
