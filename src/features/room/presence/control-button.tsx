import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { Text } from '@/components/text';
import type { ColorName } from '@/lib/theme';

type Tone = 'default' | 'off' | 'warning' | 'selected';

interface ControlButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  badgeCount?: number;
  /** Draws a padlock. The button stays pressable, so that it can say why it is locked. */
  isLocked?: boolean;
  testID?: string;
}

const STYLE_BY_TONE: Record<Tone, { background: string; iconColor: ColorName }> = {
  default: { background: 'bg-control', iconColor: 'white' },
  off: { background: 'bg-white', iconColor: 'background' },
  warning: { background: 'bg-warning', iconColor: 'background' },
  selected: { background: 'bg-primary', iconColor: 'white' },
};
const MAX_BADGE_COUNT = 99;
const BADGE_CLASS_NAME =
  'absolute -right-1.5 -top-1.5 h-[22px] min-w-[22px] items-center justify-center rounded-full border-2 border-control-bar';

/** A round button of the control bar. */
export function ControlButton({
  icon,
  label,
  onPress,
  tone = 'default',
  badgeCount = 0,
  isLocked = false,
  testID,
}: ControlButtonProps): ReactElement {
  const { background, iconColor } = STYLE_BY_TONE[tone];
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      testID={testID}
      className={`h-12 w-12 shrink items-center justify-center rounded-full active:opacity-70 ${background}`}
    >
      <Icon name={icon} size={22} color={iconColor} />
      {isLocked && (
        <View className={`${BADGE_CLASS_NAME} bg-warning`}>
          <Icon name="lock-closed" size={11} color="background" />
        </View>
      )}
      {badgeCount > 0 && (
        <View className={`${BADGE_CLASS_NAME} bg-primary px-1`}>
          <Text variant="chip" color="white" weight="bold" allowFontScaling={false}>
            {Math.min(badgeCount, MAX_BADGE_COUNT)}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
