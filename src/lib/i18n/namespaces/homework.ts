import { defineNamespace } from '../define-namespace';

export const homework = defineNamespace({
  en: { errors: {} },
  uk: { errors: {} },
  ru: { errors: {} },
});
