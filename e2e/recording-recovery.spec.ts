import { readdirSync } from 'node:fs';
import path from 'node:path';

import { expect, test as baseTest, type Stack, type TestUser } from './harness';
import {
  getLatestRecordingId,
  getSegmentDirectory,
  inspectVideo,
  waitForCapture,
  waitUntilReady,
} from './support/recordings';

const CAPTURE_SEC = 4;
/** The wait for the first keyframe takes a part of the capture. */
const MIN_CAMERA_SEC = 2;

interface RunningCapture {
  teacher: TestUser;
  lessonId: string;
  recordingId: string;
}

function countVideoSegments(stack: Stack, recordingId: string): number {
  const names = readdirSync(getSegmentDirectory(stack, recordingId));
  return names.filter((name) => name.endsWith('video.segment')).length;
}

const test = baseTest.extend<{ capture: RunningCapture }>({
  capture: async ({ school, stack, connectSocket, publishVideo }, provide) => {
    const { teacher, lesson } = await school.createClassroom({
      recordingEnabled: true,
    });
    await school.request(teacher, 'POST', `/lessons/${lesson.id}/open`);
    const host = await connectSocket(teacher);
    await host.joinRoom(lesson.id);
    await host.send('recording:state', { roomId: lesson.id, isRecording: true });
    const recordingId = await getLatestRecordingId(school, teacher);
    // The publisher replaces the socket as the host's device.
    await publishVideo(lesson, [teacher]);
    await expect.poll(() => countVideoSegments(stack, recordingId)).toBe(1);
    await waitForCapture(stack, recordingId, CAPTURE_SEC);
    await provide({ teacher, lessonId: lesson.id, recordingId });
    await school.request(teacher, 'POST', `/lessons/${lesson.id}/end`);
  },
});

test.use({
  serverEnvironment: { FFMPEG_PATH: path.join(__dirname, 'support', 'real-time-ffmpeg.sh') },
});

async function expectPlayable(playbackUrl: string): Promise<void> {
  const { cameraSec, hasSound } = await inspectVideo(playbackUrl);
  expect(cameraSec).toBeGreaterThanOrEqual(MIN_CAMERA_SEC);
  expect(hasSound).toBe(true);
}

test('killing the server during a render leaves a playable recording', async ({
  school,
  stack,
  capture,
}) => {
  const { teacher, lessonId, recordingId } = capture;
  const listSegmentFiles = (): string[] =>
    readdirSync(getSegmentDirectory(stack, recordingId), { recursive: true, encoding: 'utf8' });
  await school.request(teacher, 'POST', `/lessons/${lessonId}/end`);
  await expect
    .poll(listSegmentFiles, { intervals: [50] })
    .toContainEqual(expect.stringMatching(/video\.mp4$/));

  await stack.server.kill();
  const rows = await school.query('SELECT status FROM recordings WHERE id = $1', [recordingId]);
  expect(rows).toEqual([{ status: 'processing' }]);
  await stack.server.start();

  await expectPlayable((await waitUntilReady(school, teacher, recordingId)).playbackUrl);
});

test('killing the server during a capture leaves a playable recording', async ({
  school,
  stack,
  capture,
}) => {
  await stack.server.kill();
  await stack.server.start();

  const { recording, playbackUrl } = await waitUntilReady(
    school,
    capture.teacher,
    capture.recordingId,
  );
  expect(recording.durationSec).toBeGreaterThanOrEqual(CAPTURE_SEC);
  await expectPlayable(playbackUrl);
});

test('a capture continues after the media server restarts', async ({
  stack,
  capture,
  publishVideo,
}) => {
  await stack.mediaServer.kill();
  await stack.mediaServer.start();
  await publishVideo({ id: capture.lessonId }, [capture.teacher]);

  await expect.poll(() => countVideoSegments(stack, capture.recordingId)).toBeGreaterThan(1);
});
