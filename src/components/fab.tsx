import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { sizes } from '@/lib/theme';

import { Icon, type IconName } from './icon';
import { useBottomPadding } from './screen';
import { Text } from './text';

/** The bottom padding that lets a list's last item scroll clear of a Fab. */
export const FAB_CLEARANCE = sizes.control + 2 * sizes.gutter;

interface FabProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

export function Fab({ label, icon, onPress }: FabProps): ReactNode {
  const bottom = useBottomPadding();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="absolute right-4 min-h-control flex-row items-center gap-2 rounded-full bg-primary pl-4 pr-5 shadow-lg shadow-black active:opacity-80"
      style={{ bottom }}
    >
      <Icon name={icon} size={22} />
      <Text variant="heading">{label}</Text>
    </Pressable>
  );
}
