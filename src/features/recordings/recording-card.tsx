import { Image } from 'expo-image';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import type { Schema } from '@/lib/api';
import { type Translate, useTranslation } from '@/lib/i18n';
import { useCurrentUser } from '@/lib/session';
import { formatDay, formatDuration } from '@/lib/time';

import { getWatchedFraction } from './progress';
import { StatusChip } from './status-chip';

interface RecordingCardProps {
  recording: Schema<'Recording'>;
  onOpen: (id: string) => void;
}

const STATUS_ICONS = {
  processing: 'hourglass-outline',
  failed: 'alert-circle-outline',
  ready: 'play',
} as const;

function describeState(recording: Schema<'Recording'>, t: Translate): string {
  if (recording.status !== 'ready') return t(`recordings.status.${recording.status}`);
  const duration = formatDuration(recording.durationSec);
  const percent = Math.round(100 * getWatchedFraction(recording));
  if (percent === 0) return duration;
  const progress =
    percent === 100 ? t('recordings.watched') : t('recordings.watchedPercent', { percent });
  return `${duration}, ${progress}`;
}

function Thumbnail({ recording }: { recording: Schema<'Recording'> }): ReactNode {
  const watchedFraction = getWatchedFraction(recording);
  return (
    <View className="h-[76px] w-[124px] items-center justify-center overflow-hidden rounded-xl bg-card">
      <Icon name={STATUS_ICONS[recording.status]} size={24} color="secondary" />
      {recording.status === 'ready' && (
        <>
          <Image
            // The signature in the URL changes every hour; the picture does not.
            source={{ uri: recording.thumbnailUrl, cacheKey: `recording-${recording.id}` }}
            recyclingKey={recording.id}
            style={StyleSheet.absoluteFill}
            contentFit="cover"
            accessibilityLabel={recording.title}
          />
          <View className="absolute bottom-2 right-1.5 flex-row items-center gap-1 rounded-chip bg-black/75 px-1.5 py-px">
            {watchedFraction === 1 && <Icon name="checkmark-circle" size={14} color="success" />}
            <Text variant="chip">{formatDuration(recording.durationSec)}</Text>
          </View>
        </>
      )}
      {watchedFraction > 0 && (
        <View className="absolute inset-x-0 bottom-0 h-1 bg-scrim">
          <View className="h-1 bg-indicator" style={{ width: `${100 * watchedFraction}%` }} />
        </View>
      )}
    </View>
  );
}

/** A student has one class, and a teacher knows their own name. */
function getSubtitle({ teacher, className }: Schema<'Recording'>, viewer: Schema<'User'>): string {
  if (viewer.role === 'student') return teacher.displayName;
  return viewer.id === teacher.id ? className : `${className} · ${teacher.displayName}`;
}

export const RecordingCard = memo(function RecordingCard({
  recording,
  onOpen,
}: RecordingCardProps): ReactNode {
  const t = useTranslation();
  const subtitle = getSubtitle(recording, useCurrentUser());
  const day = formatDay(recording.createdAt);
  return (
    <Card
      className="mb-2.5 flex-row items-center gap-3 p-2.5"
      accessibilityLabel={[recording.title, subtitle, day, describeState(recording, t)].join(', ')}
      onPress={() => onOpen(recording.id)}
    >
      <Thumbnail recording={recording} />
      <View className="flex-1 items-start gap-0.5">
        <Text variant="heading" numberOfLines={2}>
          {recording.title}
        </Text>
        {recording.status === 'ready' && (
          <Text variant="secondary" numberOfLines={1} className="self-stretch">
            {subtitle}
          </Text>
        )}
        <Text variant="secondary">{day}</Text>
        <StatusChip status={recording.status} />
      </View>
    </Card>
  );
});
