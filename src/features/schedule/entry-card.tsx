import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { formatTime } from '@/lib/time';

import { EntryButtons } from './entry-buttons';
import {
  describeAttendees,
  describeWaiting,
  type EntryPhase,
  getTitle,
  isActive,
  type ScheduleEntry,
} from './schedule-entry';
import { StatusChip } from './status-chip';

export interface EntryCardProps {
  entry: ScheduleEntry;
  phase: EntryPhase;
  isHost: boolean;
  onManage: (entryId: string) => void;
}

export const EntryCard = memo(function EntryCard({
  entry,
  phase,
  isHost,
  isSoon,
  onManage,
}: EntryCardProps & { isSoon: boolean }): ReactNode {
  const t = useTranslation();
  const isManageable = isHost && isActive(phase);
  const hasButtons = phase === 'upcoming' ? isSoon && !isHost : isActive(phase);
  const titleColor = isActive(phase) ? 'white' : 'secondary';

  const summary = (
    <View className="flex-row gap-3 px-4 py-3.5">
      <View className="min-w-12 gap-1">
        <Text variant="heading" color={titleColor}>
          {formatTime(entry.startsAt)}
        </Text>
        <Text variant="secondary" className="py-[3px]">
          {formatTime(entry.endsAt)}
        </Text>
      </View>
      <View className="flex-1 gap-1">
        <View className="flex-row gap-2">
          <Text variant="heading" color={titleColor} numberOfLines={2} className="flex-1">
            {getTitle(entry)}
          </Text>
          {isManageable && <Icon name="ellipsis-horizontal" color="secondary" />}
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="secondary" numberOfLines={1} className="shrink">
            {(isHost && describeWaiting(entry)) || describeAttendees(entry, isHost)}
          </Text>
          <StatusChip entry={entry} phase={phase} />
        </View>
      </View>
    </View>
  );

  return (
    <Card className="mb-2.5" testID={`entry-${entry.id}`}>
      {isManageable ? (
        <Pressable
          role="button"
          accessibilityHint={t('schedule.manage', { title: getTitle(entry) })}
          onPress={() => onManage(entry.id)}
          className="active:bg-card"
        >
          {summary}
        </Pressable>
      ) : (
        summary
      )}
      {hasButtons && (
        <View className="gap-2 px-4 pb-4">
          <EntryButtons entry={entry} phase={phase} isHost={isHost} variant="primary" />
        </View>
      )}
    </Card>
  );
});
