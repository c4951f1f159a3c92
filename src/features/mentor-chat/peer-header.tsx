import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/avatar';
import { Text } from '@/components/text';

export function PeerHeader({ name, caption }: { name: string; caption: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      <Avatar name={name} />
      <View className="flex-1">
        <Text variant="heading" role="heading" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="secondary">{caption}</Text>
      </View>
    </View>
  );
}
