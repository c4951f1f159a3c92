import { expect, test } from '../harness';
import { createThread, sendMessage } from '../support/mentor-chat';

test('student', async ({ school, openClient }) => {
  const { mentor, student, post } = await createThread(school);
  const client = await openClient(student, { path: '/mentor' });
  await expect(client.page.getByText('No messages yet')).toBeVisible();
  await client.capture('no-messages');

  await post(mentor, 'Hi! How did the geometry test go?');
  await post(student, 'Better than I expected 😊');
  await post(mentor, 'Well done. Tell me if anything is still unclear.');
  await expect(client.page.getByText('Well done.')).toBeVisible();
  await expect(client.page.getByRole('tab', { name: 'Mentor', exact: true })).toBeVisible();
  await client.context.setOffline(true);
  await sendMessage(client.page, 'Could we go over task 5 together?');
  await client.capture('offline');
});

test('refused and overlong messages', async ({ school, openClient }) => {
  const { student } = await createThread(school);
  const client = await openClient(student, { path: '/mentor' });
  const { page } = client;
  await expect(page.getByText('No messages yet')).toBeVisible();
  const json = { code: 'invalid_request', message: 'the message is refused' };
  await page.route('**/messages', (route) => route.fulfill({ status: 400, json }));
  await sendMessage(page, 'Could we go over task 5 together?');
  await expect(page.getByText('Not sent')).toBeVisible();
  await page.getByTestId('message-input').fill('I keep getting a different answer. '.repeat(30));
  await expect(page.getByTestId('snackbar')).toBeHidden();
  await client.capture('not-sent-and-too-long');
});

test('mentor with many students', async ({ school, openClient }) => {
  const { mentor } = await createThread(school);
  for (let index = 0; index < 7; index++) await createThread(school, mentor);
  const client = await openClient(mentor, { path: '/mentor' });
  const searchField = client.page.getByRole('textbox', { name: 'Find a student' });
  await expect(searchField).toBeVisible();
  await client.capture('search');

  await searchField.fill('Zzz');
  await client.capture('search-no-match');
});

test('mentor without students', async ({ school, openClient }) => {
  const client = await openClient(await school.createUser({ role: 'mentor' }), { path: '/mentor' });
  await expect(client.page.getByText('No students yet')).toBeVisible();
  await client.capture('no-students');

  await client.navigate('/mentor-threads/00000000-0000-4000-8000-000000000000');
  await expect(client.page.getByText('This chat is closed')).toBeVisible();
  await client.capture('closed');
});

test('mentor', async ({ school, openClient }) => {
  const { mentor, student, post } = await createThread(school);
  for (const text of ['The power was off, so I missed English', 'Thank you!', '', '']) {
    const other = await createThread(school, mentor);
    if (text) await other.post(other.student, text);
  }
  await post(student, 'Good morning!');
  await post(student, 'Could we go over task 5 together? I keep getting a different answer.');
  const client = await openClient(mentor, { path: '/mentor' });
  await expect(client.page.getByText('Your students')).toBeVisible();
  await client.capture('threads');

  await client.page.getByRole('button', { name: student.displayName }).click();
  await sendMessage(client.page, 'Of course. Is tomorrow after lessons good for you?');
  await client.capture('thread');
});

test('student without a mentor', async ({ school, openClient }) => {
  const client = await openClient(await school.createUser(), { path: '/mentor' });
  await expect(client.page.getByText('You have no mentor yet')).toBeVisible();
  await client.capture('no-mentor');
});

test('teacher', async ({ school, openClient }) => {
  const client = await openClient(await school.createUser({ role: 'teacher' }), {
    path: '/mentor',
  });
  await expect(client.page.getByText('Chat for students and mentors')).toBeVisible();
  await client.capture('teacher');
});
