import { string } from 'yup';

import { countCodePoints, toMessage } from '@/lib/validation';

/** The server's limits. Lengths count code points after trimming. */
export const MAX_FILE_COUNT = 5;
export const MAX_FILE_SIZE_BYTES = 20 * 1024 * 1024;
export const MAX_TITLE_LENGTH = 200;
export const MAX_GRADE_LENGTH = 20;
const MAX_TEXT_LENGTH = 20_000;

export function isTextTooLong(text: string): boolean {
  return countCodePoints(text) > MAX_TEXT_LENGTH;
}

/** An optional homework text or comment. */
export const longTextSchema = string()
  .defined()
  .test('length', toMessage('homework.textTooLong'), (text) => !isTextTooLong(text));
