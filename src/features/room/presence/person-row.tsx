import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/avatar';
import { Text } from '@/components/text';
import type { ColorName } from '@/lib/theme';

interface PersonRowProps {
  name: string;
  /** Replaces `name` in the text; the avatar still uses `name`. */
  title?: string;
  detail?: string;
  detailColor?: ColorName;
  testID?: string;
  /** Trailing indicators and buttons. */
  children?: ReactNode;
}

export function PersonRow({
  name,
  title = name,
  detail,
  detailColor = 'secondary',
  testID,
  children,
}: PersonRowProps): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center gap-2 py-1.5" testID={testID}>
      <Avatar name={name} size={40} />
      <View className="flex-1 pl-1">
        <Text weight="medium" numberOfLines={2}>
          {title}
        </Text>
        {detail && (
          <Text variant="secondary" color={detailColor}>
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

interface SectionLabelProps {
  label: string;
  /** A trailing action. */
  children?: ReactNode;
}

export function SectionLabel({ label, children }: SectionLabelProps): ReactElement {
  return (
    <View className="min-h-9 flex-row items-center justify-between">
      <Text variant="secondary" weight="semibold" role="heading" className="shrink">
        {label}
      </Text>
      {children}
    </View>
  );
}
