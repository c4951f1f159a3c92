import { combineDateAndTime } from '@/lib/time';

import { getNewValues, homeworkSchema } from './form-values';

const values = { ...getNewValues({ classId: 'class-1' }), title: 'Right triangles' };
const pastDeadline = { dueDate: '2020-01-10', dueTime: '18:00' };

it('refuses a new deadline in the past', async () => {
  await expect(homeworkSchema.validate({ ...values, ...pastDeadline })).rejects.toThrow(
    'homework.form.deadlineInPast',
  );
});

it('accepts a saved deadline that has passed', () => {
  const context = { savedDueAt: combineDateAndTime(pastDeadline.dueDate, pastDeadline.dueTime) };

  expect(homeworkSchema.isValidSync({ ...values, ...pastDeadline }, { context })).toBe(true);
});

it('limits the title to 200 code points', () => {
  expect(homeworkSchema.isValidSync({ ...values, title: '😀'.repeat(200) })).toBe(true);
  expect(homeworkSchema.isValidSync({ ...values, title: '😀'.repeat(201) })).toBe(false);
});
