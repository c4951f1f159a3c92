import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Logo } from './logo';
import { Text } from './text';

export function BrandHeader({ right }: { right?: ReactNode }): ReactNode {
  return (
    <View className="min-h-14 flex-row items-center gap-2 pl-4 pr-3">
      <Logo />
      <Text variant="title" className="flex-1">
        Klasno
      </Text>
      {right}
    </View>
  );
}
