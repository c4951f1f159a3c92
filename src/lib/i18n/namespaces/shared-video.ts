import { defineNamespace } from '../define-namespace';

export const sharedVideo = defineNamespace({
  en: { errors: {} },
  uk: { errors: {} },
  ru: { errors: {} },
});
