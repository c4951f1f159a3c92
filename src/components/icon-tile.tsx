import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorName, colors, withOpacity } from '@/lib/theme';

import { Icon, type IconName } from './icon';

/** Returns the translucent fill that goes behind an icon or label of `color`. */
export function getTint(color: ColorName, opacity = 0.16): string {
  const baseColor = color === 'accent' ? colors.indicator : colors[color];
  return withOpacity(baseColor, opacity);
}

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
}

export function IconTile({ icon, color = 'accent' }: IconTileProps): ReactNode {
  return (
    <View
      className="h-10 w-10 items-center justify-center rounded-xl"
      style={{ backgroundColor: getTint(color) }}
    >
      <Icon name={icon} color={color} />
    </View>
  );
}
