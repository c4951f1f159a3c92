import type { Page } from '@playwright/test';
import { writeFileSync } from 'node:fs';

import { type Client, expect, type Mailbox, test } from './harness';
import { buildFile, pickFiles } from './support/homework';
import { getButton, pressTool } from './support/room';
import { getMailLink, submitPasswordForm } from './support/school';

const TEACHER_EMAIL = 'olena@school.example';
const STUDENT_EMAIL = 'mariana@school.example';
const STUDENT_NAME = 'Мар’яна Лук’яненко';
const PASSWORD = 'соняшник 2027';
// As a spreadsheet saves it: a byte order mark, a title, semicolons, an extra column and CRLF.
const ROSTER = [
  '\uFEFFLyceum 5, autumn term;;;;',
  'No.;Name;E-mail;Role;Class',
  `1;Олена Марченко;${TEACHER_EMAIL};Teacher;`,
  `2;${STUDENT_NAME};${STUDENT_EMAIL};Student;7-А`,
  ';;;;',
].join('\r\n');

// Settings of its own give this file a new stack, and so an empty database.
test.use({ serverEnvironment: { SCHOOL_LOCALE: 'en' } });

async function setPasswordFromMail(page: Page, mailbox: Mailbox, email: string): Promise<void> {
  await page.goto(getMailLink(await mailbox.waitForMail(email, /Welcome/)));
  await submitPasswordForm(page, PASSWORD);
  await expect(page.getByRole('heading', { name: 'Password saved' })).toBeVisible();
}

async function signIn(client: Client, email: string): Promise<void> {
  await client.page.getByRole('textbox', { name: 'School email' }).fill(email);
  await client.page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await getButton(client, 'Sign in').click();
  await expect(client.page.getByText('No lessons scheduled')).toBeVisible();
}

async function fillTitleAndClass({ page }: Client, title: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('button', { name: /^Class/ }).click();
  await page.getByRole('radio', { name: /7-А/ }).click();
}

test('a school goes from an empty database to graded homework, with no SQL', async ({
  page,
  stack,
  mailbox,
  openClient,
}, testInfo) => {
  const [teacher, student] = await Promise.all([openClient(null), openClient(null)]);

  await test.step('the operator imports a roster', async () => {
    const rosterPath = testInfo.outputPath('roster.csv');
    writeFileSync(rosterPath, ROSTER);
    const { stdout } = await stack.runCommand(['roster', 'import', rosterPath]);
    expect(stdout).toContain('2 created, 0 updated, 0 unchanged, 0 not in the file');
  });

  await test.step('both set a password from their email and sign in', async () => {
    await setPasswordFromMail(page, mailbox, TEACHER_EMAIL);
    await setPasswordFromMail(page, mailbox, STUDENT_EMAIL);
    await Promise.all([signIn(teacher, TEACHER_EMAIL), signIn(student, STUDENT_EMAIL)]);
  });

  await test.step("a new lesson appears on the student's schedule", async () => {
    await getButton(teacher, 'Create').click();
    await getButton(teacher, /^New lesson/).click();
    await fillTitleAndClass(teacher, 'Geometry');
    await getButton(teacher, 'Create lesson').click();
    await expect(student.page.getByText('Geometry')).toBeVisible();
  });

  await test.step('they hold the lesson', async () => {
    await getButton(student, 'Join').click();
    await expect(student.page.getByTestId('lobby-waiting')).toBeVisible();
    await getButton(teacher, 'Open lesson').click();
    await teacher.page.getByTestId('lobby-join').click();
    await student.waitForRoom();
    await student.expectAudioFrom(1);

    await pressTool(teacher, 'End lesson for everyone');
    await getButton(teacher, 'End lesson').click();
    await expect(student.page.getByText('The lesson has ended')).toBeVisible();
  });

  await test.step('the teacher assigns homework', async () => {
    await Promise.all([teacher.relaunch('/homework'), student.relaunch('/homework')]);
    await getButton(teacher, 'Assign').click();
    await fillTitleAndClass(teacher, 'Right triangles');
    await getButton(teacher, 'Assign to the class').click();
  });

  await test.step('the student submits it', async () => {
    await getButton(student, /Right triangles/).click();
    await student.page.getByRole('textbox', { name: 'Your answer' }).fill('The hypotenuse is 10');
    await pickFiles(student.page, [buildFile('Креслення.pdf')]);
    await expect(getButton(student, 'Open Креслення.pdf')).toBeVisible();
    await getButton(student, 'Submit').click();
    await expect(getButton(student, 'Edit answer')).toBeVisible();
  });

  await test.step('the teacher grades it', async () => {
    await teacher.relaunch('/homework');
    await getButton(teacher, /Right triangles/).click();
    await getButton(teacher, new RegExp(STUDENT_NAME)).click();
    await expect(teacher.page.getByText('The hypotenuse is 10')).toBeVisible();
    await teacher.page.getByRole('textbox', { name: 'Grade' }).fill('12');
    await getButton(teacher, 'Save grade').click();
    await expect(student.page.getByRole('img', { name: 'Grade: 12' })).toBeVisible();
  });
});
