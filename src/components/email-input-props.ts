/** The props of a text field that takes an email address. */
export const EMAIL_INPUT_PROPS = {
  icon: 'mail-outline',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  maxLength: 320,
} as const;
