import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { getTint } from './icon-tile';
import { Text } from './text';

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: 'warning' | 'error' | 'success' | 'accent';
  className?: string;
}

export function Banner({
  icon,
  message,
  tone = 'warning',
  className = '',
}: BannerProps): ReactNode {
  return (
    <View
      role="alert"
      aria-live="polite"
      className={`flex-row items-center gap-2 rounded-xl px-3 py-2.5 ${className}`}
      style={{ backgroundColor: getTint(tone, 0.14) }}
    >
      <Icon name={icon} size={18} color={tone} />
      <Text variant="secondary" color={tone} className="flex-1">
        {message}
      </Text>
    </View>
  );
}
