import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { SectionList, View } from 'react-native';

import { OfflineBanner } from '@/components/offline-banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { useBottomPadding } from '@/components/screen';
import { SectionHeader } from '@/components/section-header';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { Spinner } from '@/components/spinner';
import { usePullToRefresh } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useCurrentUser } from '@/lib/session';
import { useServerNowMs } from '@/lib/time';

import { useRecordingList } from './queries';
import { RecordingCard } from './recording-card';
import { groupIntoSections } from './sections';

const SECTION_REFRESH_INTERVAL_MS = 60_000;

function openRecording(id: string): void {
  router.push(`/recordings/${id}`);
}

function ListSkeleton(): ReactNode {
  return (
    <SkeletonGroup className="gap-2.5">
      <Skeleton className="my-2 h-5 w-28" />
      {[0, 1, 2, 3].map((index) => (
        <Card key={index} className="flex-row items-center gap-3 p-2.5">
          <Skeleton className="h-[76px] w-[124px]" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-4/5" />
            <Skeleton className="h-3 w-3/5" />
            <Skeleton className="h-3 w-2/5" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

export function RecordingsScreen(): ReactNode {
  const t = useTranslation();
  const isTeacher = useCurrentUser().role === 'teacher';
  const nowMs = useServerNowMs(SECTION_REFRESH_INTERVAL_MS);
  const query = useRecordingList();
  const refreshProps = usePullToRefresh(query.refetch);
  const paddingBottom = useBottomPadding();
  const sections = useMemo(
    () => groupIntoSections(query.data ?? [], nowMs, t),
    [query.data, nowMs, t],
  );

  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  function renderPlaceholder(): ReactNode {
    if (query.data) {
      const message = t(isTeacher ? 'recordings.emptyTeacherMessage' : 'recordings.emptyMessage');
      return (
        <EmptyState icon="film-outline" title={t('recordings.emptyTitle')} message={message} />
      );
    }
    if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
    return <ListSkeleton />;
  }

  function renderFooter(): ReactNode {
    if (query.isFetchingNextPage) return <Spinner />;
    if (!query.isFetchNextPageError) return null;
    return <Button label={t('common.retry')} variant="secondary" onPress={loadNextPage} />;
  }

  return (
    <SectionList
      testID="recording-list"
      sections={sections}
      keyExtractor={(recording) => recording.id}
      renderItem={({ item }) => <RecordingCard recording={item} onOpen={openRecording} />}
      renderSectionHeader={({ section }) => <SectionHeader title={section.key} />}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 16, paddingBottom }}
      ListHeaderComponent={query.data ? <OfflineBanner className="mt-2" /> : null}
      ListEmptyComponent={<View className="grow">{renderPlaceholder()}</View>}
      ListFooterComponent={<View>{renderFooter()}</View>}
      onEndReached={query.isFetchNextPageError ? undefined : loadNextPage}
      {...refreshProps}
    />
  );
}
