import { addDays } from '../agenda';
import {
  countWeeklyLessons,
  getInitialValues,
  lessonSchema,
  type LessonValues,
} from './lesson-values';

function buildValues(overrides: Partial<LessonValues>): LessonValues {
  return { ...getInitialValues(), title: 'Geometry', classId: 'class-1', ...overrides };
}

test('counts the title limit in code points', () => {
  expect(lessonSchema.isValidSync(buildValues({ title: '📐'.repeat(200) }))).toBe(true);
  expect(lessonSchema.isValidSync(buildValues({ title: '📐'.repeat(201) }))).toBe(false);
});

test('rejects a lesson that would already have ended', () => {
  const timing = { dateKey: '2020-01-13', time: '09:00', durationMinutes: 45 };

  expect(() => lessonSchema.validateSync(buildValues({ timing }))).toThrow('schedule.form.inPast');
});

test.each([-1, 367])('rejects a series that ends %i days after its first lesson', (dayCount) => {
  const repeatUntil = addDays(getInitialValues().timing.dateKey, dayCount);

  expect(() => lessonSchema.validateSync(buildValues({ repeatUntil }))).toThrow(
    'invalid_repeat_end',
  );
});

test('counts a lesson on the last day of a series', () => {
  expect(countWeeklyLessons('2030-03-25', '2030-04-08')).toBe(3);
});
