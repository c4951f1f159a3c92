import { randomUUID } from 'node:crypto';

import { expect, test } from '../harness';
import { createConsultation } from '../support/consultation';
import { interceptCommands } from '../support/intercept-commands';
import { denyPermissions } from '../support/lobby';
import {
  closeSheet,
  getButton,
  joinPeers,
  LONG_NAME,
  pressTool,
  sendChatMessage,
  sendPeerMessage,
} from '../support/room';

const LONG_TITLE =
  'Geometry: right triangles, the Pythagorean theorem and its converse in problems';
const LONG_QUESTION = 'Яке з тверджень про прямокутний трикутник правильне? '
  .repeat(4)
  .slice(0, 200);
const LONG_OPTION = 'Квадрат гіпотенузи дорівнює сумі квадратів катетів. '.repeat(2).slice(0, 97);

test('joining and refusals', async ({ school, openClient }) => {
  const { students, lesson } = await school.createClassroom({ studentCount: 1, status: 'live' });
  const commands = interceptCommands();
  const student = await openClient(students[0], { beforeLoad: commands.install });
  const { page } = student;

  commands.drop('room:join');
  await student.enterLobby(lesson);
  await page.getByTestId('lobby-join').click();
  await expect(page.getByTestId('room-joining')).toBeVisible();
  await student.capture('joining');
  await student.context.setOffline(true);
  await expect(page.getByText(/You are offline/).last()).toBeVisible();
  await student.capture('joining-offline');

  for (const [name, code] of [
    ['full', 'room_full'],
    ['not-open', 'room_not_open'],
    ['failed', 'invalid_request'],
  ] as const) {
    commands.refuse('room:join', code);
    await student.context.setOffline(false);
    if (name !== 'full') await page.getByTestId('lobby-join').click();
    await expect(page.getByTestId('room-exit')).toBeVisible();
    await student.capture(name);
    await getButton(student, 'Back to lobby').click();
  }
});

test('a listener in a class of seven', async ({ school, openClient, connectSocket }) => {
  const { teacher, students, lesson } = await school.createClassroom({
    studentCount: 6,
    status: 'live',
    title: LONG_TITLE,
  });
  const roomId = lesson.id;
  await school.query('UPDATE users SET display_name = $1 WHERE id = $2', [LONG_NAME, teacher.id]);
  const [host] = await joinPeers(connectSocket, lesson, [teacher, ...students.slice(1)]);
  const commands = interceptCommands();
  const student = await openClient(students[0], {
    path: `/call/${roomId}`,
    beforeLoad: async (context) => {
      await denyPermissions('camera', 'microphone')(context);
      await commands.install(context);
    },
  });
  const { page } = student;
  await page.getByTestId('lobby-join').click();
  await student.waitForRoom();
  await student.capture('seven-people');
  await page.getByTestId('people-button').click();
  await student.capture('student-people');
  await closeSheet(student);

  const poll = { roomId, pollId: randomUUID() };
  const options = [1, 2, 3, 4, 5, 6].map((number) => `${number}. ${LONG_OPTION}`);
  await host.send('poll:open', { ...poll, question: LONG_QUESTION, options });
  await expect(page.getByRole('radiogroup')).toBeVisible();
  await student.capture('poll-long-ballot');
  await host.send('poll:close', poll);
  await expect(page.getByRole('radiogroup')).toBeHidden();
  await student.capture('poll-long-closed');
  await closeSheet(student);

  await page.getByTestId('tools-button').click();
  await page.getByRole('switch', { name: 'Turn off incoming video' }).click();
  await closeSheet(student);
  const ids = students.map(({ id }) => id);
  await host.send('groups:assign', { roomId, groups: [ids.slice(0, 3), ids.slice(3)] });
  await expect(page.getByTestId('room-status')).toContainText('Group 1');
  await expect(page.getByTestId('snackbar')).toBeHidden();
  await student.capture('in-group');
  await pressTool(student, 'Groups');
  await student.capture('student-groups');
  await closeSheet(student);

  commands.refuse('chat:message', 'rate_limited');
  await getButton(student, 'Chat').click();
  await sendChatMessage(student, 'Is it 5?');
  await expect(page.getByTestId('snackbar')).toBeVisible();
  await expect(page.getByTestId('snackbar')).toBeHidden();
  await student.context.setOffline(true);
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await sendChatMessage(student, 'I have lost the connection');
  await student.capture('chat-unsent');
  await getButton(student, 'Close').click();
  await student.captureOverlay('camera-denied', { trigger: page.getByTestId('camera-button') });
});

test('the host’s empty, loading and failed sheets', async ({
  school,
  stack,
  openClient,
  connectSocket,
}) => {
  const { teacher, students, lesson } = await school.createClassroom({
    studentCount: 2,
    status: 'live',
  });
  await school.query('UPDATE users SET display_name = $1 WHERE id = $2', [
    LONG_NAME,
    students[0].id,
  ]);
  const [peer] = await joinPeers(connectSocket, lesson, [students[0]]);
  const commands = interceptCommands();
  const host = await openClient(teacher, { beforeLoad: commands.install });
  const { page } = host;
  await host.joinLesson(lesson, { camera: true });
  await host.capture('two-people');

  await pressTool(host, 'Groups');
  await host.capture('groups-too-few');
  commands.drop('groups:preview');
  await joinPeers(connectSocket, lesson, [students[1]]);
  await expect(getButton(host, 'Shuffle')).toBeVisible();
  await host.capture('groups-loading');
  commands.refuse('groups:preview', 'unavailable');
  await getButton(host, 'Shuffle').click();
  await expect(getButton(host, 'Try again')).toBeVisible();
  await host.capture('groups-error');
  await closeSheet(host);

  const recordingsPattern = `${stack.apiUrl}/recordings*`;
  await page.route(recordingsPattern, (route) => route.abort());
  await pressTool(host, 'Watch together');
  await expect(getButton(host, 'Try again')).toBeVisible();
  await host.capture('video-picker-error');
  await page.unroute(recordingsPattern);
  await getButton(host, 'Try again').click();
  await expect(getButton(host, 'Try again')).toBeHidden();
  await host.capture('video-picker-empty');
  await closeSheet(host);

  await page.getByTestId('people-button').click();
  await host.captureOverlay('remove', {
    prepare: () => getButton(host, `Actions for ${LONG_NAME}`).click(),
    trigger: getButton(host, 'Remove from lesson'),
  });
  await closeSheet(host);

  await sendPeerMessage(peer, 'A message for the wrong chat');
  await getButton(host, /^Chat/).click();
  await host.captureOverlay('delete-message', { trigger: getButton(host, /^Delete/) });
});

test('the host of a consultation', async ({ school, openClient }) => {
  const mentor = await school.createUser({ role: 'mentor' });
  const { id } = await createConsultation(school, mentor, 5);
  const host = await openClient(mentor, { path: `/call/${id}?kind=consultation` });
  await expect(host.page.getByTestId('lobby-join')).toBeVisible();
  await host.capture('consultation-lobby');
  await host.page.getByTestId('lobby-join').click();
  await host.waitForRoom();
  await host.capture('consultation-alone');
  await host.page.getByTestId('tools-button').click();
  await host.capture('consultation-tools');
});
