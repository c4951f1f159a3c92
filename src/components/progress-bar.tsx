import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel?: string;
}

export function ProgressBar({ progress, accessibilityLabel }: ProgressBarProps): ReactNode {
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={accessibilityLabel ?? `${percent}%`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1 overflow-hidden rounded-full bg-white/15"
    >
      <View className="h-1 rounded-full bg-indicator" style={{ width: `${percent}%` }} />
    </View>
  );
}
