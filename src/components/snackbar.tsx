import type { ReactNode } from 'react';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { translateError } from '@/lib/i18n';
import { radii } from '@/lib/theme';

import { Text } from './text';

const DURATION_MS = 5000;

interface SnackbarAction {
  label: string;
  onPress: () => void;
}

interface SnackbarState {
  messageIndex: number;
  isVisible: boolean;
  text: string;
  action?: SnackbarAction;
}

const useSnackbarStore = create<SnackbarState>(() => ({
  messageIndex: 0,
  isVisible: false,
  text: '',
}));

export function showSnackbar(text: string, action?: SnackbarAction): void {
  useSnackbarStore.setState(({ messageIndex }) => ({
    messageIndex: messageIndex + 1,
    isVisible: true,
    text,
    action,
  }));
}

export function showError(error: unknown): void {
  showSnackbar(translateError(error));
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ isVisible: false });
}

/** Shows the message at the top, where it covers neither the keyboard nor the call's controls. */
export function SnackbarHost(): ReactNode {
  const { messageIndex, isVisible, text, action } = useSnackbarStore();
  const { top } = useSafeAreaInsets();
  return (
    <Snackbar
      key={messageIndex}
      testID="snackbar"
      visible={isVisible}
      duration={DURATION_MS}
      onDismiss={hideSnackbar}
      action={action}
      wrapperStyle={{ top, bottom: undefined, paddingBottom: 0, pointerEvents: 'box-none' }}
      style={{ borderRadius: radii.control, pointerEvents: action ? 'auto' : 'none' }}
    >
      <Text color="background" weight="medium">
        {text}
      </Text>
    </Snackbar>
  );
}
