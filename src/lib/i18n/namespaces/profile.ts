import { defineNamespace } from '../define-namespace';

export const profile = defineNamespace({
  en: { errors: {} },
  uk: { errors: {} },
  ru: { errors: {} },
});
