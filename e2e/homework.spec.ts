import { readFile } from 'node:fs/promises';

import { expect, test } from './harness';
import type { Schema } from './harness/schema';
import { chooseClass } from './support/class-picker';
import {
  assignHomework,
  buildFile,
  limitUploadRate,
  pickFiles,
  submitAnswer,
} from './support/homework';

test('refuses a sixth file, and submits one file', async ({ school, openClient }) => {
  const classroom = await school.createClassroom({ studentCount: 1 });
  const [student] = classroom.students;
  const homework = await assignHomework(school, classroom);
  const { page } = await openClient(student, { path: '/homework' });
  await page.getByRole('button', { name: /Right triangles/ }).click();

  await pickFiles(
    page,
    [1, 2, 3, 4, 5, 6].map((number) => buildFile(`Page ${number}.pdf`)),
  );
  await expect(
    page.getByText('“Page 6.pdf” was not added: you can attach up to 5 files.'),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /^Open Page/ })).toHaveCount(5);

  for (const number of [2, 3, 4, 5]) {
    await page.getByRole('button', { name: `Remove Page ${number}.pdf` }).click();
  }
  await page.getByRole('button', { name: 'Submit', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Edit answer' })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('button', { name: /Right triangles.*Submitted/ })).toBeVisible();
  const stored = await school.request<Schema<'Homework'>>(
    student,
    'GET',
    `/homework/${homework.id}`,
  );
  expect(stored.submission).toMatchObject({ status: 'submitted', files: [{ name: 'Page 1.pdf' }] });
});

test('a student downloads the attachment of new homework under its Cyrillic name', async ({
  school,
  openClient,
}) => {
  const teacher = await school.createUser({ role: 'teacher' });
  const student = await school.createUser();
  const { name: className } = await school.createClass({ students: [student] });
  const expected = buildFile("Їжак і м'яч.pdf");
  const [{ page: teacherPage }, { page: studentPage }] = await Promise.all([
    openClient(teacher, { path: '/homework' }),
    openClient(student, { path: '/homework' }),
  ]);
  await expect(studentPage.getByText('No homework yet')).toBeVisible();

  await teacherPage.getByRole('button', { name: 'Assign', exact: true }).click();
  await teacherPage.getByRole('textbox', { name: 'Title' }).fill('Reading');
  await chooseClass(teacherPage, className);
  await pickFiles(teacherPage, [expected]);
  await expect(teacherPage.getByRole('button', { name: `Open ${expected.name}` })).toBeVisible();
  await teacherPage.getByRole('button', { name: 'Assign to the class' }).click();

  await studentPage.getByRole('button', { name: /Reading/ }).click();
  const pendingDownload = studentPage.waitForEvent('download');
  await studentPage.getByRole('button', { name: `Open ${expected.name}` }).click();
  const actual = await pendingDownload;
  expect(actual.suggestedFilename()).toBe(expected.name);
  expect(await readFile(await actual.path())).toEqual(expected.buffer);
});

test('a teacher grades the version resubmitted during the review, and the student sees it', async ({
  school,
  openClient,
}) => {
  const classroom = await school.createClassroom({ studentCount: 1 });
  const [student] = classroom.students;
  const homework = await assignHomework(school, classroom);
  await submitAnswer(school, student, homework, 'The angle is 80°');
  const path = `/homework/${homework.id}`;
  const [{ page: teacherPage }, { page: studentPage }] = await Promise.all([
    openClient(classroom.teacher, { path }),
    openClient(student, { path }),
  ]);
  await teacherPage.getByRole('button', { name: student.displayName }).click();
  await teacherPage.getByRole('textbox', { name: 'Grade' }).fill('11');

  await studentPage.getByRole('button', { name: 'Edit answer' }).click();
  await studentPage.getByRole('textbox', { name: 'Your answer' }).fill('The angle is 90°');
  await studentPage.getByRole('button', { name: 'Resubmit' }).click();
  await teacherPage.getByRole('button', { name: 'Show the new version' }).click();
  await expect(teacherPage.getByText('The angle is 90°')).toBeVisible();
  await teacherPage.getByRole('textbox', { name: 'Comment' }).fill('Good correction.');
  await teacherPage.getByRole('button', { name: 'Save grade' }).click();

  await expect(studentPage.getByRole('img', { name: 'Grade: 11' })).toBeVisible();
  await expect(studentPage.getByText('Good correction.')).toBeVisible();
});

test('saving a grade opens the next unreviewed answer', async ({ school, openClient }) => {
  const classroom = await school.createClassroom({ studentCount: 2 });
  const homework = await assignHomework(school, classroom);
  const first = await submitAnswer(school, classroom.students[0], homework, 'First answer');
  await submitAnswer(school, classroom.students[1], homework, 'Second answer');
  const { page } = await openClient(classroom.teacher, { path: `/submissions/${first.id}` });

  await page.getByRole('textbox', { name: 'Grade' }).fill('10');
  await page.getByRole('button', { name: 'Save and open the next' }).click();

  await expect(page.getByText('Second answer')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Grade' })).toBeEmpty();
  await expect(page.getByRole('button', { name: 'Save grade' })).toBeVisible();
});

test('the author renames homework and then deletes it', async ({ school, openClient }) => {
  const classroom = await school.createClassroom({ studentCount: 1 });
  await assignHomework(school, classroom, { dueInHours: -5 });
  const { page } = await openClient(classroom.teacher, { path: '/homework' });
  await page.getByRole('button', { name: 'Right triangles' }).click();

  await page.getByRole('button', { name: 'Edit homework' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Acute triangles');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Acute triangles' })).toBeVisible();
  await page.getByRole('button', { name: 'Delete homework' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('No homework yet')).toBeVisible();
});

test('lists an upload that a force-close interrupted', async ({ school, openClient }) => {
  const classroom = await school.createClassroom({ studentCount: 1 });
  const homework = await assignHomework(school, classroom);
  const path = `/homework/${homework.id}`;
  const client = await openClient(classroom.students[0], { path });
  await client.page.route('**/files', (route) => route.abort());
  await pickFiles(client.page, [buildFile('Scan.pdf')]);
  await expect(client.page.getByText('Not uploaded')).toBeVisible();

  // A browser does not keep the picked file, so the upload cannot resume.
  await client.relaunch(path);

  await expect(client.page.getByText('Remove the file and add it again.')).toBeVisible();
  await expect(client.page.getByRole('button', { name: 'Remove Scan.pdf' })).toBeVisible();
});

test('completes a slow upload that outlasts the request timeout', async ({
  school,
  openClient,
}) => {
  // Longer than the app's request timeout (15 s) and the server's read deadline (20 s).
  const durationSec = 22;
  const bytesPerSecond = 50_000;
  const classroom = await school.createClassroom({ studentCount: 1 });
  const homework = await assignHomework(school, classroom);
  const { page } = await openClient(classroom.students[0], { path: `/homework/${homework.id}` });
  await limitUploadRate(page, bytesPerSecond);
  const startedAtMs = Date.now();

  await pickFiles(page, [buildFile('Scan.pdf', durationSec * bytesPerSecond)]);

  await expect(page.getByRole('progressbar', { name: 'Scan.pdf' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open Scan.pdf' })).toBeVisible({
    timeout: 120_000,
  });
  expect(Date.now() - startedAtMs).toBeGreaterThan(20_000);
});
