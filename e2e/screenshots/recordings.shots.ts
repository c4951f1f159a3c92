import { randomUUID } from 'node:crypto';

import { expect, type SocketClient, test } from '../harness';
import { storeRecording } from '../support/recordings';
import { pressTool } from '../support/room';

const DAY_MS = 24 * 60 * 60 * 1000;
const LANDSCAPE = {
  viewports: [
    { width: 844, height: 390 },
    { width: 640, height: 360 },
  ],
};

const LIST = [
  { title: 'Біологія: будова клітини', daysAgo: 0, status: 'processing' },
  { title: 'Геометрія: кути', daysAgo: 1, durationSec: 2650, positionSec: 1050 },
  { title: 'Англійська: Past Simple', daysAgo: 2, durationSec: 2492, portraitNumber: 2 },
  {
    title: 'Історія: Київська Русь за князювання Ярослава Мудрого',
    daysAgo: 18,
    durationSec: 2704,
    positionSec: 2704,
    portraitNumber: 5,
  },
  { title: 'Геометрія: прямі', daysAgo: 20, status: 'failed' },
] as const;

async function drawTriangle(author: SocketClient, roomId: string): Promise<void> {
  for (const stroke of [
    { tool: 'shape', shape: 'line', color: 'blue', points: [0.15, 0.55, 0.85, 0.55] },
    { tool: 'shape', shape: 'line', color: 'blue', points: [0.85, 0.55, 0.4, 0.17] },
    { tool: 'shape', shape: 'line', color: 'blue', points: [0.4, 0.17, 0.15, 0.55] },
    { tool: 'text', text: 'A + B + C = 180°', color: 'red', points: [0.15, 0.7] },
  ] as const) {
    const points = [...stroke.points];
    await author.send('board:stroke', {
      ...stroke,
      points,
      roomId,
      spaceId: roomId,
      id: randomUUID(),
      size: 2,
    });
  }
}

test('recording list', async ({ school, stack, openClient }) => {
  const { teacher, students, classId } = await school.createClassroom({ studentCount: 1 });
  const client = await openClient(students[0], { path: '/recordings' });
  await expect(client.page.getByText('No recordings yet')).toBeVisible();
  await client.capture('list-empty');

  for (const { title, daysAgo, ...options } of LIST) {
    const lesson = await school.createLesson({ teacher, classId, title, status: 'ended' });
    const createdAt = new Date(Date.now() - daysAgo * DAY_MS);
    const id = await storeRecording(school, stack, { ...options, lessonId: lesson.id, createdAt });
    if ('positionSec' in options) {
      const progress = { positionSec: options.positionSec };
      await school.fetch(students[0], 'PUT', `/recordings/${id}/progress`, progress);
    }
  }
  const viewer = await openClient(students[0], { path: '/recordings' });
  await expect(viewer.page.getByText('44:10')).toBeVisible();
  await viewer.capture('list');
  await viewer.context.setOffline(true);
  await viewer.capture('list-offline');

  const teacherClient = await openClient(teacher, { path: '/recordings' });
  await expect(teacherClient.page.getByText('44:10')).toBeVisible();
  await teacherClient.capture('list-teacher');
});

test('recording notices', async ({ school, stack, openClient }) => {
  const { students, lesson } = await school.createClassroom({ studentCount: 1, status: 'ended' });
  const client = await openClient(students[0]);
  for (const [status, expectedText] of [
    ['processing', 'The recording is being prepared'],
    ['failed', 'This recording could not be prepared'],
  ] as const) {
    await client.relaunch(
      `/recordings/${await storeRecording(school, stack, { lessonId: lesson.id, status })}`,
    );
    await expect(client.page.getByText(expectedText)).toBeVisible();
    await client.capture(`player-${status}`);
  }
  await client.relaunch(`/recordings/${randomUUID()}`);
  await expect(client.page.getByText('This recording is not available')).toBeVisible();
  await client.capture('player-missing');
});

test('player with a board', async ({ school, stack, openClient, connectSocket }) => {
  const { teacher, students, lesson } = await school.createClassroom({
    studentCount: 1,
    status: 'live',
    title: 'Геометрія: кути',
  });
  const host = await connectSocket(teacher);
  await host.joinRoom(lesson.id);
  await drawTriangle(host, lesson.id);
  const createdAt = new Date(Date.now() - 754_000);
  const id = await storeRecording(school, stack, {
    lessonId: lesson.id,
    durationSec: 2650,
    createdAt,
  });
  const client = await openClient(students[0], { path: `/recordings/${id}` });
  const pressButton = (name: string | RegExp): Promise<void> =>
    client.page.getByRole('button', { name }).click();

  await pressButton('Pause');
  await client.capture('player-board-empty');
  await pressButton(/^Go to/);
  await pressButton('Forward 10 seconds');
  await client.capture('player-board');
  await pressButton('Enlarge the board');
  await client.capture('player-board-enlarged');
  await pressButton('Full screen');
  await client.capture('player-full-screen', LANDSCAPE);
});

test('player without a board', async ({ school, stack, openClient }) => {
  const { teacher, classId, students, lesson } = await school.createClassroom({
    studentCount: 1,
    status: 'ended',
  });
  const id = await storeRecording(school, stack, { lessonId: lesson.id, durationSec: 2492 });
  for (const [title, portraitNumber] of [
    ['Англійська: Past Simple', 2],
    ['Історія: Київська Русь', 5],
  ] as const) {
    const other = await school.createLesson({ teacher, classId, title, status: 'ended' });
    await storeRecording(school, stack, { lessonId: other.id, durationSec: 2704, portraitNumber });
  }
  const client = await openClient(students[0], {
    path: `/recordings/${id}`,
    beforeLoad: async (context) =>
      void (await context.route('**/video.mp4?*', (route) => route.abort())),
  });
  await expect(client.page.getByText('The video stopped loading')).toBeVisible();
  await client.capture('player-error');

  await client.context.unroute('**/video.mp4?*');
  await client.page.getByRole('button', { name: 'Try again' }).click();
  await client.page.getByRole('button', { name: 'Pause' }).click();
  await client.capture('player');

  await client.context.route('**/board', (route) => route.abort());
  await client.relaunch(`/recordings/${id}`);
  await expect(client.page.getByText('The board did not load')).toBeVisible();
  await client.page.getByRole('button', { name: 'Pause' }).click();
  await client.capture('player-board-error');
});

test('recording in the room', async ({ school, openClient }) => {
  const { teacher, lesson } = await school.createClassroom({
    status: 'live',
    recordingEnabled: true,
  });
  const host = await openClient(teacher);
  await host.joinLesson(lesson);
  await pressTool(host, 'Start recording');
  await expect(host.page.getByLabel('This lesson is being recorded')).toBeVisible();
  await expect(host.page.getByTestId('snackbar')).toBeHidden();
  await host.page.getByTestId('tools-button').click();
  await host.capture('room-tools');

  await school.request(teacher, 'POST', `/lessons/${lesson.id}/end`);
  await expect(host.page.getByRole('button', { name: /^Recording,/ })).toBeVisible();
  await host.capture('lesson-ended');
});
