import type { ReactNode } from 'react';

import { setLocale, useLocale, useTranslation } from '@/lib/i18n';

import { SegmentedControl } from './segmented-control';

/** Each language is named in itself, so that it can be found from any other. */
export const LANGUAGE_OPTIONS = [
  { value: 'uk', label: 'Українська' },
  { value: 'ru', label: 'Русский' },
  { value: 'en', label: 'English' },
] as const;

/** Switches the interface language. */
export function LanguagePicker(): ReactNode {
  const t = useTranslation();
  return (
    <SegmentedControl
      options={LANGUAGE_OPTIONS}
      value={useLocale()}
      onChange={setLocale}
      accessibilityLabel={t('common.language')}
    />
  );
}
