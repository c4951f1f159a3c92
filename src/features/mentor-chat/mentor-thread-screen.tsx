import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/avatar';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { useTranslation } from '@/lib/i18n';

import { Conversation, ConversationSkeleton } from './conversation';
import { useThreads } from './queries';

/** A mentor's conversation with one student. */
export function MentorThreadScreen(): ReactNode {
  const t = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: threads, error, refetch } = useThreads();
  const thread = threads?.find((candidate) => candidate.id === id);

  function renderBody(): ReactNode {
    if (thread) return <Conversation thread={thread} />;
    if (threads) {
      return (
        <EmptyState
          icon="lock-closed-outline"
          title={t('mentorChat.closed')}
          message={t('mentorChat.closedMessage')}
        />
      );
    }
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return <ConversationSkeleton />;
  }

  return (
    <Screen edges={['top', 'left', 'right']}>
      <ScreenHeader
        title={thread?.peer.displayName ?? t('common.tabs.mentor')}
        right={thread && <Avatar name={thread.peer.displayName} size={36} />}
      />
      {renderBody()}
    </Screen>
  );
}
