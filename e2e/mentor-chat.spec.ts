import { expect, test } from './harness';
import { createThread, sendMessage } from './support/mentor-chat';

test('delivers a message typed offline once and marks it sent', async ({
  school,
  openClient,
  connectSocket,
}) => {
  const thread = await createThread(school);
  const mentorSocket = await connectSocket(thread.mentor);
  const student = await openClient(thread.student, { path: '/mentor', hasNetworkProxy: true });
  await expect(student.page.getByText('Your mentor', { exact: true })).toBeVisible();

  await student.cutNetwork();
  await expect(student.page.getByText('You are offline. Messages will send later.')).toBeVisible();
  await sendMessage(student.page, 'Could we go over task 5?');
  await expect(student.page.getByText('Waiting to send')).toBeVisible();
  await student.restoreNetwork();

  await expect(student.page.getByRole('img', { name: 'Sent', exact: true })).toBeVisible();
  await expect(student.page.getByTestId('message')).toHaveCount(1);
  await expect.poll(() => mentorSocket.getEvents('mentor:message').length).toBe(1);
  expect(await thread.listTexts()).toEqual(['Could we go over task 5?']);
});

test('sends queued messages in order after a restart, although the first reply was lost', async ({
  school,
  openClient,
}) => {
  const thread = await createThread(school);
  const student = await openClient(thread.student, { path: '/mentor' });
  await student.page.route('**/mentor-threads/*/messages', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    if ((await thread.listTexts()).length === 0) await route.fetch();
    await route.abort();
  });
  for (const text of ['One', 'Two', 'Three']) await sendMessage(student.page, text);
  await expect.poll(thread.listTexts).toEqual(['One']);

  await student.relaunch('/');

  await expect.poll(thread.listTexts).toEqual(['One', 'Two', 'Three']);
});

test('a mentor reads and answers a student from the thread list', async ({
  school,
  openClient,
}) => {
  const thread = await createThread(school);
  const [student, mentor] = await Promise.all([
    openClient(thread.student, { path: '/mentor' }),
    openClient(thread.mentor),
  ]);

  await sendMessage(student.page, 'Hello!');
  await mentor.page.getByRole('tab', { name: 'Mentor, new messages' }).click();
  await mentor.page.getByRole('img', { name: '1 unread message' }).click();
  await expect(student.page.getByRole('img', { name: 'Read', exact: true })).toBeVisible();
  await sendMessage(mentor.page, 'Hi, how can I help?');

  await expect(student.page.getByText('Hi, how can I help?')).toBeVisible();
});

test('loads earlier messages when scrolled to the top', async ({ school, openClient }) => {
  const { id, mentor, student } = await createThread(school);
  // The API's rate limit would make 60 messages take 25 seconds.
  await school.query(
    `INSERT INTO chat_messages (id, thread_id, client_id, sender_id, sender_name, text, sent_at)
     SELECT gen_random_uuid(), $1, gen_random_uuid(), $2, $3, 'Message ' || number, now()
     FROM generate_series(1, 60) number`,
    [id, mentor.id, mentor.displayName],
  );
  const { page } = await openClient(student, { path: '/mentor' });
  await expect(page.getByText('Message 60', { exact: true })).toBeVisible();

  await expect(async () => {
    await page.getByTestId('message').last().scrollIntoViewIfNeeded();
    await expect(page.getByText('Message 1', { exact: true })).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 60_000 });
});
