import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';

interface PageIndicatorProps {
  pageIndex: number;
  pageCount: number;
  onSelectPage: (pageIndex: number) => void;
}

export const PAGE_INDICATOR_HEIGHT = 24;
const MAX_DOT_COUNT = 12;

/** A press shows the next page, for users who cannot swipe. */
export function PageIndicator({
  pageIndex,
  pageCount,
  onSelectPage,
}: PageIndicatorProps): ReactElement {
  const t = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('room.nextPage', { number: pageIndex + 1, total: pageCount })}
      hitSlop={{ top: 20 }}
      onPress={() => onSelectPage((pageIndex + 1) % pageCount)}
      testID="page-indicator"
      className="flex-row items-center gap-1.5 self-center px-8 active:opacity-60"
      style={{ height: PAGE_INDICATOR_HEIGHT }}
    >
      {pageCount > MAX_DOT_COUNT ? (
        <Text variant="chip" color="secondary">{`${pageIndex + 1} / ${pageCount}`}</Text>
      ) : (
        Array.from({ length: pageCount }, (_, index) => (
          <View
            key={index}
            className={`h-1.5 rounded-full ${index === pageIndex ? 'w-4 bg-white' : 'w-1.5 bg-white/35'}`}
          />
        ))
      )}
    </Pressable>
  );
}
