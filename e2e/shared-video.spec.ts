import type { Locator, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { expect, test } from './harness';
import type { SocketClient } from './harness/socket-client';
import {
  serveVideoFiles,
  shareVideo,
  VIDEO_DURATION_SEC,
  VIDEO_ORIGIN,
} from './support/shared-video';

const MAX_DRIFT_SEC = 2;

function getVideoElement(page: Page): Locator {
  return page.getByTestId('shared-video-stage').locator('video');
}

function getTimeline(observer: SocketClient) {
  return observer.getEvents('video:state').at(-1)?.video;
}

/** Waits until the page's video element follows the timeline that `observer` last received. */
async function expectInSync(page: Page, observer: SocketClient) {
  await expect(async () => {
    const timeline = getTimeline(observer)!;
    const actual = await getVideoElement(page).evaluate(
      ({ currentTime, paused, currentSrc }: HTMLVideoElement) => ({
        currentTime,
        paused,
        currentSrc,
        atMs: performance.timeOrigin + performance.now(),
      }),
    );
    const elapsedSec = timeline.playing ? (actual.atMs - Date.parse(timeline.updatedAt)) / 1000 : 0;
    expect(actual).toMatchObject({ currentSrc: timeline.source, paused: !timeline.playing });
    expect(Math.abs(actual.currentTime - timeline.positionSec - elapsedSec)).toBeLessThanOrEqual(
      MAX_DRIFT_SEC,
    );
  }).toPass({ timeout: 30_000 });
}

test("every client follows the host's seek to 2:00, in a second and third video too", async ({
  school,
  openClient,
  connectSocket,
}) => {
  const { teacher, students, lesson } = await school.createClassroom({
    studentCount: 2,
    status: 'live',
  });
  const options = { beforeLoad: serveVideoFiles };
  const [host, student] = await Promise.all([
    openClient(teacher, options),
    openClient(students[0], options),
  ]);
  await Promise.all([host.joinLesson(lesson), student.joinLesson(lesson)]);
  const observer = await connectSocket(students[1]);
  await observer.joinRoom(lesson.id);
  const seekBar = host.page.getByRole('slider', { name: 'Position' });

  for (const name of ['first', 'second', 'third']) {
    await test.step(`the ${name} video`, async () => {
      await shareVideo(host.page, `${VIDEO_ORIGIN}/${name}.webm`);
      await expect(host.page.getByText(name, { exact: true })).toBeVisible();
      await expect(seekBar).toHaveAttribute('aria-valuemax', String(VIDEO_DURATION_SEC));
      await seekBar.click(); // its centre is 2:00 of 4:00
      await expect
        .poll(() => Math.abs(getTimeline(observer)!.positionSec - 120))
        .toBeLessThan(MAX_DRIFT_SEC);
      await expectInSync(host.page, observer);
      await expectInSync(student.page, observer);
    });
  }

  await test.step('pause', async () => {
    await host.page.getByRole('button', { name: 'Pause' }).click();
    await expect(student.page.getByText('Paused for everyone')).toBeVisible();
    await expectInSync(student.page, observer);
    await expect(student.page.getByRole('button', { name: 'Play', exact: true })).toBeHidden();
  });

  await host.page.getByRole('button', { name: 'Stop the video for everyone' }).click();
  await expect(student.page.getByTestId('shared-video-stage')).toBeHidden();
});

test("a late student's player stays on the timeline and changes nothing for others", async ({
  school,
  openClient,
  connectSocket,
}) => {
  const { teacher, students, lesson } = await school.createClassroom({
    studentCount: 1,
    status: 'live',
  });
  const video = { roomId: lesson.id, videoId: randomUUID() };
  const host = await connectSocket(teacher);
  await host.joinRoom(lesson.id);
  const student = await openClient(students[0], {
    beforeLoad: async (context) => {
      await serveVideoFiles(context);
      await context.addInitScript(() => {
        const readNow = Date.now;
        Date.now = () => readNow() + 600_000; // the phone's clock is 10 minutes fast
      });
    },
  });
  await host.send('video:start', { ...video, url: `${VIDEO_ORIGIN}/orbit.webm` });
  await host.send('video:state', { ...video, playing: true, positionSec: 60 });
  await student.joinLesson(lesson);
  const { page } = student;
  await expectInSync(page, host);

  await test.step('after the system pauses and rewinds the player', async () => {
    await getVideoElement(page).evaluate((element: HTMLVideoElement) => {
      element.pause();
      element.currentTime = 5;
    });
    await expectInSync(page, host);
  });

  await test.step('after a change of volume, a dismissal and a return', async () => {
    await page.getByRole('button', { name: 'Quieter' }).click();
    await page.getByRole('button', { name: 'Hide the video' }).click();
    await page.getByTestId('shared-video-shortcut').click();
    await expectInSync(page, host);
    await expect(getVideoElement(page)).toHaveJSProperty('volume', 0.6);
  });

  expect(host.getEvents('video:state')).toHaveLength(2);
});

test('the host is told why a link does not play, and then shares a YouTube link', async ({
  school,
  openClient,
}) => {
  const { teacher, lesson } = await school.createClassroom({ studentCount: 1, status: 'live' });
  const host = await openClient(teacher, { beforeLoad: serveVideoFiles });
  await host.joinLesson(lesson);
  const { page } = host;

  await shareVideo(page, `${VIDEO_ORIGIN}/article`);
  await expect(page.getByText('Use a link to one YouTube video')).toBeVisible();

  await page.getByLabel('Video link').fill(`${VIDEO_ORIGIN}/missing.mp4`);
  await page.getByRole('button', { name: 'Play for everyone' }).click();
  await expect(page.getByText('The video did not load')).toBeVisible();

  await shareVideo(page, 'youtu.be/aB3_dE6-hI9?t=2m');
  await expect(page.getByTestId('youtube-stand-in')).toContainText(/aB3_dE6-hI9 · 2:\d\d/);
});
