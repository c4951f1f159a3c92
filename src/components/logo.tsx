import { type ReactNode, useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { colors, gradients } from '@/lib/theme';

export function Logo({ size = 30 }: { size?: number }): ReactNode {
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={gradients.logo[0]} />
          <Stop offset="1" stopColor={gradients.logo[1]} />
        </LinearGradient>
      </Defs>
      <Rect width={64} height={64} rx={18} fill={`url(#${gradientId})`} />
      <Path
        d="M21 18v28M21 37l12-10M30 32l12 14"
        fill="none"
        stroke={colors.white}
        strokeWidth={7.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={43.5} cy={19} r={5.5} fill={colors.info} />
    </Svg>
  );
}
