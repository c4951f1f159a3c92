import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/switch-row';
import { useTranslation } from '@/lib/i18n';
import { type IncomingVideo, useMediaSession, useMediaState } from '@/lib/media';

import { ShortcutChip, useIsHost, useRoomKind } from '../presence';

function useIncomingVideo(): IncomingVideo {
  return useMediaState((state) => state.settings.incomingVideo);
}

export function DataSaverRow(): ReactElement {
  const t = useTranslation();
  const media = useMediaSession();
  const kind = useRoomKind();
  const isHost = useIsHost();
  return (
    <SwitchRow
      icon="leaf-outline"
      label={t('room.dataSaver')}
      description={isHost ? undefined : t(`room.dataSaverEffect.${kind}`)}
      value={useIncomingVideo() === 'dataSaver'}
      onValueChange={(isOn) => media.setIncomingVideo(isOn ? 'dataSaver' : 'all')}
    />
  );
}

export function IncomingVideoRow(): ReactElement {
  const t = useTranslation();
  const media = useMediaSession();
  return (
    <SwitchRow
      icon="eye-off-outline"
      label={t('room.incomingVideoOff')}
      value={useIncomingVideo() === 'off'}
      onValueChange={(isOn) => media.setIncomingVideo(isOn ? 'off' : 'all')}
    />
  );
}

/** The setting outlives a call, so the room shows why it has no video and how to get it back. */
export function IncomingVideoShortcut(): ReactElement | null {
  const t = useTranslation();
  const media = useMediaSession();
  if (useIncomingVideo() !== 'off') return null;
  return (
    <ShortcutChip
      icon="eye"
      label={t('room.incomingVideoOn')}
      onPress={() => media.setIncomingVideo('all')}
    />
  );
}
