import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ROW_CLASS, RowLabel, type RowLabelProps } from './list-row';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** A setting whose whole row is the switch, which gives a thumb a larger target. */
export function SwitchRow({ value, onValueChange, ...props }: SwitchRowProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  const trackClass = value ? 'bg-primary' : 'bg-white/20';
  const opacityClass = props.disabled ? 'opacity-50' : 'opacity-100';
  return (
    <Pressable
      role="switch"
      aria-label={props.label}
      accessibilityHint={props.description}
      aria-checked={value}
      disabled={props.disabled}
      onPress={() => onValueChange(!value)}
      className={`${ROW_CLASS} active:bg-card`}
    >
      <RowLabel {...props} />
      <View
        className={`h-[30px] w-[50px] flex-row rounded-full p-[3px] ${trackClass} ${opacityClass}`}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 rounded-full bg-white" />
        </Animated.View>
      </View>
    </Pressable>
  );
}
