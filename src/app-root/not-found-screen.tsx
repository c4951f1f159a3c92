import type { ReactNode } from 'react';

import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { useTranslation } from '@/lib/i18n';
import { returnHome } from '@/lib/navigation';

export function NotFoundScreen(): ReactNode {
  const t = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        title={t('common.notFoundTitle')}
        action={{ label: t('common.goHome'), onPress: returnHome }}
      />
    </Screen>
  );
}
