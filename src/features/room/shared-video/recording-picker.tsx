import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { ListRow, RowGroup } from '@/components/list-row';
import { Skeleton } from '@/components/skeleton';
import { Text } from '@/components/text';
import { api } from '@/lib/api';
import { translateError, useTranslation } from '@/lib/i18n';
import { formatDate, formatDuration } from '@/lib/time';

import { usePresenceStore } from '../presence';

interface RecordingPickerProps {
  onSelect: (recordingId: string) => void;
}

/** The recordings that this lesson's class may view, newest first. */
export function RecordingPicker({ onSelect }: RecordingPickerProps): ReactElement {
  const t = useTranslation();
  const lessonId = usePresenceStore((state) => state.roomId);
  const query = useInfiniteQuery({
    queryKey: ['shareable-recordings', lessonId],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/recordings', { query: { shareableInLessonId: lessonId, cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    meta: { persist: false },
  });
  const recordings = query.data?.pages.flatMap((page) => page.recordings);

  return (
    <View className="mt-1 gap-2">
      <Text variant="secondary" weight="semibold" role="heading">
        {t('sharedVideo.picker.recordings')}
      </Text>
      {query.isPending && <Skeleton className="h-16 rounded-card" />}
      {recordings?.length === 0 && (
        <Text variant="secondary">{t('sharedVideo.picker.noRecordings')}</Text>
      )}
      {recordings && recordings.length > 0 && (
        <RowGroup>
          {recordings.map(({ id, title, createdAt, durationSec }) => (
            <ListRow
              key={id}
              icon="play-circle-outline"
              label={title}
              description={`${formatDate(createdAt)} · ${formatDuration(durationSec)}`}
              onPress={() => onSelect(id)}
            />
          ))}
        </RowGroup>
      )}
      {query.isError && (
        <View className="flex-row items-center gap-2">
          <Text variant="secondary" color="error" className="flex-1">
            {translateError(query.error)}
          </Text>
          <Button
            label={t('common.retry')}
            variant="secondary"
            size="small"
            onPress={() => void query.refetch()}
          />
        </View>
      )}
      {query.hasNextPage && (
        <Button
          label={t('sharedVideo.picker.showMore')}
          variant="text"
          size="small"
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </View>
  );
}
