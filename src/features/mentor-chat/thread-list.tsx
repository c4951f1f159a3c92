import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';

import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Icon } from '@/components/icon';
import { OfflineBanner } from '@/components/offline-banner';
import { useBottomPadding } from '@/components/screen';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { usePullToRefresh } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useCurrentUser } from '@/lib/session';
import { formatDate, formatRelativeDay, formatTime, getServerNowMs, toDateKey } from '@/lib/time';

import { getOutbox } from './outbox';
import type { Thread } from './queries';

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

function formatMessageTime(sentAt: string): string {
  if (toDateKey(sentAt) === toDateKey(getServerNowMs())) return formatTime(sentAt);
  return formatRelativeDay(sentAt) ?? formatDate(sentAt);
}

function ThreadRow({ thread }: { thread: Thread }): ReactNode {
  const t = useTranslation();
  const { id, peer, lastMessage, unreadCount } = thread;
  const queued = useStore(getOutbox(useCurrentUser().id), ({ queue }) =>
    queue.findLast(({ threadId }) => threadId === id),
  );

  function getPreview(): string {
    if (queued) return t('mentorChat.ownPreview', { text: queued.text });
    if (!lastMessage) return t('mentorChat.noMessages');
    if (lastMessage.senderId === peer.id) return lastMessage.text;
    return t('mentorChat.ownPreview', { text: lastMessage.text });
  }

  return (
    <Card
      className="mb-2.5 flex-row items-center gap-3 p-3"
      onPress={() => router.push(`/mentor-threads/${id}`)}
    >
      <Avatar name={peer.displayName} size={44} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="heading" numberOfLines={1} className="flex-1">
            {peer.displayName}
          </Text>
          {lastMessage && (
            <Text variant="secondary" color={unreadCount > 0 ? 'accent' : 'secondary'}>
              {formatMessageTime(lastMessage.sentAt)}
            </Text>
          )}
        </View>
        <View className="flex-row items-center gap-2">
          <Text
            variant="secondary"
            color={unreadCount > 0 ? 'white' : 'secondary'}
            numberOfLines={1}
            className="flex-1"
          >
            {getPreview()}
          </Text>
          {queued && <Icon name="time-outline" size={16} color="secondary" />}
          {unreadCount > 0 && (
            <View
              role="img"
              aria-label={t('mentorChat.unreadCount', { count: unreadCount })}
              className="min-h-5 min-w-5 items-center justify-center rounded-full bg-primary px-1.5"
            >
              <Text variant="chip">{unreadCount}</Text>
            </View>
          )}
        </View>
      </View>
    </Card>
  );
}
