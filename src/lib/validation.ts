import { string, type StringSchema } from 'yup';

import type { TranslationKey } from '@/lib/i18n';

/** Checks at compile time that a validation message is a translation key. */
export function toMessage(key: TranslationKey): string {
  return key;
}

export const emailSchema = string()
  .trim()
  .required(toMessage('common.required'))
  .matches(/^[^\s@]+@[^\s@]+$/, {
    message: toMessage('common.invalidEmail'),
    excludeEmptyString: true,
  });

/** The length of a text as the server counts it. */
export function countCodePoints(text: string): number {
  return [...text.trim()].length;
}

/** A required text whose length is within the limits. */
export function createTextSchema(
  limits: { min?: number; max: number },
  lengthMessage: TranslationKey,
  requiredMessage: TranslationKey = 'common.required',
): StringSchema<string> {
  const { min = 1, max } = limits;
  return string()
    .trim()
    .required(requiredMessage)
    .test('length', lengthMessage, (text) => {
      const codePointCount = countCodePoints(text);
      return codePointCount === 0 || (codePointCount >= min && codePointCount <= max);
    });
}
