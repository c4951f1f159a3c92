import { type ReactNode, useRef, useState } from 'react';
import { type GestureResponderEvent, View, type ViewProps } from 'react-native';

import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { formatDuration } from '@/lib/time';

import { SKIP_SEC } from './transport-controls';

const TABULAR_DIGITS = { fontVariant: ['tabular-nums' as const] };
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SeekBarProps {
  positionSec: number;
  durationSec: number;
  /** Called when the finger lifts. Without it, the bar only shows the position. */
  onSeek?: (positionSec: number) => void;
  /** Called with the position under the finger, and with undefined when the drag ends. */
  onScrub?: (positionSec: number | undefined) => void;
}

export function SeekBar({ positionSec, durationSec, onSeek, onScrub }: SeekBarProps): ReactNode {
  const t = useTranslation();
  const track = useRef({ pageX: 0, width: 1 });
  const [scrubSec, setScrubSec] = useState<number>();

  function clampPosition(requestedSec: number): number {
    return Math.min(Math.max(requestedSec, 0), durationSec);
  }

  function getTouchPosition({ nativeEvent }: GestureResponderEvent): number {
    const fraction = (nativeEvent.pageX - track.current.pageX) / track.current.width;
    return clampPosition(fraction * durationSec);
  }

  function updateScrub(nextScrubSec: number | undefined): void {
    setScrubSec(nextScrubSec);
    onScrub?.(nextScrubSec);
  }

  const seekProps: ViewProps | undefined = onSeek && {
    role: 'slider',
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => {
      const deltaSec = nativeEvent.actionName === 'increment' ? SKIP_SEC : -SKIP_SEC;
      onSeek(clampPosition(positionSec + deltaSec));
    },
    onStartShouldSetResponder: () => durationSec > 0,
    onResponderTerminationRequest: () => false,
    onResponderGrant: (event) => {
      // locationX is relative to the track only at the start: later the finger may leave it.
      track.current.pageX = event.nativeEvent.pageX - event.nativeEvent.locationX;
      updateScrub(getTouchPosition(event));
    },
    onResponderMove: (event) => updateScrub(getTouchPosition(event)),
    onResponderRelease: (event) => {
      onSeek(getTouchPosition(event));
      updateScrub(undefined);
    },
    onResponderTerminate: () => updateScrub(undefined),
  };

  const shownSec = clampPosition(scrubSec ?? positionSec);
  const percent = durationSec > 0 ? (100 * shownSec) / durationSec : 0;
  const position = formatDuration(shownSec);
  const duration = formatDuration(durationSec);
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="chip" weight="regular" color="secondary" style={TABULAR_DIGITS}>
        {position}
      </Text>
      <View
        accessible
        role="progressbar"
        aria-label={t('recordings.player.position')}
        aria-valuemin={0}
        aria-valuemax={Math.floor(durationSec)}
        aria-valuenow={Math.floor(shownSec)}
        aria-valuetext={t('recordings.player.positionValue', { position, duration })}
        className={`flex-1 justify-center ${onSeek ? 'h-11' : 'h-6'}`}
        onLayout={({ nativeEvent }) => (track.current.width = nativeEvent.layout.width)}
        {...seekProps}
      >
        <View className="pointer-events-none h-1 justify-center rounded-full bg-white/20">
          <View className="h-1 rounded-full bg-indicator" style={{ width: `${percent}%` }} />
          {onSeek && (
            <View
              className="absolute -ml-2 h-4 w-4 rounded-full bg-white"
              style={{
                left: `${percent}%`,
                transform: [{ scale: scrubSec === undefined ? 1 : 1.4 }],
              }}
            />
          )}
        </View>
      </View>
      <Text variant="chip" weight="regular" color="secondary" style={TABULAR_DIGITS}>
        {duration}
      </Text>
    </View>
  );
}
