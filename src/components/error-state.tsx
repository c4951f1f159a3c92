import type { ReactNode } from 'react';

import { getErrorCode } from '@/lib/api';
import { translateError, useTranslation } from '@/lib/i18n';

import { EmptyState } from './empty-state';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const t = useTranslation();
  const isOffline = getErrorCode(error) === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      iconColor={isOffline ? 'warning' : 'error'}
      title={t(isOffline ? 'common.offlineTitle' : 'common.errorTitle')}
      message={translateError(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
