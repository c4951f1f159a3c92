import { defineNamespace } from '../define-namespace';

export const mentorChat = defineNamespace({
  en: { errors: {} },
  uk: { errors: {} },
  ru: { errors: {} },
});
