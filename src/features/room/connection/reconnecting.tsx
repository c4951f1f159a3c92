import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Spinner } from '@/components/spinner';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { useMediaSession, useMediaState } from '@/lib/media';

import { useIsJoined, useLayoutStore, useRoomKind } from '../presence';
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

/** The board and a shared video need no media connection, so the overlay never covers them. */
function useHasStage(): boolean {
  return useLayoutStore(({ stage }) => stage !== null);
}

function ReconnectingCard({
  hasTimedOut,
  onReturnToLobby,
  isMediaInterrupted,
}: ReconnectingProps & { isMediaInterrupted: boolean }): ReactElement {
  const t = useTranslation();
  const kind = useRoomKind();
  const reassurance = isMediaInterrupted
    ? t(`roomExit.placeKept.${kind}`)
    : t('roomExit.toolsPaused');

  return (
    <View className="gap-3 rounded-card border border-control bg-popover px-4 py-3">
      <ReconnectingStatus message={hasTimedOut ? t('roomExit.takingLong') : reassurance} />
      {isMediaInterrupted && <AudioOnlyButton />}
      {hasTimedOut && (
        <Button label={t('roomExit.backToLobby')} size="small" onPress={onReturnToLobby} />
      )}
    </View>
  );
}

/** Covers the parent view while the tiles in it have no media. */
export function ReconnectingOverlay(props: ReconnectingProps): ReactElement | null {
  const hasStage = useHasStage();
  if (!useIsMediaInterrupted() || hasStage) return null;
  return (
    <View className="absolute inset-0 justify-center bg-background/60 px-6">
      <ReconnectingCard {...props} isMediaInterrupted />
    </View>
  );
}

/** Reports an interruption during which the stage is still of use, so it covers nothing. */
export function ReconnectingNotice(props: ReconnectingProps): ReactElement | null {
  const isJoined = useIsJoined();
  const isMediaInterrupted = useIsMediaInterrupted();
  const hasStage = useHasStage();
  const isShown = isMediaInterrupted ? hasStage : !isJoined;
  if (!isShown) return null;
  return (
    <View className="px-3 pb-2">
      <ReconnectingCard {...props} isMediaInterrupted={isMediaInterrupted} />
    </View>
  );
}
