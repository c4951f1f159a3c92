import { expect, test } from './harness';
import { chooseClass } from './support/class-picker';

test('a student signs in, lands on Schedule and signs out', async ({ school, openClient }) => {
  const { students, lesson } = await school.createClassroom({ studentCount: 1 });
  const { page } = await openClient(null);

  await page.getByLabel('School email').fill(students[0].email);
  await page.getByLabel('Password', { exact: true }).fill(students[0].password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText(lesson.title)).toBeVisible();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Welcome to Klasno')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(lesson.title);
});

test('a student sees the teacher create, edit and cancel a weekly lesson', async ({
  school,
  openClient,
}) => {
  const teacher = await school.createUser({ role: 'teacher' });
  const student = await school.createUser();
  const schoolClass = await school.createClass({ students: [student] });
  const [{ page }, { page: studentPage }] = await Promise.all([
    openClient(teacher),
    openClient(student),
  ]);
  await expect(studentPage.getByText('No lessons scheduled')).toBeVisible();

  await page.getByRole('button', { name: 'Create' }).click();
  await page.getByRole('button', { name: 'New lesson' }).click();
  await page.getByLabel('Title').fill('Fractions');
  await chooseClass(page, schoolClass.name);
  await page.getByRole('switch', { name: 'Repeat every week' }).click();
  await page.getByRole('button', { name: 'Create lesson' }).click();
  await expect(studentPage.getByText('Fractions')).toBeVisible();

  await page.getByRole('button', { name: 'Manage Fractions' }).click();
  await page.getByRole('button', { name: 'Edit or move' }).click();
  await page.getByRole('radio', { name: 'This and following' }).click();
  await page.getByLabel('Title').fill('Decimals');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(studentPage.getByText('Decimals')).toBeVisible();

  await page.getByRole('button', { name: 'Manage Decimals' }).click();
  await page.getByRole('button', { name: 'Cancel this and following' }).click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Cancel this and following' })
    .click();
  await expect(studentPage.getByText('Cancelled')).toBeVisible();
  const rows = await school.query(
    'SELECT title, status, count(*)::int FROM lessons WHERE teacher_id = $1 GROUP BY 1, 2',
    [teacher.id],
  );
  expect(rows).toEqual([{ title: 'Decimals', status: 'cancelled', count: 13 }]);
});

test('the saved schedule opens while the server is unreachable', async ({
  school,
  stack,
  openClient,
}) => {
  const { students, lesson } = await school.createClassroom({ studentCount: 1 });
  const client = await openClient(students[0]);
  await expect
    .poll(() => client.page.evaluate(() => localStorage.getItem('query-cache')))
    .toContain(lesson.title);

  await client.context.route(`${stack.apiUrl}/**`, (route) => route.abort());
  await client.relaunch();

  await expect(client.page.getByText(lesson.title)).toBeVisible();
});

test('choosing Ukrainian in Profile translates the other screens without a restart', async ({
  school,
  openClient,
}) => {
  const { students } = await school.createClassroom({ studentCount: 1 });
  const { page } = await openClient(students[0]);
  await expect(page.getByRole('button', { name: 'Join' })).toBeVisible();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('radio', { name: 'Українська' }).click();

  await expect(page.getByRole('button', { name: 'Вийти' })).toBeVisible();
  await page.getByRole('tab', { name: 'Записи' }).click();
  await expect(page.getByText('Записів поки немає')).toBeVisible();
  await page.getByRole('tab', { name: 'Розклад' }).click();
  await expect(page.getByRole('button', { name: 'Приєднатися' })).toBeVisible();
  await expect
    .poll(() => school.request(students[0], 'GET', '/me'))
    .toMatchObject({ locale: 'uk' });
});
