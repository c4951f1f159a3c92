import { expect, test } from './harness';
import { denyPermissions } from './support/lobby';

test('a student whose camera is denied sees why and joins with audio only', async ({
  school,
  openClient,
}) => {
  const { teacher, students, lesson } = await school.createClassroom({
    studentCount: 1,
    status: 'live',
  });
  const [host, student] = await Promise.all([
    openClient(teacher),
    openClient(students[0], { path: `/call/${lesson.id}`, beforeLoad: denyPermissions('camera') }),
  ]);
  await host.joinLesson(lesson, { camera: true });

  await expect(student.page.getByText('Camera access is off')).toBeVisible();
  await expect(student.page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await student.page.getByRole('button', { name: 'Join with audio only' }).click();
  await student.page.getByRole('button', { name: 'Unmute' }).click();

  await host.expectAudioFrom(1);
  await student.expectAudioFrom(1);
  await student.expectVideoFrom(1);
  const { inboundTracks } = await host.getRtcStats();
  expect(inboundTracks.map(({ kind }) => kind)).toEqual(['audio']);
});

test('the chosen background is in the video that the teacher receives', async ({
  school,
  openClient,
}) => {
  const { teacher, students, lesson } = await school.createClassroom({
    studentCount: 1,
    status: 'live',
  });
  const [host, student] = await Promise.all([openClient(teacher), openClient(students[0])]);
  await host.joinLesson(lesson);

  await student.enterLobby(lesson, { camera: true });
  await student.page.getByRole('radio', { name: 'Space' }).click();
  await student.page.getByRole('button', { name: 'Join lesson' }).click();
  await host.expectVideoFrom(1);

  // The portraits' own rooms are light, and the top of this picture is a night sky.
  const cornerBrightness = await host.page.locator('video').evaluate((video: HTMLVideoElement) => {
    const context = new OffscreenCanvas(1, 1).getContext('2d')!;
    context.drawImage(video, 0, 0, 16, 16, 0, 0, 1, 1);
    const [red, green, blue] = context.getImageData(0, 0, 1, 1).data;
    return (red + green + blue) / 3;
  });
  expect(cornerBrightness).toBeGreaterThan(10);
  expect(cornerBrightness).toBeLessThan(90);
});
