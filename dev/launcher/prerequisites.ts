import { runCommand } from '../stack/run-command';

const PREREQUISITES = [
  { executable: 'go', args: ['version'], description: 'Go 1.26 or later' },
  { executable: 'ffmpeg', args: ['-version'], description: 'FFmpeg' },
  { executable: 'ffprobe', args: ['-version'], description: 'FFmpeg' },
];

export async function checkPrerequisites(): Promise<void> {
  for (const { executable, args, description } of PREREQUISITES) {
    await runCommand(executable, args).catch(() => {
      throw new Error(`${executable} is not on PATH; install ${description}`);
    });
  }
}
