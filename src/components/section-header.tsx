import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

export function SectionHeader({ title, detail }: { title: string; detail?: string }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-2 pb-2.5 pt-3">
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {detail ? <Text variant="secondary">{detail}</Text> : null}
    </View>
  );
}
