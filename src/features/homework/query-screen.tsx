import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Skeleton, SkeletonList } from '@/components/skeleton';
import { useTranslation } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';

import { isUnavailableError } from './queries';

interface QueryScreenProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  headerRight?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A stack screen for one query. Cached data outlasts a failed refetch, but not a refusal. */
export function QueryScreen<Data>(props: QueryScreenProps<Data>): ReactNode {
  const { title, query, headerRight, children } = props;
  const t = useTranslation();
  const isRefused = isUnavailableError(query.error);

  function renderBody(): ReactNode {
    if (isRefused) {
      return (
        <EmptyState
          icon="document-text-outline"
          title={t('homework.unavailable.title')}
          message={t('homework.unavailable.message')}
          action={{ label: t('homework.unavailable.back'), onPress: goBack }}
        />
      );
    }
    if (query.data) return children(query.data);
    if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
    return (
      <View className="px-4">
        <SkeletonList rowCount={2}>
          <Skeleton className="h-6 w-2/3" />
          <Skeleton className="mb-1 h-4 w-1/2" />
        </SkeletonList>
      </View>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={title} right={isRefused ? undefined : headerRight} />
      {renderBody()}
    </Screen>
  );
}
