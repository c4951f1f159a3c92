import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { showSnackbar } from '@/components/snackbar';
import { playHaptic } from '@/lib/haptics';
import { translate, useTranslation } from '@/lib/i18n';

import { runRoomCommand, ToolButton, useIsNarrow } from '../presence';

async function muteAll(): Promise<void> {
  playHaptic();
  if (await runRoomCommand('moderation:mute-all', {})) {
    showSnackbar(translate('moderation.mutedAll'));
  }
}

export function MuteAllTool(): ReactElement {
  const t = useTranslation();
  return <ToolButton icon="mic-off" label={t('moderation.muteAll')} onPress={muteAll} />;
}

export function MuteAllButton(): ReactElement {
  const t = useTranslation();
  if (useIsNarrow()) {
    return (
      <IconButton
        icon="mic-off"
        variant="filled"
        accessibilityLabel={t('moderation.muteAll')}
        onPress={muteAll}
      />
    );
  }
  return (
    <Button
      icon="mic-off-outline"
      label={t('moderation.muteAllShort')}
      accessibilityLabel={t('moderation.muteAll')}
      variant="secondary"
      size="small"
      onPress={muteAll}
    />
  );
}
