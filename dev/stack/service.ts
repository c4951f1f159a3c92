import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Environment } from './run-command';
import { waitUntil } from './wait-until';

export interface ServiceOptions {
  name: string;
  executable: string;
  args?: string[];
  environment?: Environment;
  /** stdout and stderr are appended to `<name>.log` in this directory. */
  logDirectory: string;
  /** start() resolves once this URL answers with a 2xx status. */
  readinessUrl?: string;
}

const runningChildren = new Set<ChildProcess>();
process.on('exit', () => runningChildren.forEach((child) => child.kill('SIGKILL')));

export async function isUrlReady(url: string): Promise<boolean> {
  try {
    return (await fetch(url, { signal: AbortSignal.timeout(5_000) })).ok;
  } catch {
    return false;
  }
}

/** A child process that can be killed and started again. It never outlives this process. */
export class Service {
  readonly logFile: string;
  private child?: ChildProcess;

  constructor(private readonly options: ServiceOptions) {
    this.logFile = path.join(options.logDirectory, `${options.name}.log`);
  }

  get pid(): number | undefined {
    return this.child?.pid;
  }

  get isRunning(): boolean {
    return this.child !== undefined && runningChildren.has(this.child);
  }

  async start(): Promise<void> {
    const { name, executable, args = [], environment, readinessUrl } = this.options;
    const logDescriptor = openSync(this.logFile, 'a');
    const child = spawn(executable, args, {
      env: { ...process.env, ...environment },
      stdio: ['ignore', logDescriptor, logDescriptor],
    });
    closeSync(logDescriptor);
    await once(child, 'spawn');
    this.child = child;
    runningChildren.add(child);
    child.once('exit', () => runningChildren.delete(child));
    if (!readinessUrl) return;

    await waitUntil(`${name} at ${readinessUrl}`, () => {
      if (!this.isRunning) throw new Error(`${name} exited: ${this.readLastLogLine()}`);
      return isUrlReady(readinessUrl);
    });
  }

  /** Sends the signal and waits for the exit. The default signal simulates a crash. */
  async kill(signal: NodeJS.Signals = 'SIGKILL'): Promise<void> {
    if (!this.child || !this.isRunning) return;
    this.child.kill(signal);
    await once(this.child, 'exit');
  }

  readLog(): string {
    return readFileSync(this.logFile, 'utf8');
  }

  private readLastLogLine(): string {
    return `${this.readLog().trim().split('\n').at(-1)} (full log: ${this.logFile})`;
  }
}
