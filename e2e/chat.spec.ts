import { expect, test } from './harness';
import { getButton, joinPeers, sendChatMessage, sendPeerMessage } from './support/room';

test('a late joiner reads the history and is told about new messages', async ({
  school,
  openClient,
  connectSocket,
}) => {
  const { teacher, students, lesson } = await school.createClassroom({
    studentCount: 1,
    status: 'live',
  });
  const [host] = await joinPeers(connectSocket, lesson, [teacher]);
  await sendPeerMessage(host, 'Open <b>page 42</b>');
  const student = await openClient(students[0]);
  await student.joinLesson(lesson);
  await sendPeerMessage(host, 'See example.com/triangles.');

  await getButton(student, 'Chat, 2 new messages').click();

  await expect(student.page.getByTestId('message')).toHaveCount(2);
  await expect(student.page.getByText('Open <b>page 42</b>')).toBeVisible();
  await expect(student.page.getByRole('link')).toHaveText('example.com/triangles');
  await getButton(student, 'Close').click();
  await expect(getButton(student, 'Chat')).toBeVisible();
});

test('messages typed offline are delivered once, in order', async ({
  school,
  openClient,
  connectSocket,
}) => {
  const { teacher, students, lesson } = await school.createClassroom({
    studentCount: 1,
    status: 'live',
  });
  const [host] = await joinPeers(connectSocket, lesson, [teacher]);
  const student = await openClient(students[0], { hasNetworkProxy: true });
  await student.joinLesson(lesson);
  await getButton(student, 'Chat').click();

  await student.cutNetwork();
  await expect(student.page.getByText('Reconnecting…')).toBeVisible();
  await sendChatMessage(student, 'First');
  await sendChatMessage(student, 'Друге 😊');
  await expect(student.page.getByText('Waiting to send')).toHaveCount(2);
  await student.restoreNetwork();

  await expect(student.page.getByRole('img', { name: 'Sent' })).toHaveCount(2);
  await expect(student.page.getByTestId('message')).toHaveCount(2);
  await expect
    .poll(() => host.getEvents('chat:message').map(({ text }) => text))
    .toEqual(['First', 'Друге 😊']);
});

test('a message that the teacher deletes disappears for everyone', async ({
  school,
  openClient,
}) => {
  const { teacher, students, lesson } = await school.createClassroom({
    studentCount: 1,
    status: 'live',
  });
  const [host, student] = await Promise.all([openClient(teacher), openClient(students[0])]);
  await Promise.all([host.joinLesson(lesson), student.joinLesson(lesson)]);
  await getButton(student, 'Chat').click();
  await sendChatMessage(student, 'The answer is 10');
  await getButton(host, 'Chat, 1 new message').click();

  await getButton(host, `Delete the message from ${students[0].displayName}`).click();
  await getButton(host, 'Delete').click();

  await expect(student.page.getByText('No messages yet')).toBeVisible();
  await expect(host.page.getByText('No messages yet')).toBeVisible();
});
