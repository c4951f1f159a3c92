import { type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { OfflineBanner } from '@/components/offline-banner';
import { useBottomPadding } from '@/components/screen';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { usePullToRefresh } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';

import type { Thread } from './queries';
import { ThreadRow } from './thread-row';

/** A shorter list fits on one screen and needs no search. */
const MIN_SEARCHABLE_THREAD_COUNT = 7;

interface ThreadListProps {
  threads: Thread[];
  refetch: () => Promise<unknown>;
}

export function ThreadList({ threads, refetch }: ThreadListProps): ReactNode {
  const t = useTranslation();
  const paddingBottom = useBottomPadding();
  const refreshProps = usePullToRefresh(refetch);
  const [search, setSearch] = useState('');
  const searchTerm = search.trim().toLowerCase();

  return (
    <FlatList
      data={threads.filter(({ peer }) => peer.displayName.toLowerCase().includes(searchTerm))}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ThreadRow thread={item} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom, paddingHorizontal: 16, flexGrow: 1 }}
      ListHeaderComponent={
        <View className="gap-3 py-3">
          <OfflineBanner message={t('mentorChat.offline')} />
          {threads.length >= MIN_SEARCHABLE_THREAD_COUNT || search ? (
            <TextField
              label={t('mentorChat.search')}
              placeholder={t('mentorChat.search')}
              icon="search"
              isLabelHidden
              autoCorrect={false}
              returnKeyType="search"
              value={search}
              onChangeText={setSearch}
            />
          ) : (
            <Text variant="heading" role="heading">
              {t('mentorChat.yourStudents')}
            </Text>
          )}
        </View>
      }
      ListEmptyComponent={<EmptyState icon="search" title={t('mentorChat.noMatches')} />}
      {...refreshProps}
    />
  );
}
