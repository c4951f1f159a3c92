import { createHash } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import { createServer, type Server } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';

import { LOOPBACK_HOST } from './backend';
import { renderClips } from './clips';
import { cacheDirectory, devDirectory, publicDirectory, rootDirectory } from './paths';
import { getCommandOutput } from './run-command';

export const expoCliPath = require.resolve('expo/bin/cli');

/** Stops the Expo CLI from contacting Expo's hosts. */
export const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const exportDirectory = path.join(cacheDirectory, 'web');
const sourceHashFile = path.join(exportDirectory, 'source-hash.txt');

/** What the browser bundle is built from, relative to the repository root. */
const SOURCE_PATHS = [
  'app',
  'assets',
  'src',
  'dev/index.tsx',
  'dev/stand-ins',
  'dev/preview',
  'dev/app.config.js',
  'dev/metro.config.js',
  'babel.config.js',
  'tailwind.config.js',
  'global.css',
  'package-lock.json',
];

function listFiles(filePath: string): string[] {
  const stats = fs.statSync(filePath, { throwIfNoEntry: false });
  if (!stats) return [];
  if (stats.isFile()) return [filePath];
  return fs.readdirSync(filePath).flatMap((name) => listFiles(path.join(filePath, name)));
}

function hashSources(): string {
  const hash = createHash('sha256');
  const files = SOURCE_PATHS.flatMap((source) => listFiles(path.join(rootDirectory, source)));
  for (const file of files.filter((name) => !/\.test\.tsx?$/.test(name)).sort()) {
    hash.update(file).update(fs.readFileSync(file));
  }
  return hash.digest('hex');
}

/** Fills dev/public with Skia's WebAssembly build and the looped test tracks. */
export async function preparePublicFiles(): Promise<void> {
  await renderClips();
  for (const fileName of ['canvaskit.js', 'canvaskit.wasm']) {
    const sourceFile = require.resolve(`canvaskit-wasm/bin/full/${fileName}`);
    fs.copyFileSync(sourceFile, path.join(publicDirectory, fileName));
  }
}

/** Exports the dev entry for the browser, unless its sources are unchanged. */
export async function exportWebPreview(): Promise<void> {
  const sourceHash = hashSources();
  const exportedHash = fs.existsSync(sourceHashFile) && fs.readFileSync(sourceHashFile, 'utf8');
  if (exportedHash === sourceHash || (exportedHash && process.env.SKIP_WEB_EXPORT)) return;

  await preparePublicFiles();
  await getCommandOutput(
    process.execPath,
    [expoCliPath, 'export', '--platform', 'web', '--no-minify', '--output-dir', exportDirectory],
    { cwd: devDirectory, environment: expoEnvironment },
  );
  fs.writeFileSync(sourceHashFile, sourceHash);
}

export async function serveWebPreview(port: number): Promise<Server> {
  const server = createServer(sirv(exportDirectory, { dev: true, single: true }));
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return server;
}
