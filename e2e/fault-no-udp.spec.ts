import { test } from './harness';

test.use({ hasMediaTcpPort: true });

test('media connects over TCP when UDP is blocked', async ({
  school,
  openClient,
  publishVideo,
}) => {
  const { teacher, students, lesson } = await school.createClassroom({ status: 'live' });
  await publishVideo(lesson, [teacher]);
  const student = await openClient(students[0], { hasNetworkProxy: true });
  student.blockUdp();

  await student.joinLesson(lesson);

  await student.expectAudioFrom([teacher]);
  await student.expectVideoFrom([teacher]);
});
