import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';

import { ConfirmDialogHost } from '@/components/confirm-dialog';
import { SnackbarHost } from '@/components/snackbar';
import { queryClient } from '@/lib/api';
import { paperTheme } from '@/lib/theme/paper-theme';

/** The providers and overlay hosts that every screen relies on. */
export function UiProviders({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <QueryClientProvider client={queryClient}>
        <KeyboardProvider>
          <PaperProvider theme={paperTheme}>
            <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
            <SnackbarHost />
            <ConfirmDialogHost />
          </PaperProvider>
        </KeyboardProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
