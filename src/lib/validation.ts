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

/** A required text whose trimmed length, in code points as on the server, is within the limits. */
export function createTextSchema(
  limits: { min?: number; max: number },
  lengthMessage: TranslationKey,
): StringSchema<string> {
  const { min = 1, max } = limits;
  return string()
    .trim()
    .required(toMessage('common.required'))
    .test('length', lengthMessage, (text) => {
      const codePointCount = [...text].length;
      return codePointCount === 0 || (codePointCount >= min && codePointCount <= max);
    });
}
