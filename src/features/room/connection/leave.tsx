import { type ReactElement, useEffect } from 'react';
import { BackHandler, Pressable, View } from 'react-native';

import { Button } from '@/components/button';
import { confirmAction } from '@/components/confirm-dialog';
import { Icon } from '@/components/icon';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { translate, useTranslation } from '@/lib/i18n';

import {
  closePanel,
  openPanel,
  selectIsHost,
  setFullScreen,
  useIsPanelOpen,
  useLayoutStore,
  usePresenceStore,
  useRoomKind,
} from '../presence';
import { EndRoomButton } from './end-room-button';

interface LeaveProps {
  onExit: () => void;
}

/** The host chooses between leaving and ending in a sheet; anyone else confirms in a dialog. */
async function requestLeave(onExit: () => void): Promise<void> {
  const presence = usePresenceStore.getState();
  if (selectIsHost(presence)) return openPanel('leave');
  const isConfirmed = await confirmAction({
    title: translate(`roomExit.leaveTitle.${presence.kind}`),
    message: translate('roomExit.leaveMessage'),
    confirmLabel: translate(`roomExit.leaveConfirm.${presence.kind}`),
    cancelLabel: translate('roomExit.stay'),
    isDestructive: true,
  });
  if (isConfirmed) onExit();
}

/** Android's back button closes the panel, then leaves full screen, then asks before leaving. */
export function useBackButton(onExit: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      const { panel, isFullScreen } = useLayoutStore.getState();
      if (panel) closePanel(panel);
      else if (isFullScreen) setFullScreen(false);
      else void requestLeave(onExit);
      return true;
    });
    return () => subscription.remove();
  }, [onExit]);
}

export function LeaveButton({ onExit }: LeaveProps): ReactElement {
  const t = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('roomExit.leave')}
      onPress={() => requestLeave(onExit)}
      testID="leave-button"
      className="h-touch w-touch items-center justify-center rounded-full bg-live active:opacity-70"
    >
      <View style={{ transform: [{ rotate: '135deg' }] }}>
        <Icon name="call" size={22} />
      </View>
    </Pressable>
  );
}

export function LeaveSheet({ onExit }: LeaveProps): ReactElement {
  const t = useTranslation();
  const kind = useRoomKind();
  const isOpen = useIsPanelOpen('leave');
  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => closePanel('leave')}
      title={t(`roomExit.leaveTitle.${kind}`)}
    >
      <Text color="secondary">{t(`roomExit.hostLeaveMessage.${kind}`)}</Text>
      <Button label={t(`roomExit.leaveConfirm.${kind}`)} variant="secondary" onPress={onExit} />
      <EndRoomButton />
    </Sheet>
  );
}
