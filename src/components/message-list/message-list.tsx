import { type ReactElement, type ReactNode, useEffect, useMemo, useRef } from 'react';
import { FlatList, type ListRenderItemInfo, View } from 'react-native';

import { Button } from '@/components/button';
import { useTranslation } from '@/lib/i18n';
import { toDateKey } from '@/lib/time';

import type { MessageListItem } from './message-list-item';
import { MessageRow } from './message-row';

interface MessageListProps {
  /** Oldest first. */
  items: MessageListItem[];
  /** `group` names each sender. `direct` has bubbles on both sides, and day separators. */
  variant: 'group' | 'direct';
  emptyState: ReactNode;
  hasEarlier?: boolean;
  isLoadingEarlier?: boolean;
  onLoadEarlier?: () => void;
  onRetry?: (item: MessageListItem) => void;
  onDelete?: (item: MessageListItem) => void;
}

const MAX_CONTINUATION_GAP_MS = 3 * 60_000;
// A reader who has scrolled up keeps their position; one at the newest message follows new ones.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

function isContinuationOf(item: MessageListItem, previous?: MessageListItem): boolean {
  return (
    previous?.senderId === item.senderId &&
    Date.parse(item.sentAt) - Date.parse(previous.sentAt) < MAX_CONTINUATION_GAP_MS
  );
}

export function MessageList({
  items,
  variant,
  emptyState,
  hasEarlier = false,
  isLoadingEarlier = false,
  onLoadEarlier,
  onRetry,
  onDelete,
}: MessageListProps): ReactElement {
  const t = useTranslation();
  const listRef = useRef<FlatList<MessageListItem>>(null);
  const newestFirstItems = useMemo(() => [...items].reverse(), [items]);
  const newestItem = newestFirstItems[0];
  const newestOwnId = newestItem?.isOwn ? newestItem.id : undefined;

  useEffect(() => {
    if (newestOwnId) listRef.current?.scrollToOffset({ offset: 0, animated: true });
  }, [newestOwnId]);

  function renderItem({ item, index }: ListRenderItemInfo<MessageListItem>): ReactElement {
    const previous = newestFirstItems[index + 1];
    const isNewDay = !previous || toDateKey(previous.sentAt) !== toDateKey(item.sentAt);
    return (
      <MessageRow
        item={item}
        variant={variant}
        isContinuation={isContinuationOf(item, previous)}
        hasDaySeparator={variant === 'direct' && isNewDay}
        onRetry={onRetry}
        onDelete={onDelete}
      />
    );
  }

  if (items.length === 0 && !hasEarlier) {
    return <View className="flex-1 justify-center overflow-hidden">{emptyState}</View>;
  }
  return (
    <FlatList
      ref={listRef}
      inverted
      tabIndex={0}
      className="flex-1"
      contentContainerClassName="px-4 py-2"
      data={newestFirstItems}
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      initialNumToRender={15}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      onEndReached={hasEarlier && !isLoadingEarlier ? onLoadEarlier : undefined}
      onEndReachedThreshold={0.3}
      ListFooterComponent={
        hasEarlier && onLoadEarlier ? (
          <Button
            label={t('messages.loadEarlier')}
            variant="text"
            size="small"
            isLoading={isLoadingEarlier}
            onPress={onLoadEarlier}
          />
        ) : null
      }
    />
  );
}
