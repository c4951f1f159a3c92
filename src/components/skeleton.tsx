import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTranslation } from '@/lib/i18n';

import { Card } from './card';

/** A block in the shape of content that is loading; `className` gives its size. */
export function Skeleton({ className = '' }: { className?: string }): ReactNode {
  return <View className={`rounded-chip bg-control ${className}`} />;
}

interface SkeletonGroupProps {
  className?: string;
  children: ReactNode;
}

/** Pulses its skeletons, and presents them to a screen reader as one loading indicator. */
export function SkeletonGroup({ className = '', children }: SkeletonGroupProps): ReactNode {
  const t = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View style={pulseStyle}>
      <View accessible role="progressbar" aria-label={t('common.loading')} className={className}>
        {children}
      </View>
    </Animated.View>
  );
}

interface SkeletonListProps {
  rowCount?: number;
  /** Skeletons shown above the rows. */
  children?: ReactNode;
}

export function SkeletonList({ rowCount = 4, children }: SkeletonListProps): ReactNode {
  return (
    <SkeletonGroup className="gap-2.5 pt-3">
      {children}
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={{ opacity: 1 - index / (rowCount + 1) }}>
          <Card className="gap-2.5 p-4">
            <Skeleton className="h-4 w-3/5" />
            <Skeleton className="h-3 w-1/3" />
          </Card>
        </View>
      ))}
    </SkeletonGroup>
  );
}
