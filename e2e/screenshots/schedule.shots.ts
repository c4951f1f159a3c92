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
  await page.getByRole('button', { name: 'Cancel consultation' }).click();
  await client.capture('confirm');
  await page.getByRole('button', { name: 'Keep it' }).click();

  await page.getByRole('button', { name: 'Create' }).click();
  await client.capture('create');
  await page.getByRole('button', { name: 'New lesson' }).click();
  await page.getByRole('switch', { name: 'Repeat every week' }).click();
  await page.getByRole('button', { name: 'Create lesson' }).click();
  await client.capture('lesson-form');
  await page.getByRole('button', { name: 'Start:' }).click();
  await client.capture('time-picker');
});

test('profile', async ({ school, openClient }) => {
  const client = await openClient(await school.createUser(), { path: '/profile' });
  await client.capture('profile');
});

test('sign-in', async ({ openClient }) => {
  const client = await openClient(null);
  const { page } = client;
  await page.getByLabel('School email').fill('sofia@school.example');
  await page.getByLabel('Password', { exact: true }).fill('password');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('Wrong email or password')).toBeVisible();
  await client.capture('sign-in');

  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await client.capture('forgot-password');
  await page.getByRole('button', { name: 'Send link' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await client.capture('forgot-password-sent');
});
