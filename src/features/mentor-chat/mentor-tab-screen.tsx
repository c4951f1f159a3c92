import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { SkeletonList } from '@/components/skeleton';
import { useTranslation } from '@/lib/i18n';
import { useCurrentUser } from '@/lib/session';

import { Conversation, ConversationSkeleton } from './conversation';
import { PeerHeader } from './peer-header';
import { useThreads } from './queries';
import { ThreadList } from './thread-list';

/** A student's conversation with their mentor, or a mentor's list of students. */
export function MentorTabScreen(): ReactNode {
  const t = useTranslation();
  const { role } = useCurrentUser();
  const { data: threads, error, refetch } = useThreads();

  if (!threads) {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (role === 'student') return <ConversationSkeleton />;
    return (
      <View className="px-4">
        <SkeletonList />
      </View>
    );
  }
  if (threads.length === 0) {
    return (
      <EmptyState
        icon="chatbubbles-outline"
        title={t(`mentorChat.empty.${role}.title`)}
        message={t(`mentorChat.empty.${role}.message`)}
      />
    );
  }
  if (role !== 'student') return <ThreadList threads={threads} refetch={refetch} />;

  const [thread] = threads;
  return (
    <View className="flex-1">
      <PeerHeader name={thread.peer.displayName} caption={t('mentorChat.yourMentor')} />
      <Conversation key={thread.id} thread={thread} />
    </View>
  );
}
