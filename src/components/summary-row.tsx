import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

interface SummaryRowProps {
  left?: ReactNode;
  title: string;
  caption?: string;
  right?: ReactNode;
}

/** The first line of a card. A wide `right` wraps below the text. */
export function SummaryRow({ left, title, caption, right }: SummaryRowProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-2">
      {left}
      <View className="min-w-32 flex-1">
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        {caption ? (
          <Text variant="secondary" numberOfLines={2}>
            {caption}
          </Text>
        ) : null}
      </View>
      {right}
    </View>
  );
}
