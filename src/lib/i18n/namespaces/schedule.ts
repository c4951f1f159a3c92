import { defineNamespace } from '../define-namespace';

export const schedule = defineNamespace({
  en: { errors: {} },
  uk: { errors: {} },
  ru: { errors: {} },
});
