import { defineNamespace } from '../define-namespace';

export const board = defineNamespace({
  en: { errors: {} },
  uk: { errors: {} },
  ru: { errors: {} },
});
