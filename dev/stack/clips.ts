import { Resvg } from '@resvg/resvg-js';
import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { cacheDirectory, clipDirectory, devDirectory } from './paths';
import { getCommandOutput } from './run-command';

const PORTRAIT_COUNT = 6;
const DURATION_SEC = 4;
const FRAME_RATE = 15;
const TEACHER_PORTRAIT_NUMBER = 1;

/** Returns the simulcast layers that the app publishes. A host's low layer has a higher bitrate. */
function getVideoLayers(portraitNumber: number): { height: number; bitrate: string }[] {
  return [
    { height: 180, bitrate: portraitNumber === TEACHER_PORTRAIT_NUMBER ? '90k' : '70k' },
    { height: 360, bitrate: '300k' },
  ];
}

function runFfmpeg(args: string[]): Promise<string> {
  return getCommandOutput('ffmpeg', ['-loglevel', 'error', '-y', ...args]);
}

async function renderPortrait(number: number, outputDirectory: string): Promise<void> {
  const name = `portrait-${number}`;
  const outputPrefix = path.join(outputDirectory, name);
  const svg = readFileSync(path.join(devDirectory, 'portraits', `${name}.svg`));
  const image = new Resvg(svg, {
    background: 'white',
    fitTo: { mode: 'width', value: 1360 },
    font: { loadSystemFonts: false },
  });
  writeFileSync(`${outputPrefix}.png`, image.render().asPng());

  // The crop window moves along a closed curve, so the loop has no visible cut.
  const phase = `2*PI*t/${DURATION_SEC}+${number}`;
  const motion = `format=yuv420p,loop=-1:1,crop=1280:720:40+24*sin(${phase}):185+8*sin(2*(${phase}))`;
  for (const { height, bitrate } of getVideoLayers(number)) {
    await runFfmpeg([
      ...['-framerate', `${FRAME_RATE}`, '-i', `${outputPrefix}.png`, '-t', `${DURATION_SEC}`],
      // Sensor-like noise makes the encoder use its whole bitrate, as it does for a camera.
      ...['-vf', `${motion},scale=-2:${height}:flags=area,noise=c0s=6:c0f=t`],
      // A file cannot answer a keyframe request, so it has one keyframe each second.
      ...['-c:v', 'libvpx', '-g', `${FRAME_RATE}`, '-deadline', 'realtime', '-threads', '1'],
      ...['-b:v', bitrate, '-minrate', bitrate, '-maxrate', bitrate, '-bufsize', bitrate],
      `${outputPrefix}-${height}p.ivf`,
    ]);
  }
  await runFfmpeg(['-i', `${outputPrefix}-360p.ivf`, '-c', 'copy', `${outputPrefix}.webm`]);
  rmSync(`${outputPrefix}.png`);
}

/** A quiet hum with the pitch changes and syllable rhythm of speech. */
async function renderVoice(outputDirectory: string): Promise<void> {
  const waveform = '0.08*sin(2*PI*180*t+30*sin(PI*t))*(0.55+0.45*sin(2*PI*3*t))';
  await runFfmpeg([
    ...['-f', 'lavfi', '-i', `aevalsrc=${waveform}:s=48000:d=${DURATION_SEC}`],
    ...['-c:a', 'libopus', '-b:a', '24k', '-vbr', 'off', '-page_duration', '20000'],
    path.join(outputDirectory, 'voice.ogg'),
  ]);
}

/** Renders the looped test tracks from dev/portraits, unless they exist. */
export async function renderClips(): Promise<void> {
  if (existsSync(clipDirectory)) return;
  const temporaryDirectory = path.join(cacheDirectory, 'clips');
  mkdirSync(temporaryDirectory, { recursive: true });
  await Promise.all([
    renderVoice(temporaryDirectory),
    ...Array.from({ length: PORTRAIT_COUNT }, (_, index) =>
      renderPortrait(index + 1, temporaryDirectory),
    ),
  ]);
  mkdirSync(path.dirname(clipDirectory), { recursive: true });
  renameSync(temporaryDirectory, clipDirectory);
}
