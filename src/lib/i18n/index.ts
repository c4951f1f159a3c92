export { type Locale, type TranslationKey } from './catalog';
export { getLocale, readChosenLocale, restoreLocale, setLocale, useLocale } from './locale-store';
export { type Translate, translate, translateError, useTranslation } from './translate';
