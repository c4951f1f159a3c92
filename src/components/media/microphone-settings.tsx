import type { ReactNode } from 'react';

import { ListRow, RowGroup } from '@/components/list-row';
import { SwitchRow } from '@/components/switch-row';
import { useAdapters } from '@/lib/adapters';
import { useTranslation } from '@/lib/i18n';
import { useMediaSession, useMediaState } from '@/lib/media';

import { LevelMeter } from './level-meter';

/** The level meter and the noise suppression switch, followed by the rows in `children`. */
export function MicrophoneSettings({ children }: { children?: ReactNode }): ReactNode {
  const t = useTranslation();
  const session = useMediaSession();
  const noiseSuppression = useMediaState((state) => state.settings.noiseSuppression);
  return (
    <RowGroup>
      <MicrophoneRow />
      <SwitchRow
        icon="pulse-outline"
        label={t('media.noiseSuppression')}
        value={noiseSuppression}
        onValueChange={(isOn) => void session.setNoiseSuppression(isOn)}
      />
      {children}
    </RowGroup>
  );
}

function MicrophoneRow(): ReactNode {
  const t = useTranslation();
  const { openSystemSettings } = useAdapters().media;
  const isDenied = useMediaState((state) => state.permissions.microphone === 'denied');
  // The Lobby's meter has its own recorder; a muted call captures nothing to measure.
  const isMutedInCall = useMediaState((state) => state.phase === 'call' && !state.isMicOn);
  const label = t('media.microphone');

  if (isDenied) {
    return (
      <ListRow
        icon="mic-off-outline"
        label={label}
        value={t('media.microphoneDenied')}
        hasChevron
        onPress={() => void openSystemSettings()}
      />
    );
  }
  if (isMutedInCall) {
    return <ListRow icon="mic-off-outline" label={label} value={t('media.microphoneOff')} />;
  }
  return <ListRow icon="mic-outline" label={label} right={<LevelMeter />} />;
}
