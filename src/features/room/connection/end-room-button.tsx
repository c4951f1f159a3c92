import { type ReactElement, useState } from 'react';

import { Button } from '@/components/button';
import { confirmAction } from '@/components/confirm-dialog';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';

import { exitRoom, showRoomError, usePresenceStore, useRoomKind } from '../presence';

export function EndRoomButton(): ReactElement {
  const t = useTranslation();
  const kind = useRoomKind();
  const [isEnding, setIsEnding] = useState(false);

  async function endRoom(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`roomExit.endTitle.${kind}`),
      message: t('roomExit.endMessage'),
      confirmLabel: t(`roomExit.endConfirm.${kind}`),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const path = { id: usePresenceStore.getState().roomId };
    setIsEnding(true);
    try {
      await api.post(kind === 'lesson' ? '/lessons/{id}/end' : '/consultations/{id}/end', { path });
      if (usePresenceStore.getState().roomId === path.id) exitRoom('ended');
    } catch (error) {
      showRoomError(error);
      setIsEnding(false);
    }
  }

  return (
    <Button
      label={t(`roomExit.end.${kind}`)}
      variant="dangerSoft"
      isLoading={isEnding}
      onPress={endRoom}
    />
  );
}
