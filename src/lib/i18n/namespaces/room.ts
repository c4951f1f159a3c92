import { defineNamespace } from '../define-namespace';

export const room = defineNamespace({
  en: { errors: {} },
  uk: { errors: {} },
  ru: { errors: {} },
});
