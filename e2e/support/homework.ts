import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { Schema } from '../harness/schema';
import type { School, TestUser } from '../harness/school';

const HOUR_MS = 3_600_000;

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function buildFile(name: string, sizeBytes = 1000): TestFile {
  return { name, mimeType: 'application/pdf', buffer: Buffer.alloc(sizeBytes, name) };
}

export function uploadFile(
  school: School,
  owner: TestUser,
  { name, mimeType, buffer }: TestFile,
): Promise<Schema<'FileRef'>> {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(buffer)], { type: mimeType }), name);
  return school.request(owner, 'POST', '/files', form);
}

export function assignHomework(
  school: School,
  { teacher, classId }: { teacher: TestUser; classId: string },
  options: Partial<Schema<'HomeworkInput'>> & { dueInHours?: number } = {},
): Promise<Schema<'Homework'>> {
  const { dueInHours = 24, ...input } = options;
  return school.request(teacher, 'PUT', `/homework/${randomUUID()}`, {
    title: 'Right triangles',
    body: 'Solve tasks 1–5 from the worksheet. Draw each triangle and label its sides.',
    classId,
    dueAt: new Date((Math.round(Date.now() / HOUR_MS) + dueInHours) * HOUR_MS),
    fileIds: [],
    ...input,
  });
}

export function submitAnswer(
  school: School,
  student: TestUser,
  homework: { id: string },
  text: string,
  files: { id: string }[] = [],
): Promise<Schema<'Submission'>> {
  const fileIds = files.map(({ id }) => id);
  return school.request(student, 'POST', `/homework/${homework.id}/submit`, { text, fileIds });
}

/** Presses `buttonName` and answers the picker that it opens. */
export async function pickFiles(page: Page, files: TestFile[], buttonName = 'File'): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await (await chooser).setFiles(files);
}

export async function limitUploadRate(page: Page, bytesPerSecond: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: bytesPerSecond,
  });
}
