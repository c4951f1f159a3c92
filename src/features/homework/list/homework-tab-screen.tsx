import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { SectionList, View } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { Fab, FAB_CLEARANCE } from '@/components/fab';
import { OfflineBanner } from '@/components/offline-banner';
import { useBottomPadding } from '@/components/screen';
import { SectionHeader } from '@/components/section-header';
import { SkeletonList } from '@/components/skeleton';
import { type Schema, usePullToRefresh } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useCurrentUser } from '@/lib/session';

import { useHomeworkList } from '../queries';
import { HomeworkCard } from './homework-card';

const SECTIONS: Schema<'HomeworkSection'>[] = [
  'todo',
  'waiting',
  'reviewed',
  'to_review',
  'upcoming',
  'past',
];

export function HomeworkTabScreen(): ReactNode {
  const t = useTranslation();
  const { role } = useCurrentUser();
  const isStaff = role !== 'student';
  const paddingBottom = useBottomPadding(isStaff ? FAB_CLEARANCE : undefined);
  const query = useHomeworkList();
  const refreshProps = usePullToRefresh(query.refetch);
  const sections = SECTIONS.map((key) => ({
    key,
    data: query.data?.filter(({ section }) => section === key) ?? [],
  })).filter(({ data }) => data.length > 0);

  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  function renderEmptyState(): ReactNode {
    if (query.data) {
      return (
        <EmptyState
          icon="create-outline"
          title={t('homework.empty.title')}
          message={t(`homework.empty.${role}`)}
        />
      );
    }
    if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
    return <SkeletonList />;
  }

  return (
    <View className="flex-1">
      <SectionList
        sections={sections}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <HomeworkCard homework={item} />}
        renderSectionHeader={({ section }) => (
          <SectionHeader title={t(`homework.sections.${section.key}`)} />
        )}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 16, paddingBottom }}
        ListHeaderComponent={query.data && <OfflineBanner className="mt-3" />}
        ListEmptyComponent={<View className="grow">{renderEmptyState()}</View>}
        ListFooterComponent={
          query.hasNextPage ? (
            <Button
              label={t('homework.showMore')}
              variant="text"
              size="small"
              isLoading={query.isFetchingNextPage}
              onPress={loadNextPage}
            />
          ) : null
        }
        onEndReached={query.isFetchNextPageError ? undefined : loadNextPage}
        {...refreshProps}
      />
      {isStaff && (
        <Fab label={t('homework.assign')} icon="add" onPress={() => router.push('/homework/new')} />
      )}
    </View>
  );
}
