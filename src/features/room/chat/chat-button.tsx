import type { ReactElement } from 'react';

import { useTranslation } from '@/lib/i18n';

import { ControlButton, openPanel, useSelfId } from '../presence';
import { countUnreadMessages, useChatStore } from './chat-store';

export function ChatButton(): ReactElement {
  const t = useTranslation();
  const selfId = useSelfId();
  const unreadCount = useChatStore((state) => countUnreadMessages(state, selfId));

  return (
    <ControlButton
      icon="chatbubble"
      label={unreadCount > 0 ? t('roomChat.unread', { count: unreadCount }) : t('roomChat.title')}
      badgeCount={unreadCount}
      onPress={() => openPanel('chat')}
      testID="chat-button"
    />
  );
}
