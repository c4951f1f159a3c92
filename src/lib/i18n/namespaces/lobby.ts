import { defineNamespace } from '../define-namespace';

export const lobby = defineNamespace({
  en: { errors: {} },
  uk: { errors: {} },
  ru: { errors: {} },
});
