import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { Text } from '@/components/text';

import { closePanel } from './layout-store';
import { useIsNarrow } from './use-is-narrow';

interface ToolButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: 'default' | 'danger';
  isActive?: boolean;
  isDisabled?: boolean;
  testID?: string;
}

/** A tile of the tools sheet. A press closes the sheet, then calls `onPress`. */
export function ToolButton({
  icon,
  label,
  onPress,
  tone = 'default',
  isActive = false,
  isDisabled = false,
  testID,
}: ToolButtonProps): ReactElement {
  const basisClass = useIsNarrow() ? 'basis-[45%]' : 'basis-[30%]';

  function handlePress(): void {
    closePanel('tools');
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      testID={testID}
      className={`min-h-[76px] grow ${basisClass} items-center gap-1.5 rounded-card border px-1 pb-2.5 pt-3.5 active:opacity-70 ${
        isActive ? 'border-indicator bg-primary/20' : 'border-line bg-card'
      } ${isDisabled ? 'opacity-50' : ''}`}
    >
      <Icon name={icon} size={24} color={tone === 'danger' ? 'error' : 'accent'} />
      <Text variant="secondary" color="white" weight="semibold" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
