import { randomUUID } from 'node:crypto';

import { expect, test } from './harness';

const CAMERA_AND_MICROPHONE = { camera: true, microphone: true };

test('waiting students enter without a tap, and everyone sees and hears the others', async ({
  school,
  openClient,
}) => {
  const { teacher, students, lesson } = await school.createClassroom({ studentCount: 2 });
  const users = [teacher, ...students];
  const clients = await Promise.all(users.map((user) => openClient(user)));
  const [host, ...waitingClients] = clients;
  for (const client of waitingClients) {
    await client.enterLobby(lesson, CAMERA_AND_MICROPHONE);
    await expect(client.page.getByTestId('lobby-waiting')).toBeVisible();
  }

  await host.joinLesson(lesson, CAMERA_AND_MICROPHONE);

  for (const [index, client] of clients.entries()) {
    const others = users.filter((user) => user !== users[index]);
    await client.waitForRoom();
    await client.expectVideoFrom(others);
    await client.expectAudioFrom(others);
  }
});

test('ending the lesson removes everyone from the media server', async ({
  school,
  stack,
  openClient,
}) => {
  const { teacher, students, lesson } = await school.createClassroom({ status: 'live' });
  const userIds = [teacher.id, students[0].id];
  const listConnectedIds = async () =>
    (await stack.listMediaParticipants()).filter((id) => userIds.includes(id));
  const [host, student] = await Promise.all([openClient(teacher), openClient(students[0])]);
  await Promise.all([host.joinLesson(lesson), student.joinLesson(lesson)]);
  await expect.poll(listConnectedIds).toHaveLength(2);

  await host.page.getByTestId('tools-button').click();
  await host.page.getByRole('button', { name: 'End lesson for everyone' }).click();
  await host.page.getByRole('button', { name: 'End lesson', exact: true }).click();

  await expect(student.page.getByText('The lesson has ended')).toBeVisible();
  await expect.poll(listConnectedIds).toEqual([]);
});

test('a late joiner sees and hears the class that is already there', async ({
  school,
  openClient,
  publishVideo,
}) => {
  const { teacher, students, lesson } = await school.createClassroom({
    studentCount: 3,
    status: 'live',
    startsInMinutes: -20,
  });
  const [lateStudent, ...classmates] = students;
  await publishVideo(lesson, [teacher, ...classmates]);

  const client = await openClient(lateStudent);
  await client.joinLesson(lesson);

  await client.expectVideoFrom([teacher, ...classmates]);
  await client.expectAudioFrom([teacher, ...classmates]);
});

test('a second device replaces the first, which is told why', async ({
  school,
  openClient,
  publishVideo,
}) => {
  const { teacher, students, lesson } = await school.createClassroom({ status: 'live' });
  await publishVideo(lesson, [teacher]);
  const [first, second] = await Promise.all([openClient(students[0]), openClient(students[0])]);
  await first.joinLesson(lesson);
  await first.expectAudioFrom([teacher]);

  await second.joinLesson(lesson);

  await expect(first.page.getByText('You joined on another device')).toBeVisible();
  await second.expectAudioFrom([teacher]);
  expect((await first.getRtcStats()).inboundTracks).toEqual([]);
});

test.describe('a student who is not enrolled', () => {
  test('is told so by the app', async ({ school, openClient }) => {
    const { lesson } = await school.createClassroom({ status: 'live' });

    const client = await openClient(await school.createUser(), { path: `/call/${lesson.id}` });

    await expect(client.page.getByText('You are not enrolled', { exact: true })).toBeVisible();
  });

  test('cannot read the lesson over HTTP', async ({ school }) => {
    const { lesson } = await school.createClassroom({ status: 'live' });

    const response = await school.fetch(await school.createUser(), 'GET', `/lessons/${lesson.id}`);

    expect(await response.json()).toMatchObject({ code: 'not_enrolled' });
  });

  test('cannot join over the socket', async ({ school, connectSocket }) => {
    const { lesson } = await school.createClassroom({ status: 'live' });
    const outsider = await connectSocket(await school.createUser());

    const { error } = await outsider.emitWithAck('room:join', {
      roomId: lesson.id,
      deviceId: outsider.deviceId,
    });

    expect(error?.code).toBe('not_enrolled');
  });

  test('gets no media token', async ({ school, connectSocket }) => {
    const { teacher, lesson } = await school.createClassroom({ status: 'live' });
    await (await connectSocket(teacher)).joinRoom(lesson.id);

    const response = await school.fetch(
      await school.createUser(),
      'POST',
      `/rooms/${lesson.id}/media-access`,
      { deviceId: randomUUID() },
    );

    expect(await response.json()).toMatchObject({ code: 'not_enrolled' });
  });
});
