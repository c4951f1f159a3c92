import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { formatTimeRange } from '@/lib/time';

import { EntryButtons } from './entry-buttons';
import type { EntryCardProps } from './entry-card';
import { describeAttendees, describeWaiting, getTitle, MINUTE_MS } from './schedule-entry';
import { StatusChip } from './status-chip';

const COUNTDOWN_MINUTES = 60;

/** The large card of the live or next entry. */
export function LeadingCard({
  entry,
  phase,
  isHost,
  nowMs,
  onManage,
}: EntryCardProps & { nowMs: number }): ReactNode {
  const t = useTranslation();
  const title = getTitle(entry);
  const attendees = describeAttendees(entry, isHost);
  const minutesLeft = Math.ceil((Date.parse(entry.startsAt) - nowMs) / MINUTE_MS);
  const countdown =
    minutesLeft > 0 ? t('schedule.startsIn', { count: minutesLeft }) : t('schedule.startingNow');
  const hasCountdown = phase !== 'live' && minutesLeft <= COUNTDOWN_MINUTES;
  const hasHeadcount = phase === 'live' && entry.kind === 'lesson' && entry.participantCount > 0;

  return (
    <Card variant="hero" className="mb-2.5 gap-3 p-4" testID={`entry-${entry.id}`}>
      <View className="flex-row flex-wrap items-center gap-2">
        {hasCountdown ? (
          <Chip label={countdown} tone="neutral" />
        ) : (
          <StatusChip entry={entry} phase={phase} />
        )}
        <Text variant="secondary" color="white" className="grow text-right">
          {formatTimeRange(entry.startsAt, entry.endsAt)}
        </Text>
      </View>
      <View className="flex-row items-center gap-2">
        <Text variant="title" numberOfLines={3} className="flex-1">
          {title}
        </Text>
        {isHost && (
          <IconButton
            icon="ellipsis-horizontal"
            accessibilityLabel={t('schedule.manage', { title })}
            onPress={() => onManage(entry.id)}
            className="-my-2.5 -mr-2.5"
          />
        )}
      </View>
      <View className="flex-row items-center gap-2">
        {isHost ? (
          <Icon name={entry.kind === 'lesson' ? 'people' : 'person'} size={16} />
        ) : (
          <Avatar name={attendees} size={28} />
        )}
        <Text variant="secondary" color="white" numberOfLines={2} className="flex-1">
          {(isHost && describeWaiting(entry)) || attendees}
        </Text>
        {hasHeadcount && !isHost && <Icon name="people" size={16} />}
        {hasHeadcount && (
          <Text variant="secondary" color="white">
            {t('schedule.participantCount', { count: entry.participantCount })}
          </Text>
        )}
      </View>
      <View className="gap-2">
        <EntryButtons entry={entry} phase={phase} isHost={isHost} variant="light" />
      </View>
    </Card>
  );
}
