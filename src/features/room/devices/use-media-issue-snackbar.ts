import { useEffect } from 'react';

import { showSnackbar } from '@/components/snackbar';
import { useAdapters } from '@/lib/adapters';
import { translate } from '@/lib/i18n';
import { useMediaSession } from '@/lib/media';

/** Explains why a device was turned off, for each issue that occurs while the caller is mounted. */
export function useMediaIssueSnackbar(): void {
  const { store } = useMediaSession();
  const { openSystemSettings } = useAdapters().media;
  useEffect(
    () =>
      store.subscribe(({ issue }, previous) => {
        if (!issue || issue === previous.issue) return;
        const settingsAction = {
          label: translate('room.openSettings'),
          onPress: () => void openSystemSettings(),
        };
        const isDenied = issue.code === 'camera_denied' || issue.code === 'microphone_denied';
        showSnackbar(
          translate(`media.issues.${issue.code}`),
          isDenied ? settingsAction : undefined,
        );
      }),
    [store, openSystemSettings],
  );
}
