import { randomUUID } from 'node:crypto';

import { expect, type School, test } from '../harness';
import { createConsultation } from '../support/consultation';

const DAY_MINUTES = 24 * 60;

async function createSchoolWeek(school: School, status: 'scheduled' | 'live') {
  const classroom = await school.createClassroom({
    studentCount: 3,
    status,
    title: 'Геометрія: трикутники',
    startsInMinutes: status === 'live' ? -5 : 4,
  });
  const { teacher, classId } = classroom;
  for (const options of [
    { title: 'Англійська: розмовний клуб', startsInMinutes: 90 },
    { title: 'Українська література', startsInMinutes: -60, status: 'ended' as const },
    { title: 'Географія', startsInMinutes: -120 },
    { title: 'Біологія: клітина', startsInMinutes: DAY_MINUTES, status: 'cancelled' as const },
    { title: 'Історія України', startsInMinutes: DAY_MINUTES + 90 },
  ]) {
    await school.createLesson({ teacher, classId, ...options });
  }
  return classroom;
}

test('student schedule', async ({ school, openClient, connectSocket }) => {
  const { teacher, students, lesson } = await createSchoolWeek(school, 'live');
  await (await connectSocket(teacher)).joinRoom(lesson.id);
  const client = await openClient(students[0]);
  await expect(client.page.getByText(lesson.title)).toBeVisible();
  await client.capture('student');

  await client.page.getByRole('button', { name: 'Choose a date' }).click();
  await client.capture('calendar');
  await client.page.getByRole('button', { name: 'Close' }).click();

  await client.context.setOffline(true);
  await expect(client.page.getByText('This is your saved schedule')).toBeVisible();
  await client.capture('offline');

  await client.page.route('**/lessons?*', (route) => route.abort());
  await client.context.setOffline(false);
  await expect(client.page.getByText('Could not refresh')).toBeVisible();
  await client.capture('stale');
});

test('empty, loading and failed schedule', async ({ school, openClient }) => {
  const client = await openClient(await school.createUser());
  await expect(client.page.getByText('No lessons scheduled')).toBeVisible();
  await client.capture('empty');

  await client.page.route('**/lessons?*', (route) => route.abort());
  await client.page.getByRole('button', { name: 'Next week' }).click();
  await expect(client.page.getByText('Could not load this')).toBeVisible();
  await client.capture('error');

  await client.page.route('**/lessons?*', () => undefined);
  await client.page.getByRole('button', { name: 'Next week' }).click();
  await client.capture('loading');
});

test('teacher schedule', async ({ school, openClient, connectSocket }) => {
  const { teacher, students, lesson } = await createSchoolWeek(school, 'scheduled');
  const consultation = await createConsultation(school, teacher, 60);
  await (await connectSocket(students[0])).send('lobby:enter', { roomId: lesson.id });
  const client = await openClient(teacher);
  const { page } = client;
  await expect(page.getByText(lesson.title)).toBeVisible();
  await client.capture('teacher');

  await page.getByText(consultation.guestEmail).click();
  await client.capture('manage-consultation');
  await page.getByRole('button', { name: 'Close' }).click();
  await client.captureOverlay('cancel-consultation', {
    prepare: () => page.getByText(consultation.guestEmail).first().click(),
    trigger: page.getByRole('button', { name: 'Cancel consultation' }),
  });

  await client.captureOverlay('resend-invitation', {
    prepare: () => page.getByText(consultation.guestEmail).first().click(),
    trigger: page.getByRole('button', { name: 'Send a new link' }),
  });

  await page.getByRole('button', { name: 'Create' }).click();
  await client.capture('create');
  await page.getByRole('button', { name: 'New lesson' }).click();
  await page.getByRole('switch', { name: 'Repeat every week' }).click();
  await page.getByRole('button', { name: 'Create lesson' }).click();
  await client.capture('lesson-form');
  await page.getByRole('button', { name: 'Class:' }).click();
  await client.capture('class-picker');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Date:' }).click();
  await client.capture('date-picker');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Start:' }).click();
  await client.capture('time-picker');
});

test('weekly lesson', async ({ school, openClient }) => {
  const { teacher, classId } = await school.createClassroom({ studentCount: 3, status: 'live' });
  const startsAtMs = Date.now() + 90 * 60_000;
  await school.request(teacher, 'POST', '/lessons', {
    id: randomUUID(),
    title: 'Алгебра: дроби',
    classId,
    startsAt: new Date(startsAtMs),
    endsAt: new Date(startsAtMs + 45 * 60_000),
    recordingEnabled: true,
    repeatUntil: new Date(startsAtMs + 30 * DAY_MINUTES * 60_000).toISOString().slice(0, 10),
  });
  const client = await openClient(teacher);
  const { page } = client;
  await expect(page.getByText('Алгебра: дроби')).toBeVisible();
  await client.capture('teacher-live');
  await client.captureOverlay('end-lesson', {
    trigger: page.getByRole('button', { name: 'End lesson' }),
  });

  await client.captureOverlay('cancel-following', {
    prepare: () => page.getByText('Алгебра: дроби').first().click(),
    trigger: page.getByRole('button', { name: 'Cancel this and following' }),
  });

  await page.getByText('Алгебра: дроби').first().click();
  await client.capture('manage-lesson');
  await page.getByRole('button', { name: 'Edit or move' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Алгебра: відсотки');
  await client.capture('edit-lesson');
  await client.captureOverlay('discard-changes', {
    trigger: page.getByRole('button', { name: 'Back', exact: true }),
  });
  await page.getByRole('button', { name: 'Duration:' }).click();
  await client.capture('duration-picker');
});

test('mentor schedule', async ({ school, openClient }) => {
  const mentor = await school.createUser({ role: 'mentor' });
  const client = await openClient(mentor);
  await expect(client.page.getByText('No consultations scheduled')).toBeVisible();
  await client.capture('mentor-empty');

  const { guestEmail } = await createConsultation(school, mentor, 10);
  await expect(client.page.getByText(guestEmail)).toBeVisible();
  await client.capture('mentor');
});

test('class picker without classes', async ({ school, openClient }) => {
  const client = await openClient(await school.createUser({ role: 'teacher' }), {
    path: '/lessons/new',
    beforeLoad: (context) =>
      context.route('**/classes*', (route) =>
        route.fulfill({ json: { classes: [], hasMore: false } }),
      ),
  });
  await client.page.getByRole('button', { name: 'Class:' }).click();
  await expect(client.page.getByText('The school has no classes yet')).toBeVisible();
  await client.capture('class-picker-empty');
});

test('class picker in a large school', async ({ school, openClient }) => {
  const classIds: string[] = [];
  for (let grade = 1; grade <= 11; grade++) {
    for (const letter of 'АБВГД') {
      classIds.push((await school.createClass({ name: `${grade}-${letter}`, students: [] })).id);
    }
  }
  const teacher = await school.createUser({ role: 'teacher' });
  const client = await openClient(teacher, { path: '/lessons/new' });
  const { page } = client;
  const searchField = page.getByRole('textbox', { name: 'Find a class' });
  await page.getByRole('button', { name: 'Class:' }).click();
  await expect(searchField).toBeVisible();
  await client.capture('class-search');

  await searchField.fill('11');
  await expect(page.getByRole('radio', { name: '2-А' })).toBeHidden();
  await client.capture('class-search-results');

  await searchField.fill('12-Я');
  await expect(page.getByText('No class has this name')).toBeVisible();
  await client.capture('class-search-no-match');

  // Later tests share this database and show the picker without its search.
  await school.query('DELETE FROM classes WHERE id = ANY($1)', [classIds]);
});
