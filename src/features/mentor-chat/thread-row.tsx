import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { useCurrentUser } from '@/lib/session';
import { formatDate, formatRelativeDay, formatTime, getServerNowMs, toDateKey } from '@/lib/time';

import { getOutbox } from './outbox';
import type { Thread } from './queries';

function formatMessageTime(sentAt: string): string {
  if (toDateKey(sentAt) === toDateKey(getServerNowMs())) return formatTime(sentAt);
  return formatRelativeDay(sentAt) ?? formatDate(sentAt);
}

export function ThreadRow({ thread }: { thread: Thread }): ReactNode {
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
