import path from 'node:path';

import { cacheDirectory, devDirectory, serverDirectory } from './paths';
import { getCommandOutput } from './run-command';

/** Main packages, by the name of their executable. */
const programDirectories = {
  klasno: path.join(serverDirectory, 'cmd/klasno'),
  mailsink: path.join(devDirectory, 'mailsink'),
  seed: path.join(devDirectory, 'seed'),
  simulator: path.join(devDirectory, 'simulator'),
  loadgen: path.join(devDirectory, 'bench/loadgen'),
};

export type Program = keyof typeof programDirectories;

export function getProgramPath(program: Program): string {
  return path.join(cacheDirectory, 'bin', program);
}

/** Builds the program unless it is up to date, and returns its path. */
export async function buildProgram(program: Program): Promise<string> {
  const outputFile = getProgramPath(program);
  await getCommandOutput('go', ['build', '-buildvcs=false', '-o', outputFile], {
    cwd: programDirectories[program],
  });
  return outputFile;
}

/** Builds the LiveKit version that server/livekit pins into Go's cache, and returns its path. */
export function buildMediaServer(): Promise<string> {
  return getCommandOutput('go', ['tool', '-n', 'server'], {
    cwd: path.join(serverDirectory, 'livekit'),
    environment: { GOTOOLCHAIN: 'go1.27.3', CGO_ENABLED: '0' },
  });
}
