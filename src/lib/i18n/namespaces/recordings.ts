import { defineNamespace } from '../define-namespace';

export const recordings = defineNamespace({
  en: { errors: {} },
  uk: { errors: {} },
  ru: { errors: {} },
});
