import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { type Backend, createBackend, LOOPBACK_HOST } from './backend';
import { createTemporaryDatabase, dropDatabase } from './database';
import { buildMediaServer, buildProgram } from './go-builds';
import { findFreePort, findFreePorts } from './ports';
import type { Environment } from './run-command';
import { TcpProxy } from './tcp-proxy';
import { exportWebPreview, serveWebPreview } from './web-preview';

export interface StackOptions {
  logDirectory: string;
  serverEnvironment?: Environment;
  /** Routes the server's database connections through `Stack.databaseProxy`. */
  hasDatabaseProxy?: boolean;
  /** Enables ICE over TCP on the media server. */
  hasMediaTcpPort?: boolean;
}

/** A backend on an empty database and free loopback ports, with the browser preview. */
export interface Stack extends Backend {
  webUrl: string;
  databaseUrl: string;
  databaseProxy: TcpProxy;
}

/** Builds everything that startTemporaryStack runs. */
export async function buildStack(): Promise<void> {
  await Promise.all([
    buildProgram('klasno'),
    buildProgram('mailsink'),
    buildMediaServer(),
    exportWebPreview(),
  ]);
}

/** stop() also deletes the database and the files. */
export async function startTemporaryStack(options: StackOptions): Promise<Stack> {
  const databaseUrl = await createTemporaryDatabase();
  const proxiedUrl = new URL(databaseUrl);
  const databaseAddress = { host: proxiedUrl.hostname, port: Number(proxiedUrl.port || 5432) };
  const databaseProxy = await TcpProxy.start(async () => databaseAddress);
  proxiedUrl.host = `${LOOPBACK_HOST}:${databaseProxy.port}`;

  const webPort = await findFreePort();
  const webUrl = `http://${LOOPBACK_HOST}:${webPort}`;
  const webServer = await serveWebPreview(webPort);

  const ports = await findFreePorts();
  if (options.hasMediaTcpPort) ports.mediaTcp = await findFreePort();
  const stateDirectory = mkdtempSync(path.join(tmpdir(), 'klasno-'));
  const backend = await createBackend({
    databaseUrl: options.hasDatabaseProxy ? proxiedUrl.href : databaseUrl,
    host: LOOPBACK_HOST,
    ports,
    allowedOrigins: [webUrl],
    stateDirectory,
    logDirectory: options.logDirectory,
    serverEnvironment: {
      // A low-priority render would starve beside the browsers of a test.
      RECORDING_RENDER_NICENESS: '0',
      RECORDING_MIN_FREE_MB: '100',
      ...options.serverEnvironment,
    },
  });

  async function stop(): Promise<void> {
    await backend.stop();
    webServer.close().closeAllConnections();
    databaseProxy.close();
    await dropDatabase(databaseUrl);
    rmSync(stateDirectory, { recursive: true, force: true });
  }

  try {
    await backend.start();
  } catch (error) {
    await stop();
    throw error;
  }
  return { ...backend, webUrl, databaseUrl, databaseProxy, stop };
}
