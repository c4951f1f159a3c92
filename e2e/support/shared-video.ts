import type { BrowserContext, Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** The browser never resolves this host: `serveVideoFiles` answers for it. */
export const VIDEO_ORIGIN = 'https://media.example';
export const VIDEO_DURATION_SEC = 240;

/** A planet in orbit around a star, as an ffmpeg filter graph. */
const ORBIT_FILTER = [
  `color=0x14163A:s=480x270:r=2:d=${VIDEO_DURATION_SEC}[sky]`,
  `color=0xFDE68A:s=96x96:d=1:r=1,format=rgba,geq=r=253:g=230:b=138:a='255*clip(47-hypot(X-48,Y-48),0,1)'[star]`,
  `color=0x38BDF8:s=32x32:d=1:r=1,format=rgba,geq=r=56:g=189:b=248:a='255*clip(15-hypot(X-16,Y-16),0,1)'[planet]`,
  `[sky][star]overlay=192:87[scene]`,
  `[scene][planet]overlay=224+170*cos(t/9):119+90*sin(t/9),format=yuv420p`,
].join(';');

let video: Buffer | undefined;

function renderVideo(): Buffer {
  const directory = mkdtempSync(path.join(tmpdir(), 'klasno-video-'));
  const file = path.join(directory, 'orbit.webm');
  const codec = [
    '-c:v',
    'libvpx',
    '-deadline',
    'realtime',
    '-cpu-used',
    '8',
    '-threads',
    '1',
    '-g',
    '4',
  ];
  execFileSync('ffmpeg', ['-v', 'error', '-filter_complex', ORBIT_FILTER, ...codec, file]);
  const bytes = readFileSync(file);
  rmSync(directory, { recursive: true });
  return bytes;
}

/** Serves one seekable video at every path of VIDEO_ORIGIN, except a path with "missing". */
export async function serveVideoFiles(context: BrowserContext): Promise<void> {
  const bytes = (video ??= renderVideo());
  await context.route(`${VIDEO_ORIGIN}/**`, (route) => {
    if (route.request().url().includes('missing')) return route.fulfill({ status: 404 });
    const start = Number(/\d+/.exec(route.request().headers().range ?? '')?.[0] ?? 0);
    return route.fulfill({
      status: 206,
      body: bytes.subarray(start),
      contentType: 'video/webm',
      headers: { 'Content-Range': `bytes ${start}-${bytes.length - 1}/${bytes.length}` },
    });
  });
}

export async function shareVideo(page: Page, url: string): Promise<void> {
  await page.getByTestId('tools-button').click();
  await page.getByTestId('shared-video-tool').click();
  await page.getByLabel('Video link').fill(url);
  await page.getByRole('button', { name: 'Play for everyone' }).click();
}
