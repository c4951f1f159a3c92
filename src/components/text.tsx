import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, colors } from '@/lib/theme';

const variants = {
  display: { sizeClass: 'text-display tracking-[-0.5px]', weight: 'bold' },
  title: { sizeClass: 'text-title tracking-[-0.3px]', weight: 'bold' },
  heading: { sizeClass: 'text-heading', weight: 'semibold' },
  body: { sizeClass: 'text-body', weight: 'regular' },
  secondary: { sizeClass: 'text-caption', weight: 'regular' },
  chip: { sizeClass: 'text-chip', weight: 'semibold' },
} as const;

const weightClasses = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
} as const;

export const MAX_FONT_SCALE = 1.5;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
  weight?: keyof typeof weightClasses;
}

export function Text({
  variant = 'body',
  color = variant === 'secondary' ? 'secondary' : 'white',
  weight = variants[variant].weight,
  className = '',
  style,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${variants[variant].sizeClass} ${weightClasses[weight]} ${className}`}
      style={[{ color: colors[color] }, style]}
      {...props}
    />
  );
}
