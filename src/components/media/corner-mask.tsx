import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorName, colors } from '@/lib/theme';

interface CornerMaskProps {
  radius: number;
  /** The colour behind the video. */
  color: ColorName;
}

/** Paints rounded corners over its parent, because Android cannot clip a video surface. */
export function CornerMask({ radius, color }: CornerMaskProps): ReactNode {
  return (
    <View className="pointer-events-none absolute inset-0 overflow-hidden">
      <View
        style={{
          flex: 1,
          margin: -radius,
          borderWidth: radius,
          borderRadius: 2 * radius,
          borderColor: colors[color],
        }}
      />
    </View>
  );
}
