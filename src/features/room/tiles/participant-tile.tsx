import { type ComponentType, memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { CornerMask } from '@/components/media/corner-mask';
import { ParticipantVideo } from '@/components/media/participant-video';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { useMediaSession, useParticipantMedia } from '@/lib/media';
import { radii } from '@/lib/theme';

import {
  selectHostStatus,
  useParticipant,
  usePresenceStore,
  useRoomKind,
  useSelfId,
  useShortName,
} from '../presence';
import type { TileFrame } from './page-layout';
import { TilePlaceholder } from './tile-placeholder';

export type TileBadge = ComponentType<{ participantId: string; isCompact: boolean }>;

interface ParticipantTileProps extends TileFrame {
  /** Whether the tile's page is on screen. Only visible tiles receive video. */
  isVisible: boolean;
  Badge: TileBadge;
}

const MIN_FULL_NAME_WIDTH = 250;
/** A lower tile has less padding and no button, which would cover the face. */
const MIN_REGULAR_HEIGHT = 115;
/** A narrower tile has no button either, and both have a compact badge. */
const MIN_REGULAR_WIDTH = 150;

function FlipCameraButton(): ReactElement {
  const t = useTranslation();
  const media = useMediaSession();
  return (
    <IconButton
      icon="sync"
      variant="overlay"
      size={36}
      accessibilityLabel={t('media.flipCamera')}
      onPress={() => media.flipCamera()}
    />
  );
}

/** Returns the text that explains why a participant has no media, if they are not connected. */
function useTileStatus(participantId: string): string | undefined {
  const t = useTranslation();
  const kind = useRoomKind();
  const presence = useParticipant(participantId)?.presence;
  const hostStatus = usePresenceStore((state) =>
    state.host.id === participantId ? selectHostStatus(state) : undefined,
  );
  if (hostStatus === 'away' || hostStatus === 'reconnecting') return t(`room.hostAway.${kind}`);
  if (hostStatus === 'not_joined') return t(`room.hostNotJoined.${kind}`);
  if (hostStatus === 'in_other_space') return t('room.hostInGroup');
  return presence === 'reconnecting' ? t('room.participantReconnecting') : undefined;
}

export const ParticipantTile = memo(function ParticipantTile({
  participantId,
  isVisible,
  Badge,
  ...frame
}: ParticipantTileProps): ReactElement {
  const t = useTranslation();
  const kind = useRoomKind();
  const host = usePresenceStore((state) => state.host);
  const isHost = host.id === participantId;
  const isSelf = useSelfId() === participantId;
  const name = useParticipant(participantId)?.displayName ?? (isHost ? host.displayName : '');
  const shortName = useShortName(participantId, name);
  const status = useTileStatus(participantId);
  const { isMicOn, isSpeaking, hasVideo, quality } = useParticipantMedia(participantId);

  const isWide = frame.width >= MIN_FULL_NAME_WIDTH;
  const isCompact = frame.height < MIN_REGULAR_HEIGHT;
  const isRegularSize = !isCompact && frame.width >= MIN_REGULAR_WIDTH;
  const shownName = isWide || kind === 'consultation' ? name : shortName;
  const hasWeakConnection = !status && (quality === 'poor' || quality === 'lost');
  const description = [
    isSelf ? t('people.self', { name }) : name,
    t(isMicOn ? 'people.microphoneOn' : 'people.microphoneOff'),
    hasWeakConnection && t('people.weakConnection'),
  ];

  return (
    <View
      testID={`tile-${participantId}`}
      className="absolute overflow-hidden rounded-card bg-sheet"
      style={frame}
    >
      <TilePlaceholder name={name} status={status} width={frame.width} height={frame.height} />
      <ParticipantVideo participantId={participantId} isHost={isHost} isVisible={isVisible} />
      {hasVideo && <CornerMask radius={radii.card} color="background" />}
      <View
        className={`absolute inset-0 justify-between rounded-card border-2 ${isCompact ? 'p-1' : 'p-1.5'} ${isSpeaking ? 'border-success' : 'border-transparent'}`}
      >
        <View className="flex-row items-start">
          <Badge participantId={participantId} isCompact={!isRegularSize} />
          <View className="flex-1" />
          {isSelf && hasVideo && isVisible && isRegularSize && <FlipCameraButton />}
        </View>
        <View
          accessible
          role="img"
          aria-label={description.filter(Boolean).join(', ')}
          className={`max-w-full flex-row items-center gap-1 self-start rounded-[10px] bg-black/65 pl-1.5 pr-2 ${isCompact ? 'py-px' : 'py-1'}`}
        >
          <Icon
            name={isMicOn ? 'mic' : 'mic-off'}
            size={14}
            color={isMicOn ? 'success' : 'error'}
          />
          <Text variant="chip" weight="medium" numberOfLines={1} className="shrink">
            {isSelf ? t('room.you') : shownName}
          </Text>
          {isHost && isWide && !isSelf && (
            <Text variant="chip" weight="medium" numberOfLines={1} className="shrink-0">
              {`· ${t(`room.hostRole.${kind}`)}`}
            </Text>
          )}
          {hasWeakConnection && <Icon name="cellular" size={13} color="warning" />}
        </View>
      </View>
    </View>
  );
});
