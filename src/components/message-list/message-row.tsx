import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/avatar';
import { Chip } from '@/components/chip';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { formatDay, formatTime } from '@/lib/time';

import { MessageBubble } from './message-bubble';
import type { MessageListItem } from './message-list-item';
import { MessageText } from './message-text';

interface MessageRowProps {
  item: MessageListItem;
  variant: 'group' | 'direct';
  /** The previous message has the same sender and was sent shortly before. */
  isContinuation: boolean;
  hasDaySeparator: boolean;
  onRetry?: (item: MessageListItem) => void;
  onDelete?: (item: MessageListItem) => void;
}

const AVATAR_SIZE = 32;

function GroupMessage({
  item,
  isContinuation,
}: Pick<MessageRowProps, 'item' | 'isContinuation'>): ReactElement {
  return (
    <View className="flex-1 flex-row gap-2.5">
      <View style={{ width: AVATAR_SIZE }}>
        {!isContinuation && <Avatar name={item.senderName} size={AVATAR_SIZE} />}
      </View>
      <View className="flex-1">
        {!isContinuation && (
          <View className="flex-row items-center gap-1.5">
            <Text
              variant="secondary"
              weight="semibold"
              color="white"
              numberOfLines={1}
              className="shrink"
            >
              {item.senderName}
            </Text>
            {item.senderBadge && (
              <View className="rounded-chip bg-primary/25 px-1.5 py-px">
                <Text variant="chip" color="accent">
                  {item.senderBadge}
                </Text>
              </View>
            )}
            <Text variant="chip" weight="regular" color="secondary">
              {formatTime(item.sentAt)}
            </Text>
          </View>
        )}
        <MessageText text={item.text} linkColor="accent" />
      </View>
    </View>
  );
}

export const MessageRow = memo(function MessageRow({
  item,
  variant,
  isContinuation,
  hasDaySeparator,
  onRetry,
  onDelete,
}: MessageRowProps): ReactElement {
  const t = useTranslation();
  const deleteButton = item.isDeletable && onDelete && (
    <IconButton
      icon="trash-outline"
      variant="plain"
      color="disabled"
      accessibilityLabel={t('messages.delete', { name: item.senderName })}
      onPress={() => onDelete(item)}
    />
  );

  return (
    <View className={isContinuation ? 'pt-1' : 'pt-3'} testID="message">
      {hasDaySeparator && (
        <View className="flex-row justify-center pb-3">
          <Chip label={formatDay(item.sentAt)} tone="neutral" />
        </View>
      )}
      <View className={`items-start ${item.isOwn ? 'flex-row-reverse' : 'flex-row'}`}>
        {item.isOwn || variant === 'direct' ? (
          <MessageBubble item={item} onRetry={onRetry} />
        ) : (
          <GroupMessage item={item} isContinuation={isContinuation} />
        )}
        {deleteButton}
      </View>
    </View>
  );
});
