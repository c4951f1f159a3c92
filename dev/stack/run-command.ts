import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

export type Environment = Record<string, string>;

export interface CommandOptions {
  cwd?: string;
  /** Added to this process's environment. */
  environment?: Environment;
}

export interface CommandResult {
  exitCode: number | null;
  stdout: string;
  stderr: string;
}

/** Runs a command to its end. Rejects only if the executable cannot be started. */
export async function runCommand(
  executable: string,
  args: string[],
  { cwd, environment }: CommandOptions = {},
): Promise<CommandResult> {
  const child = spawn(executable, args, {
    cwd,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const [stdout, stderr] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { exitCode: child.exitCode, stdout, stderr };
}

/** Returns the command's trimmed stdout. Rejects with its output unless it exits with code 0. */
export async function getCommandOutput(
  executable: string,
  args: string[],
  options?: CommandOptions,
): Promise<string> {
  const { exitCode, stdout, stderr } = await runCommand(executable, args, options);
  if (exitCode === 0) return stdout.trim();
  const output = `${stdout}${stderr}`.trim();
  throw new Error(`${[executable, ...args].join(' ')} exited with code ${exitCode}: ${output}`);
}
