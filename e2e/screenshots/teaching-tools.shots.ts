import { randomUUID } from 'node:crypto';

import { expect, test } from '../harness';
import type { SocketClient } from '../harness/socket-client';
import { dragOnBoard, expectStrokeCount, openBoard, sendStroke } from '../support/board';
import { storeRecording } from '../support/recordings';
import { serveVideoFiles, shareVideo, VIDEO_ORIGIN } from '../support/shared-video';

const LANDSCAPE = { viewports: [{ width: 640, height: 360 }] };

async function drawTriangle(peer: SocketClient): Promise<void> {
  const text = { tool: 'text', size: 2 } as const;
  await sendStroke(peer, [0.2, 0.2, 0.2, 0.52, 0.8, 0.52, 0.2, 0.2], { color: 'black', size: 2 });
  await sendStroke(peer, [0.2, 0.47, 0.266, 0.52], {
    tool: 'shape',
    shape: 'rectangle',
    color: 'black',
    size: 1,
  });
  await sendStroke(peer, [0.12, 0.33], { ...text, color: 'blue', text: '3' });
  await sendStroke(peer, [0.47, 0.54], { ...text, color: 'blue', text: '4' });
  await sendStroke(peer, [0.53, 0.28], { ...text, color: 'purple', text: 'c = ?' });
  await sendStroke(peer, [0.1, 0.72], { ...text, color: 'black', text: '3² + 4² = 25' });
  await sendStroke(peer, [0.66, 0.72], { ...text, color: 'green', text: 'c = 5' });
  await sendStroke(peer, [0.48, 0.745, 0.57, 0.745], {
    tool: 'shape',
    shape: 'arrow',
    color: 'orange',
    size: 2,
  });
  await sendStroke(peer, [0.6, 0.695, 0.86, 0.795], { tool: 'shape', shape: 'ellipse', size: 2 });
}

test('the host’s tools', async ({ school, stack, openClient, connectSocket }) => {
  const { teacher, students, lesson, classId } = await school.createClassroom({
    studentCount: 4,
    status: 'live',
  });
  for (const title of ['Right triangles', 'Similar triangles and the ratio of their areas']) {
    const { id } = await school.createLesson({ teacher, classId, title, status: 'ended' });
    await storeRecording(school, stack, { lessonId: id });
  }
  const peers = await Promise.all(students.map(connectSocket));
  for (const peer of peers) await peer.joinRoom(lesson.id);
  const host = await openClient(teacher, { beforeLoad: serveVideoFiles });
  await host.joinLesson(lesson, { camera: true });
  const { page } = host;

  await openBoard(page);
  await host.capture('board-empty');
  await drawTriangle(peers[0]);
  await page.getByRole('button', { name: 'Colour and size' }).click();
  await host.capture('board-style');
  await page.getByRole('radio', { name: 'Green' }).click();
  await page.getByRole('radio', { name: 'Text' }).click();
  await dragOnBoard(page, [[0.2, 0.9]]);
  await page.getByLabel('Text for the board').fill('Теорема Піфагора');
  await host.capture('board-text');
  await page.getByRole('button', { name: 'Add to the board' }).click();
  await page.getByRole('button', { name: 'Full screen' }).click();
  await host.capture('board-full-screen');
  await page.getByRole('button', { name: 'Exit full screen' }).click();
  await host.captureOverlay('board-clear', {
    trigger: page.getByRole('button', { name: 'Clear the board' }),
  });
  await page.getByRole('button', { name: 'Close the board for everyone' }).click();

  await page.getByTestId('tools-button').click();
  await page.getByTestId('poll-tool').click();
  await host.capture('poll-form');
  await page.getByRole('button', { name: 'Start poll' }).click();
  await host.capture('poll-form-errors');
  await page.getByRole('button', { name: 'All clear?' }).click();
  await page.getByRole('button', { name: 'Start poll' }).click();
  await expect.poll(() => peers[0].getEvents('poll:open')).toHaveLength(1);
  const pollId = peers[0].getEvents('poll:open')[0].poll.id;
  for (const [index, optionIndex] of [0, 0, 2].entries()) {
    await peers[index].send('poll:vote', { roomId: lesson.id, pollId, optionIndex });
  }
  await host.capture('poll-host');
  await page.getByRole('button', { name: 'Close poll' }).click();
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await shareVideo(page, 'http://media.example/orbit.mp4');
  await host.capture('video-picker');
  await page.getByLabel('Video link').fill(`${VIDEO_ORIGIN}/How far away is the Sun.webm`);
  await page.getByRole('button', { name: 'Play for everyone' }).click();
  await page.getByRole('slider', { name: 'Position' }).click();
  await host.capture('video-host');
  await page.getByRole('button', { name: 'Full screen' }).click();
  await host.capture('video-full-screen', LANDSCAPE);
});

test('a student’s view', async ({ school, openClient, connectSocket }) => {
  const { teacher, students, lesson } = await school.createClassroom({
    studentCount: 4,
    status: 'live',
  });
  const roomId = lesson.id;
  const [host, ...peers] = await Promise.all([teacher, ...students.slice(1)].map(connectSocket));
  for (const peer of [host, ...peers]) await peer.joinRoom(roomId);
  const student = await openClient(students[0], { beforeLoad: serveVideoFiles });
  await student.joinLesson(lesson, { camera: true });
  const { page } = student;

  await host.send('board:open', { roomId, spaceId: roomId, isOpen: true });
  await drawTriangle(host);
  await expectStrokeCount(page, 9);
  await student.capture('board');
  await host.send('moderation:lock', { roomId, target: 'board', isLocked: true });
  await student.capture('board-locked');
  await host.send('board:open', { roomId, spaceId: roomId, isOpen: false });

  const poll = { roomId, pollId: randomUUID() };
  const question = 'The legs are 6 and 8. How long is the hypotenuse?';
  await host.send('poll:open', {
    ...poll,
    question,
    options: ['10', '12', 'There is not enough data to answer'],
  });
  for (const [index, peer] of peers.entries()) {
    await peer.send('poll:vote', { ...poll, optionIndex: index % 2 });
  }
  await page.getByRole('radio', { name: '10' }).click();
  await student.capture('poll-ballot');
  await page.getByRole('button', { name: 'Vote' }).click();
  await student.capture('poll-results');
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await host.send('video:start', {
    roomId,
    videoId: randomUUID(),
    url: `${VIDEO_ORIGIN}/Orbits.webm`,
  });
  await student.capture('video');
  await student.capture('video-under-system-bars', { viewports: [{ width: 360, height: 568 }] });
  await host.send('video:start', { roomId, videoId: randomUUID(), url: 'youtu.be/restricted0' });
  await student.capture('video-failed');
});
