import { defineNamespace } from '../define-namespace';

export const consultation = defineNamespace({
  en: { errors: {} },
  uk: { errors: {} },
  ru: { errors: {} },
});
