import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { MessageComposer } from '@/components/message-composer';
import { MessageList } from '@/components/message-list';
import { OfflineBanner } from '@/components/offline-banner';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { useTranslation } from '@/lib/i18n';
import { useIsOnline } from '@/lib/network';
import { useIsConnected } from '@/lib/realtime';
import { useCurrentUser } from '@/lib/session';

import { buildMessageItems } from './build-message-items';
import { enqueueMessage, getOutbox, setDraft, setMessageFailed } from './outbox';
import { type Thread, useMessages } from './queries';
import { useMarkRead } from './use-mark-read';

const COMPOSER_BOTTOM_GAP = 12;

/** A thread's messages and composer. Its bottom edge must be the screen's. */
export function Conversation({ thread }: { thread: Thread }): ReactNode {
  const t = useTranslation();
  return (
    <View className="flex-1">
      <OfflineBanner message={t('mentorChat.offline')} className="mx-4 mb-1" />
      <Messages thread={thread} />
      <Composer threadId={thread.id} />
      <KeyboardSpacer />
    </View>
  );
}

function Messages({ thread }: { thread: Thread }): ReactNode {
  const t = useTranslation();
  const viewer = useCurrentUser();
  const isOnline = useIsOnline();
  const isReachable = useIsConnected() && isOnline;
  const queue = useStore(getOutbox(viewer.id), (state) => state.queue);
  const query = useMessages(thread.id);
  const messages = query.data;
  const items = useMemo(
    () => buildMessageItems({ viewer, thread, messages: messages ?? [], queue, isReachable }),
    [viewer, thread, messages, queue, isReachable],
  );
  useMarkRead(thread, messages);

  function renderEmptyState(): ReactNode {
    if (messages || !thread.lastMessage) {
      return (
        <EmptyState
          icon="chatbubbles-outline"
          title={t('mentorChat.noMessages')}
          message={t(
            viewer.role === 'student' ? 'mentorChat.studentHint' : 'mentorChat.mentorHint',
          )}
        />
      );
    }
    if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
    return <ConversationSkeleton />;
  }

  return (
    <MessageList
      variant="direct"
      items={items}
      emptyState={renderEmptyState()}
      hasEarlier={query.hasNextPage}
      isLoadingEarlier={query.isFetchingNextPage}
      onLoadEarlier={() => void query.fetchNextPage({ cancelRefetch: false })}
      onRetry={({ id }) => setMessageFailed(viewer.id, id, false)}
    />
  );
}

function Composer({ threadId }: { threadId: string }): ReactNode {
  const t = useTranslation();
  const { id: userId, role } = useCurrentUser();
  const draft = useStore(getOutbox(userId), (state) => state.drafts[threadId] ?? '');
  return (
    <MessageComposer
      value={draft}
      placeholder={t(role === 'student' ? 'mentorChat.messageMentor' : 'mentorChat.messageStudent')}
      onChangeText={(text) => setDraft(userId, threadId, text)}
      onSend={(text) => enqueueMessage(userId, threadId, text)}
    />
  );
}

/** Keeps the composer above the keyboard or the home bar, whichever is higher. */
function KeyboardSpacer(): ReactNode {
  const bottomInset = useSafeAreaInsets().bottom;
  const { height: keyboardTranslation } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({
    height: Math.max(-keyboardTranslation.get(), bottomInset) + COMPOSER_BOTTOM_GAP,
  }));
  return <Animated.View style={style} />;
}

export function ConversationSkeleton(): ReactNode {
  return (
    <View className="flex-1 justify-end">
      <SkeletonGroup className="gap-2 px-4 pb-4">
        <Skeleton className="h-16 w-3/4" />
        <Skeleton className="h-12 w-1/2 self-end" />
        <Skeleton className="h-16 w-2/3" />
      </SkeletonGroup>
    </View>
  );
}
