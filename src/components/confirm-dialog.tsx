import type { ReactNode } from 'react';
import { Keyboard, Modal, Pressable, ScrollView, View } from 'react-native';
import { create } from 'zustand';

import { useTranslation } from '@/lib/i18n';

import { Button } from './button';
import { Text } from './text';

interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type ConfirmRequest = ConfirmOptions & { resolve: (isConfirmed: boolean) => void };

const useConfirmStore = create<{ request?: ConfirmRequest }>(() => ({}));

function settleRequest(isConfirmed: boolean): void {
  useConfirmStore.getState().request?.resolve(isConfirmed);
  useConfirmStore.setState({ request: undefined });
}

/** Closes the open dialog, if any, as cancelled. */
export function cancelConfirmation(): void {
  settleRequest(false);
}

/** Asks the user and resolves to whether they confirmed. A new request cancels an open one. */
export function confirmAction(options: ConfirmOptions): Promise<boolean> {
  cancelConfirmation();
  Keyboard.dismiss();
  return new Promise((resolve) => useConfirmStore.setState({ request: { ...options, resolve } }));
}

export function ConfirmDialogHost(): ReactNode {
  const t = useTranslation();
  const request = useConfirmStore((state) => state.request);
  if (!request) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={request.title}
      onRequestClose={cancelConfirmation}
    >
      <View className="flex-1 items-center justify-center p-6">
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={cancelConfirmation}
          className="absolute inset-0 bg-scrim"
        />
        <View
          role="alertdialog"
          aria-label={request.title}
          className="max-h-full w-full max-w-sm rounded-sheet border border-line bg-sheet"
        >
          <ScrollView contentContainerClassName="gap-2 p-5">
            <Text variant="title" role="heading">
              {request.title}
            </Text>
            {request.message ? <Text color="secondary">{request.message}</Text> : null}
            <Button
              label={request.confirmLabel}
              variant={request.isDestructive ? 'danger' : 'primary'}
              onPress={() => settleRequest(true)}
              className="mt-3"
            />
            <Button
              label={request.cancelLabel ?? t('common.cancel')}
              variant="secondary"
              onPress={cancelConfirmation}
            />
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}
