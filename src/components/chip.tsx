import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';

const tones = {
  accent: { fillClass: 'bg-indicator/20', color: 'accent' },
  success: { fillClass: 'bg-success/15', color: 'success' },
  warning: { fillClass: 'bg-warning/15', color: 'warning' },
  error: { fillClass: 'bg-live/20', color: 'error' },
  live: { fillClass: 'bg-live', color: 'white' },
  neutral: { fillClass: 'bg-white/15', color: 'white' },
} as const;

export type ChipTone = keyof typeof tones;

interface ChipProps {
  label: string;
  tone?: ChipTone;
  icon?: IconName;
  className?: string;
}

export function Chip({ label, tone = 'accent', icon, className = '' }: ChipProps): ReactNode {
  const { fillClass, color } = tones[tone];
  return (
    <View className={`flex-row ${className}`}>
      <View className={`flex-row items-center gap-1.5 rounded-chip px-2 py-1 ${fillClass}`}>
        {icon && <Icon name={icon} size={14} color={color} />}
        {!icon && tone === 'live' && <View className="h-2 w-2 rounded-full bg-white" />}
        <Text variant="chip" color={color} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}
