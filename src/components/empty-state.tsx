import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/lib/theme';

import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  iconColor?: ColorName;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  iconColor = 'accent',
  action,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      <View className="mb-3 h-32 w-32 items-center justify-center rounded-full bg-indicator/10">
        <View className="h-[92px] w-[92px] items-center justify-center rounded-full bg-indicator/15">
          <Icon name={icon} size={40} color={iconColor} />
        </View>
      </View>
      <Text variant="title" role="heading" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text color="secondary" className="max-w-xs text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} variant="secondary" size="small" className="mt-3" />}
      {children}
    </View>
  );
}
