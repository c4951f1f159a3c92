import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { useTranslation } from '@/lib/i18n';

/** Replaces a screen whose render threw, which would otherwise close the app. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const t = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        iconColor="error"
        title={t('common.crashTitle')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </Screen>
  );
}
