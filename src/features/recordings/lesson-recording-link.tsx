import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { formatDuration } from '@/lib/time';

import { useRecordingList } from './queries';
import { StatusChip } from './status-chip';

/** One card for each recording of the lesson, in the order they were made. */
export function LessonRecordingLink({ lessonId }: { lessonId: string }): ReactNode {
  const t = useTranslation();
  const recordings = useRecordingList(lessonId).data ?? [];
  return [...recordings].reverse().map(({ id, status, durationSec }, index) => {
    const title =
      recordings.length > 1 ? `${t('recordings.title')} ${index + 1}` : t('recordings.title');
    const detail =
      status === 'ready' ? formatDuration(durationSec) : t(`recordings.hint.${status}`);
    return (
      <Card
        key={id}
        className="flex-row items-center gap-3 p-3"
        accessibilityLabel={`${title}, ${detail}`}
        onPress={() => router.push(`/recordings/${id}`)}
      >
        <IconTile icon="play" />
        <View className="flex-1">
          <Text variant="heading">{title}</Text>
          <Text variant="secondary">{detail}</Text>
        </View>
        <View>
          {status === 'ready' ? (
            <Icon name="chevron-forward" color="secondary" />
          ) : (
            <StatusChip status={status} />
          )}
        </View>
      </Card>
    );
  });
}
