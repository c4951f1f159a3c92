import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { clipDirectory } from '../../dev/stack/paths';
import { expect, type School, type Stack, type TestUser } from '../harness';
import type { Schema } from '../harness/schema';

/** The size of the record that a capture appends to its clock segment every second. */
const HEARTBEAT_BYTES = 17;
/** The placeholder's mean brightness is about 35 of 255, and a portrait's about 170. */
const MIN_CAMERA_BRIGHTNESS = 80;
const SILENCE_SAMPLE = 128;
const RENDER_TIMEOUT_MS = 120_000;

async function runFfmpeg(...args: string[]): Promise<Buffer> {
  const options = { encoding: 'buffer', maxBuffer: Infinity } as const;
  return (await promisify(execFile)('ffmpeg', ['-nostdin', '-v', 'error', ...args], options))
    .stdout;
}

export function getSegmentDirectory(stack: Stack, recordingId: string): string {
  return path.join(stack.dataDirectory, 'recordings', 'segments', recordingId);
}

export async function getLatestRecordingId(school: School, viewer: TestUser): Promise<string> {
  const page = await school.request<Schema<'RecordingList'>>(viewer, 'GET', '/recordings');
  return page.recordings[0].id;
}

/** Waits until the running capture has written `durationSec` more seconds to disk. */
export async function waitForCapture(
  stack: Stack,
  recordingId: string,
  durationSec: number,
): Promise<void> {
  const clockPath = path.join(getSegmentDirectory(stack, recordingId), '000000-0-clock.segment');
  const expectedBytes = statSync(clockPath).size + durationSec * HEARTBEAT_BYTES;
  await expect
    .poll(() => statSync(clockPath).size, { intervals: [100] })
    .toBeGreaterThanOrEqual(expectedBytes);
}

export async function waitUntilReady(
  school: School,
  viewer: TestUser,
  recordingId: string,
): Promise<Required<Schema<'RecordingDetail'>>> {
  const getDetail = (): Promise<Required<Schema<'RecordingDetail'>>> =>
    school.request(viewer, 'GET', `/recordings/${recordingId}`);
  await expect
    .poll(async () => (await getDetail()).recording.status, { timeout: RENDER_TIMEOUT_MS })
    .toBe('ready');
  return getDetail();
}

/** Decodes a whole video, and returns how long it shows the camera and whether it has any sound. */
export async function inspectVideo(url: string): Promise<{ cameraSec: number; hasSound: boolean }> {
  const brightnessFilter = 'fps=10,scale=1:1:flags=area,format=gray';
  const brightness = await runFfmpeg('-i', url, '-vf', brightnessFilter, '-f', 'rawvideo', '-');
  const samples = await runFfmpeg('-i', url, '-ar', '8000', '-f', 'u8', '-');
  return {
    cameraSec: brightness.filter((value) => value > MIN_CAMERA_BRIGHTNESS).length / 10,
    hasSound: samples.some((sample) => Math.abs(sample - SILENCE_SAMPLE) > 1),
  };
}

interface StoredRecordingOptions {
  lessonId: string;
  status?: Schema<'RecordingStatus'>;
  durationSec?: number;
  createdAt?: Date;
  portraitNumber?: number;
}

/** Stores a recording of a still portrait without capturing it, and returns its ID. */
export async function storeRecording(
  school: School,
  stack: Stack,
  options: StoredRecordingOptions,
): Promise<string> {
  const {
    status = 'ready',
    durationSec = 60,
    createdAt = new Date(),
    portraitNumber = 1,
  } = options;
  const [id, playbackId] = [randomUUID(), randomUUID()];
  if (status === 'ready') {
    const directory = path.join(stack.dataDirectory, 'recordings', 'media', playbackId);
    mkdirSync(directory, { recursive: true });
    const [thumbnail, frame, video] = ['thumbnail.jpg', 'frame.mp4', 'video.mp4'].map((name) =>
      path.join(directory, name),
    );
    const clip = path.join(clipDirectory, `portrait-${portraitNumber}.webm`);
    await runFfmpeg(
      '-i',
      clip,
      '-frames:v',
      '1',
      thumbnail,
      '-r',
      '1',
      '-t',
      '4',
      '-bf',
      '0',
      frame,
    );
    await runFfmpeg('-stream_loop', '-1', '-i', frame, '-t', `${durationSec}`, '-c', 'copy', video);
  }
  // The render queue skips a capture in progress, so a processing recording keeps its status.
  await school.query(
    `INSERT INTO recordings (id, lesson_id, playback_id, status, is_capturing, duration_ms, created_at)
     VALUES ($1, $2, $3, $4, $4 = 'processing', $5, $6)`,
    [id, options.lessonId, playbackId, status, durationSec * 1000, createdAt],
  );
  return id;
}
