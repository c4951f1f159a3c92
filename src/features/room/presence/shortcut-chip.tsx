import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { Text } from '@/components/text';

interface ShortcutChipProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  testID?: string;
}

/** A pill under the header that reopens something the viewer has dismissed. */
export function ShortcutChip({ icon, label, onPress, testID }: ShortcutChipProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      testID={testID}
      className="min-h-touch pb-2 active:opacity-70"
    >
      <View className="grow flex-row items-center gap-1.5 rounded-full border border-indicator/50 bg-primary/25 px-3.5">
        <Icon name={icon} size={16} color="accent" />
        <Text variant="secondary" color="white" weight="semibold" numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
