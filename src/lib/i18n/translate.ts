import { I18n, useMakePlural as createPluralizer } from 'i18n-js';
import { en, ru, uk } from 'make-plural';

import { getErrorCode } from '@/lib/api/api-error';

import { collectMessages, type Locale, LOCALES, type TranslationKey } from './catalog';
import { getLocale, useLocale } from './locale-store';

type TranslationValues = Record<string, string | number | undefined>;
export type Translate = (key: TranslationKey, values?: TranslationValues) => string;

const i18n = new I18n();
const pluralRules = { en, ru, uk };
for (const locale of LOCALES) {
  i18n.store({ [locale]: collectMessages(locale) });
  i18n.pluralization.register(locale, createPluralizer({ pluralizer: pluralRules[locale] }));
}

function createTranslator(locale: Locale): Translate {
  return (key, values) => i18n.t(key, { ...values, locale });
}

const translators: Record<Locale, Translate> = {
  en: createTranslator('en'),
  ru: createTranslator('ru'),
  uk: createTranslator('uk'),
};

/** Translates in the current language. Components use `useTranslation`, which re-renders them. */
export const translate: Translate = (key, values) => translators[getLocale()](key, values);

/** Returns a translator whose identity changes only when the language does. */
export function useTranslation(): Translate {
  return translators[useLocale()];
}

/** Translates an error code or a thrown value. An unknown code gets the generic message. */
export function translateError(error: unknown): string {
  const code = typeof error === 'string' ? error : getErrorCode(error);
  return i18n.t(`errors.${code}`, {
    locale: getLocale(),
    defaults: [{ scope: 'errors.internal' }],
  });
}
