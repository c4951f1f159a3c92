import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { useTranslation } from '@/lib/i18n';
import { formatTimeAgo, useServerNowMs } from '@/lib/time';

import {
  type Participant,
  PersonRow,
  runRoomCommand,
  SectionLabel,
  useGroupNumber,
  useIsHost,
  useIsNarrow,
  useParticipant,
} from '../presence';
import { HandBadge } from './hand-badge';
import { type Hand, useHandsStore } from './hands-store';

const AGE_REFRESH_INTERVAL_MS = 15_000;
const JUST_NOW_MS = 45_000;

function LowerHandButton({ participant }: { participant: Participant }): ReactElement {
  const t = useTranslation();
  const props = {
    accessibilityLabel: t('people.lowerHandOf', { name: participant.displayName }),
    onPress: () => runRoomCommand('hand', { participantId: participant.id, isRaised: false }),
  };
  return useIsNarrow() ? (
    <IconButton {...props} icon="arrow-down" variant="filled" />
  ) : (
    <Button {...props} label={t('people.lower')} variant="secondary" size="small" />
  );
}

function RaisedHandRow({ hand, nowMs }: { hand: Hand; nowMs: number }): ReactElement | null {
  const t = useTranslation();
  const { participantId, raisedAt } = hand;
  const participant = useParticipant(participantId);
  const groupNumber = useGroupNumber(participant?.spaceId ?? '');
  const isHost = useIsHost();
  if (!participant) return null;

  const isRecent = nowMs - Date.parse(raisedAt) < JUST_NOW_MS;
  const age = isRecent ? t('people.justNow') : formatTimeAgo(raisedAt);
  const groupName = groupNumber && t('breakout.groupName', { number: groupNumber });
  return (
    <PersonRow
      name={participant.displayName}
      detail={groupName ? `${groupName} · ${age}` : age}
      testID="raised-hand"
    >
      <HandBadge participantId={participantId} />
      {isHost && <LowerHandButton participant={participant} />}
    </PersonRow>
  );
}

/** The section of the people list that shows hands in raise order. */
export function RaisedHands(): ReactElement | null {
  const t = useTranslation();
  const hands = useHandsStore((state) => state.hands);
  const isHost = useIsHost();
  const nowMs = useServerNowMs(AGE_REFRESH_INTERVAL_MS);
  if (hands.length === 0) return null;

  return (
    <View className="border-b border-line pb-2">
      <SectionLabel label={t('people.raisedHands')}>
        {isHost && (
          <Button
            label={t('people.lowerAll')}
            variant="text"
            className="-mr-4"
            size="small"
            onPress={() => runRoomCommand('hand:lower-all', {})}
          />
        )}
      </SectionLabel>
      {hands.map((hand) => (
        <RaisedHandRow key={hand.participantId} hand={hand} nowMs={nowMs} />
      ))}
    </View>
  );
}
