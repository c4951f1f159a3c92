import type { ReactElement } from 'react';

import { ListRow } from '@/components/list-row';
import { DeviceSettings } from '@/components/media/device-settings';
import { Sheet } from '@/components/sheet';
import { useTranslation } from '@/lib/i18n';

import { closePanel, openPanel, useIsPanelOpen } from '../presence';

export function DevicesRow(): ReactElement {
  const t = useTranslation();
  return (
    <ListRow
      icon="options-outline"
      label={t('room.devices')}
      hasChevron
      onPress={() => openPanel('devices')}
    />
  );
}

export function DevicesSheet(): ReactElement {
  const t = useTranslation();
  const isOpen = useIsPanelOpen('devices');
  return (
    <Sheet isOpen={isOpen} onClose={() => closePanel('devices')} title={t('room.devices')}>
      <DeviceSettings />
    </Sheet>
  );
}
