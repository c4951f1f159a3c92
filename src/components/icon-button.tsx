import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { type ColorName, sizes } from '@/lib/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

const fillClasses = {
  plain: 'bg-transparent',
  filled: 'bg-control',
  primary: 'bg-primary',
  light: 'bg-white',
  danger: 'bg-live',
  overlay: 'bg-scrim',
} as const;

export interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof fillClasses;
  size?: number;
  color?: ColorName;
  badge?: number;
  isSelected?: boolean;
  disabled?: boolean;
  className?: string;
  testID?: string;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  size = sizes.touch,
  color = variant === 'light' ? 'background' : 'white',
  badge = 0,
  isSelected,
  disabled = false,
  className = '',
  testID,
}: IconButtonProps): ReactNode {
  const opacityClass = disabled ? 'opacity-40' : 'opacity-100';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      accessibilityState={{ selected: isSelected }}
      disabled={disabled}
      hitSlop={Math.max(0, (sizes.touch - size) / 2)}
      onPress={() => onPress()}
      testID={testID}
      className={`items-center justify-center rounded-full active:opacity-60 ${fillClasses[variant]} ${opacityClass} ${className}`}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={Math.min(24, Math.round(size / 2))} color={color} />
      {badge > 0 && (
        <View className="absolute -right-1 -top-1 h-5 min-w-5 items-center justify-center rounded-full bg-primary px-1">
          <Text variant="chip" allowFontScaling={false}>
            {badge > 99 ? '99+' : badge}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
