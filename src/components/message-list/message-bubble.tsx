import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { formatTime } from '@/lib/time';

import type { MessageListItem, MessageStatus } from './message-list-item';
import { MessageText } from './message-text';

interface MessageBubbleProps {
  item: MessageListItem;
  onRetry?: (item: MessageListItem) => void;
}

const ICON_BY_STATUS: Record<MessageStatus, IconName> = {
  sending: 'time-outline',
  queued: 'time-outline',
  failed: 'alert-circle-outline',
  sent: 'checkmark',
  read: 'checkmark-done',
};

export function MessageBubble({ item, onRetry }: MessageBubbleProps): ReactElement {
  const t = useTranslation();
  const { isOwn, status } = item;
  const isUnsent = status === 'sending' || status === 'queued' || status === 'failed';
  const ownBackground = isUnsent ? 'bg-primary-deep' : 'bg-primary';

  return (
    <View className={`max-w-[82%] shrink ${isOwn ? 'items-end' : 'items-start'}`}>
      <View
        className={`max-w-full rounded-card px-3.5 pb-1.5 pt-2 ${isOwn ? ownBackground : 'bg-control'}`}
      >
        <MessageText text={item.text} linkColor={isOwn ? 'white' : 'accent'} />
        <View className="flex-row items-center gap-1 self-end">
          <Text variant="chip" weight="regular" color={isOwn ? 'white' : 'secondary'}>
            {isUnsent ? t(`messages.status.${status}`) : formatTime(item.sentAt)}
          </Text>
          {status && (
            <View role="img" aria-label={t(`messages.status.${status}`)} aria-hidden={isUnsent}>
              <Icon name={ICON_BY_STATUS[status]} size={14} color="white" />
            </View>
          )}
        </View>
      </View>
      {status === 'failed' && onRetry && (
        <Pressable
          role="button"
          onPress={() => onRetry(item)}
          className="min-h-touch flex-row items-center gap-1.5 px-1 active:opacity-70"
        >
          <Icon name="refresh" size={16} color="error" />
          <Text variant="secondary" weight="semibold" color="error">
            {t('messages.resend')}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
