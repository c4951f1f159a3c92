import type { ReactNode } from 'react';

import { useTranslation } from '@/lib/i18n';
import { useIsOnline } from '@/lib/network';

import { Banner } from './banner';

interface OfflineBannerProps {
  message?: string;
  className?: string;
}

/** Renders only while the device has no network. */
export function OfflineBanner({ message, className }: OfflineBannerProps): ReactNode {
  const t = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      message={message ?? t('common.offline')}
      className={className}
    />
  );
}
