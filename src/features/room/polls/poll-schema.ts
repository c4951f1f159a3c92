import { array, object, type InferType } from 'yup';

import { createTextSchema } from '@/lib/validation';

export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 6;

const MAX_QUESTION_LENGTH = 200;
const MAX_OPTION_LENGTH = 100;

function collapseWhiteSpace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

const optionSchema = object({
  text: createTextSchema(
    { max: MAX_OPTION_LENGTH },
    'polls.form.optionTooLong',
    'polls.form.optionRequired',
  ).transform(collapseWhiteSpace),
});

export const pollSchema = object({
  question: createTextSchema(
    { max: MAX_QUESTION_LENGTH },
    'polls.form.questionTooLong',
    'polls.form.questionRequired',
  ).transform(collapseWhiteSpace),
  options: array(optionSchema)
    .required()
    .test('unique', (options, context) => {
      const texts = options.map(({ text }) => text);
      const index = texts.findIndex((text, textIndex) => text && texts.indexOf(text) < textIndex);
      const path = `options[${index}].text`;
      return index < 0 || context.createError({ path, message: 'polls.form.optionDuplicate' });
    }),
});

export type PollFormValues = InferType<typeof pollSchema>;

export const EMPTY_POLL_FORM: PollFormValues = {
  question: '',
  options: [{ text: '' }, { text: '' }],
};
