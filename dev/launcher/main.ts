// `npm run dev`: starts the server, the media server, the mail sink, the simulated class and Expo.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import path from 'node:path';

import { type Backend, createBackend, LOOPBACK_HOST } from '../stack/backend';
import { createDatabaseIfMissing, getDevDatabaseUrl } from '../stack/database';
import { buildMediaServer, buildProgram, getProgramPath } from '../stack/go-builds';
import { clipDirectory, devDirectory, devStateDirectory, rootDirectory } from '../stack/paths';
import { runCommand } from '../stack/run-command';
import { isUrlReady, Service } from '../stack/service';
import { waitUntil } from '../stack/wait-until';
import { expoCliPath, expoEnvironment, preparePublicFiles } from '../stack/web-preview';
import { checkPrerequisites } from './prerequisites';
import { type LauncherSettings, readSettings } from './settings';

/** The seed adds a joinable lesson when the previous one is nearly over. */
const RESEED_INTERVAL_MS = 5 * 60_000;

const logDirectory = path.join(devStateDirectory, 'logs');

async function buildPrograms(): Promise<void> {
  console.log('Building the server and the media server. The first build takes a few minutes.');
  await Promise.all([
    ...(['klasno', 'mailsink', 'seed', 'simulator'] as const).map(buildProgram),
    buildMediaServer(),
    preparePublicFiles(),
  ]);
}

/** Returns a consultation's guest link. */
async function seedDatabase(backend: Backend): Promise<URL> {
  const { exitCode, stdout, stderr } = await runCommand(
    getProgramPath('seed'),
    ['-clips', clipDirectory],
    {
      environment: backend.serverEnvironment,
    },
  );
  if (exitCode !== 0) throw new Error(stderr.trim());
  return new URL(stdout);
}

function printAddresses(backend: Backend, settings: LauncherSettings, guestLink: URL): void {
  const previewUrl = `http://localhost:${settings.expoPort}`;
  const appLine = settings.isPhone
    ? `Phone         open the development build and scan Expo's QR code`
    : `App           ${previewUrl}`;
  console.log(`
  ${appLine}
  API           ${backend.apiUrl}
  Mail sink     ${backend.inboxUrl}
  Logs          ${path.relative(rootDirectory, logDirectory)}
  Test logins   student@klasno.test, teacher@klasno.test, mentor@klasno.test
  Password      klasno-dev
  Guest link    ${settings.isPhone ? guestLink.href : previewUrl + guestLink.pathname}

  Ctrl-C stops everything.
`);
}

/** Serves the production entry to a phone, or the dev entry to a browser, until Expo exits. */
async function runExpo(backend: Backend, settings: LauncherSettings): Promise<number> {
  const targetArgs = settings.isPhone ? ['--dev-client', '--lan'] : ['--web', '--localhost'];
  const expo = spawn(
    process.execPath,
    [expoCliPath, 'start', ...targetArgs, '--port', String(settings.expoPort)],
    {
      cwd: settings.isPhone ? rootDirectory : devDirectory,
      stdio: 'inherit',
      env: {
        ...process.env,
        ...expoEnvironment,
        // The browser has its own DevTools, so Expo need not download React Native's.
        ...(!settings.isPhone && { EXPO_UNSTABLE_HEADLESS: '1' }),
        EXPO_PUBLIC_API_URL: backend.apiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: settings.isPhone ? settings.host : 'localhost',
      },
    },
  );
  process.on('exit', () => expo.kill());
  await once(expo, 'exit');
  return expo.exitCode ?? 0;
}

async function main(): Promise<number> {
  const settings = await readSettings();
  await checkPrerequisites();
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await buildPrograms();

  rmSync(logDirectory, { recursive: true, force: true });
  const backend = await createBackend({
    databaseUrl,
    host: settings.host,
    ports: settings.ports,
    allowedOrigins: ['localhost', LOOPBACK_HOST].map(
      (host) => `http://${host}:${settings.expoPort}`,
    ),
    stateDirectory: devStateDirectory,
    logDirectory,
    serverEnvironment: { TOKEN_SECRET: settings.tokenSecret },
  });
  const guestLink = await seedDatabase(backend);
  setInterval(() => seedDatabase(backend).catch(console.error), RESEED_INTERVAL_MS);
  await backend.start();
  if (settings.hasSimulator) {
    await new Service({
      name: 'simulator',
      executable: getProgramPath('simulator'),
      args: ['-api', backend.apiUrl, '-clips', clipDirectory],
      logDirectory,
    }).start();
  }
  const expoExit = runExpo(backend, settings);
  const statusUrl = `http://localhost:${settings.expoPort}/status`;
  const expoReady = waitUntil('Expo', () => isUrlReady(statusUrl), Infinity);
  void expoReady.then(() => printAddresses(backend, settings, guestLink));
  return expoExit;
}

// process.exit runs the exit handlers, which end every child process.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));
main().then(process.exit, (error: Error) => {
  console.error(`npm run dev: ${error.message}`);
  process.exit(1);
});
