import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { useTranslation } from '@/lib/i18n';
import { useParticipantMedia } from '@/lib/media';

import {
  type Participant,
  PersonRow,
  useGroupNumber,
  useRoomKind,
  useSelfId,
  useSpaceId,
} from '../presence';

interface ParticipantRowProps {
  participant: Participant;
  children: ReactNode;
}

export function ParticipantRow({ participant, children }: ParticipantRowProps): ReactElement {
  const t = useTranslation();
  const { id, displayName: name, role, presence, spaceId, isListener } = participant;
  const kind = useRoomKind();
  const isSelf = useSelfId() === id;
  const isInViewerSpace = useSpaceId() === spaceId;
  const groupNumber = useGroupNumber(spaceId);
  const { isMicOn, isCameraOn, quality } = useParticipantMedia(id);

  const isReconnecting = presence === 'reconnecting';
  const hasWeakConnection = !isReconnecting && (quality === 'poor' || quality === 'lost');
  const details = [
    role === 'host' && t(`room.hostRole.${kind}`),
    role === 'guest' && t('people.guest'),
    groupNumber && t('breakout.groupName', { number: groupNumber }),
    isReconnecting && t('room.participantReconnecting'),
    hasWeakConnection && t('people.weakConnection'),
    isListener && !isMicOn && !isCameraOn && t('people.listening'),
  ];

  return (
    <PersonRow
      name={name}
      title={isSelf ? t('people.self', { name }) : name}
      detail={details.filter(Boolean).join(' · ') || undefined}
      detailColor={isReconnecting || hasWeakConnection ? 'warning' : 'secondary'}
      testID={`person-${id}`}
    >
      {isInViewerSpace && (
        <View
          accessible
          role="img"
          aria-label={t(isMicOn ? 'people.microphoneOn' : 'people.microphoneOff')}
        >
          <Icon name={isMicOn ? 'mic' : 'mic-off'} color={isMicOn ? 'success' : 'disabled'} />
        </View>
      )}
      {children}
    </PersonRow>
  );
}
