import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { expect, type SocketClient, test } from './harness';
import {
  getLatestRecordingId,
  inspectVideo,
  storeRecording,
  waitForCapture,
  waitUntilReady,
} from './support/recordings';

function readVideo(
  page: Page,
  property: 'currentTime' | 'duration' | 'playbackRate',
): Promise<number> {
  return page.locator('video').evaluate((video: HTMLVideoElement, name) => video[name], property);
}

async function seekTo(page: Page, positionSec: number): Promise<void> {
  const slider = page.getByRole('slider', { name: 'Position' });
  const { width, height } = (await slider.boundingBox())!;
  const x = (width * positionSec) / (await readVideo(page, 'duration'));
  await slider.click({ position: { x, y: height / 2 } });
  await expect.poll(() => readVideo(page, 'currentTime')).toBeCloseTo(positionSec, 0);
}

async function drawStroke(author: SocketClient, roomId: string, y: number): Promise<void> {
  const id = randomUUID();
  const points = [0.1, y, 0.9, y];
  await author.send('board:stroke', {
    roomId,
    spaceId: roomId,
    id,
    tool: 'pen',
    color: 'blue',
    size: 2,
    points,
  });
}

test('a student watches a recorded lesson with the board as it was at each moment', async ({
  school,
  stack,
  openClient,
  connectSocket,
}) => {
  const { teacher, students, lesson } = await school.createClassroom({
    studentCount: 2,
    status: 'live',
    recordingEnabled: true,
  });
  const [host, student] = await Promise.all([openClient(teacher), openClient(students[0])]);
  const { page } = student;
  const classmate = await connectSocket(students[1]);
  await host.joinLesson(lesson, { camera: true, microphone: true });
  await classmate.joinRoom(lesson.id);

  const recordingId = await test.step('the host records, and a late joiner is told', async () => {
    await host.page.getByTestId('tools-button').click();
    await host.page.getByRole('button', { name: 'Start recording' }).click();
    await expect(host.page.getByLabel('This lesson is being recorded')).toBeVisible();
    await student.joinLesson(lesson);
    await expect(page.getByLabel('This lesson is being recorded')).toBeVisible();
    return getLatestRecordingId(school, teacher);
  });

  await test.step('a classmate draws twice, and the host ends the lesson', async () => {
    for (const y of [0.3, 0.6]) {
      await waitForCapture(stack, recordingId, 3);
      await drawStroke(classmate, lesson.id, y);
    }
    await waitForCapture(stack, recordingId, 3);
    await school.request(teacher, 'POST', `/lessons/${lesson.id}/end`);
    await page.getByRole('button', { name: /^Recording,/ }).click();
    await host.page.close();
  });

  await test.step('the video has the host and starts by itself', async () => {
    const { playbackUrl } = await waitUntilReady(school, students[0], recordingId);
    await expect.poll(() => readVideo(page, 'currentTime')).toBeGreaterThan(0);
    await page.getByRole('button', { name: 'Pause' }).click();
    const { cameraSec, hasSound } = await inspectVideo(playbackUrl);
    expect(cameraSec).toBeGreaterThan(3);
    expect(hasSound).toBe(true);
  });

  const [first, second] = await school.query<{ sec: number }>(
    `SELECT extract(epoch FROM board_strokes.created_at - recordings.created_at)::float AS sec
     FROM board_strokes JOIN recordings ON lesson_id = space_id
     WHERE recordings.id = $1 ORDER BY revision`,
    [recordingId],
  );

  await test.step('the board follows a seek in either direction', async () => {
    await seekTo(page, second.sec + 0.7);
    await expect(page.getByRole('img', { name: 'Board with 2 drawings' })).toBeVisible();
    await seekTo(page, first.sec - 0.7);
    await expect(page.getByRole('img', { name: 'Board with 0 drawings' })).toBeVisible();
    await seekTo(page, second.sec - 0.7);
    await expect(page.getByRole('img', { name: 'Board with 1 drawing' })).toBeVisible();
  });

  await test.step('the board follows playback', async () => {
    await page.getByRole('button', { name: 'Play', exact: true }).click();
    await expect(page.getByRole('img', { name: 'Board with 2 drawings' })).toBeVisible();
  });
});

test('a recording resumes where the student stopped', async ({ school, stack, openClient }) => {
  const { students, lesson } = await school.createClassroom({ studentCount: 1, status: 'ended' });
  await storeRecording(school, stack, { lessonId: lesson.id, durationSec: 120 });
  const { page } = await openClient(students[0], { path: '/recordings' });
  await page.getByRole('button', { name: lesson.title }).click();
  await page.getByRole('button', { name: 'Pause' }).click();
  await seekTo(page, 60);

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: '50% watched' }).click();

  await expect(page.getByText('Continuing from 1:00')).toBeVisible();
  expect(await readVideo(page, 'currentTime')).toBeGreaterThanOrEqual(60);
});

test('full screen keeps the position and the speed', async ({ school, stack, openClient }) => {
  const { students, lesson } = await school.createClassroom({ studentCount: 1, status: 'ended' });
  const id = await storeRecording(school, stack, { lessonId: lesson.id });
  const { page } = await openClient(students[0], { path: `/recordings/${id}` });
  await page.getByRole('button', { name: 'Pause' }).click();
  await page.getByRole('button', { name: 'Speed: 1×' }).click();
  await seekTo(page, 30);

  await page.getByRole('button', { name: 'Full screen' }).click();

  await expect(page.getByRole('button', { name: 'Exit full screen' })).toBeVisible();
  expect(await readVideo(page, 'currentTime')).toBeCloseTo(30, 0);
  expect(await readVideo(page, 'playbackRate')).toBe(1.25);
});
