import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';

const variants = {
  primary: { fillClass: 'bg-primary', color: 'white' },
  secondary: { fillClass: 'bg-control', color: 'white' },
  light: { fillClass: 'bg-white', color: 'primaryDeep' },
  danger: { fillClass: 'bg-live', color: 'white' },
  dangerSoft: { fillClass: 'bg-live/20', color: 'error' },
  dangerText: { fillClass: 'bg-transparent', color: 'error' },
  text: { fillClass: 'bg-transparent', color: 'accent' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  size?: 'regular' | 'small';
  icon?: IconName;
  trailingIcon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  className = '',
  testID,
}: ButtonProps): ReactNode {
  const isSmall = size === 'small';
  const sizeClass = isSmall ? 'min-h-touch rounded-xl px-4' : 'min-h-control rounded-control px-5';
  const fillClass = disabled && variant !== 'text' ? 'bg-card' : variants[variant].fillClass;
  const color = disabled ? 'disabled' : variants[variant].color;
  const iconSize = isSmall ? 18 : 20;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      testID={testID}
      className={`flex-row items-center justify-center gap-2 py-2 active:opacity-70 ${sizeClass} ${fillClass} ${className}`}
    >
      {isLoading && <Spinner color={color} />}
      {!isLoading && icon && <Icon name={icon} size={iconSize} color={color} />}
      <Text
        variant={isSmall ? 'body' : 'heading'}
        weight="semibold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
      {!isLoading && trailingIcon && <Icon name={trailingIcon} size={iconSize} color={color} />}
    </Pressable>
  );
}
