import type { ReactNode } from 'react';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { translateError } from '@/lib/i18n';
import { colors, radii, withOpacity } from '@/lib/theme';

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
  topOffset: number;
}

const useSnackbarStore = create<SnackbarState>(() => ({
  messageIndex: 0,
  isVisible: false,
  text: '',
  topOffset: 0,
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

/** Moves the snackbar `topOffset` points down, below a header that must stay visible. */
export function setSnackbarOffset(topOffset: number): void {
  useSnackbarStore.setState({ topOffset });
}

/** Shows the message at the top, where it covers neither the keyboard nor the call's controls. */
export function SnackbarHost(): ReactNode {
  const { messageIndex, isVisible, text, action, topOffset } = useSnackbarStore();
  const top = useSafeAreaInsets().top + topOffset;
  return (
    <Snackbar
      key={messageIndex}
      testID="snackbar"
      visible={isVisible}
      duration={DURATION_MS}
      onDismiss={hideSnackbar}
      action={action && { ...action, textColor: colors.accent }}
      wrapperStyle={{ top, bottom: undefined, paddingBottom: 0, pointerEvents: 'box-none' }}
      style={{
        backgroundColor: colors.popover,
        borderWidth: 1,
        borderColor: withOpacity(colors.accent, 0.4),
        borderRadius: radii.control,
        pointerEvents: action ? 'auto' : 'none',
      }}
    >
      <Text weight="medium">{text}</Text>
    </Snackbar>
  );
}
