import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text';

interface SummaryRowProps {
  left?: ReactNode;
  title: string;
  caption?: string;
  right?: ReactNode;
}

/** The first line of a homework card or a student's card. */
export function SummaryRow({ left, title, caption, right }: SummaryRowProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      {left}
      <View className="flex-1">
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        {caption ? <Text variant="secondary">{caption}</Text> : null}
      </View>
      {right}
    </View>
  );
}
