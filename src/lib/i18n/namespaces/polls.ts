import { defineNamespace } from '../define-namespace';

export const polls = defineNamespace({
  en: { errors: {} },
  uk: { errors: {} },
  ru: { errors: {} },
});
