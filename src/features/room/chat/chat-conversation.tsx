import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { confirmAction } from '@/components/confirm-dialog';
import { Icon } from '@/components/icon';
import { MessageComposer } from '@/components/message-composer';
import { MessageList, type MessageListItem } from '@/components/message-list';
import { Text } from '@/components/text';
import { translate, useTranslation } from '@/lib/i18n';

import {
  runRoomCommand,
  useIsInGroup,
  usePresenceStore,
  useRestrictions,
  useRoomKind,
} from '../presence';
import { loadEarlierMessages, retryMessage, sendMessage } from './chat-commands';
import { markMessagesRead, removeUnsentMessage, useChatStore } from './chat-store';
import { useChatItems } from './use-chat-items';

async function deleteMessage(item: MessageListItem): Promise<void> {
  if (item.status === 'failed') return removeUnsentMessage(item.id);
  const isConfirmed = await confirmAction({
    title: translate('roomChat.deleteTitle'),
    message: translate('roomChat.deleteMessage', { name: item.senderName }),
    confirmLabel: translate('common.delete'),
    isDestructive: true,
  });
  if (!isConfirmed) return;
  const { messages } = useChatStore.getState();
  const stored = messages.find(({ id, clientId }) => item.id === (item.isOwn ? clientId : id));
  if (stored) await runRoomCommand('chat:delete', { messageId: stored.id });
}

function retryItem(item: MessageListItem): void {
  retryMessage(item.id);
}

function EmptyChat(): ReactElement {
  const t = useTranslation();
  return (
    <View className="items-center gap-1 px-8">
      <Icon name="chatbubbles-outline" size={36} color="accent" />
      <Text variant="heading" className="pt-1 text-center">
        {t('roomChat.emptyTitle')}
      </Text>
      <Text variant="secondary" className="text-center">
        {t('roomChat.emptyMessage')}
      </Text>
    </View>
  );
}

function ChatComposer(): ReactElement {
  const t = useTranslation();
  const draft = useChatStore((state) => state.draft);
  const isRestricted = useRestrictions().chat;
  const isHostAbsent = usePresenceStore((state) => state.moderation.isHostAbsent);
  const kind = useRoomKind();
  const audience = useIsInGroup() ? 'group' : kind;
  const restrictionMessage = t(isHostAbsent ? 'roomChat.lockedHostAbsent' : 'roomChat.locked');

  return (
    <MessageComposer
      value={draft}
      onChangeText={(value) => useChatStore.setState({ draft: value })}
      onSend={sendMessage}
      placeholder={t(`roomChat.placeholder.${audience}`)}
      disabledReason={isRestricted ? restrictionMessage : undefined}
    />
  );
}

/** The message list and the composer. Messages count as read while it is mounted. */
export function ChatConversation(): ReactElement {
  const items = useChatItems();
  const hasEarlier = useChatStore((state) => state.hasEarlier);
  const isLoadingEarlier = useChatStore((state) => state.isLoadingEarlier);

  useEffect(markMessagesRead, [items]);

  return (
    <>
      <MessageList
        items={items}
        variant="group"
        emptyState={<EmptyChat />}
        hasEarlier={hasEarlier}
        isLoadingEarlier={isLoadingEarlier}
        onLoadEarlier={loadEarlierMessages}
        onRetry={retryItem}
        onDelete={deleteMessage}
      />
      <ChatComposer />
    </>
  );
}
