import { defineNamespace } from '../define-namespace';

export const signIn = defineNamespace({
  en: { errors: {} },
  uk: { errors: {} },
  ru: { errors: {} },
});
