import type { ReactNode } from 'react';

import { Banner } from '@/components/banner';
import { useTranslation } from '@/lib/i18n';
import { useMediaState } from '@/lib/media';

/** Says why a device turned itself off, until the user turns one on again. */
export function IssueBanner(): ReactNode {
  const t = useTranslation();
  const issue = useMediaState((state) => state.issue);
  return issue && <Banner icon="alert-circle-outline" message={t(`media.issues.${issue.code}`)} />;
}
