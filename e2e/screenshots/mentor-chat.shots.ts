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
