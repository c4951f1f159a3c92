import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { type Edge, useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle } from 'react-native-svg';

import { backgroundCircleColors, gradients, sizes } from '@/lib/theme';

const ALL_EDGES: readonly Edge[] = ['top', 'right', 'bottom', 'left'];

interface ScreenProps {
  children: ReactNode;
  variant?: 'gradient' | 'flat';
  /** The edges that are padded by the safe area's inset. */
  edges?: readonly Edge[];
}

export function Screen({
  children,
  variant = 'gradient',
  edges = ALL_EDGES,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const getInset = (edge: Edge): number => (edges.includes(edge) ? insets[edge] : 0);
  return (
    <View className="flex-1 bg-background">
      {variant === 'gradient' && <Backdrop />}
      <View
        className="flex-1"
        style={{
          paddingTop: getInset('top'),
          paddingRight: getInset('right'),
          paddingBottom: getInset('bottom'),
          paddingLeft: getInset('left'),
        }}
      >
        {children}
      </View>
    </View>
  );
}

function Backdrop(): ReactNode {
  const { width, height } = useWindowDimensions();
  const [violet, blue, purple] = backgroundCircleColors;
  return (
    <View className="pointer-events-none absolute inset-0 overflow-hidden" aria-hidden>
      <LinearGradient
        colors={gradients.background}
        start={{ x: 0.3, y: 0 }}
        end={{ x: 0.7, y: 1 }}
        style={StyleSheet.absoluteFill}
      >
        <Svg width={width} height={height}>
          <Circle cx={30} cy={20} r={100} fill={violet} opacity={0.14} />
          <Circle cx={width} cy={190} r={56} fill={blue} opacity={0.12} />
          <Circle cx={width - 60} cy={height - 55} r={35} fill={purple} opacity={0.08} />
        </Svg>
      </LinearGradient>
    </View>
  );
}

/** Returns the padding that keeps a tab's last item `extra` points above the home bar. */
export function useBottomPadding(extra: number = sizes.gutter): number {
  return useSafeAreaInsets().bottom + extra;
}
