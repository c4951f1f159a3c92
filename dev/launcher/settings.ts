import getPort from 'get-port';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { createSecret, LOOPBACK_HOST } from '../stack/backend';
import { devStateDirectory } from '../stack/paths';
import type { Ports } from '../stack/ports';

export interface LauncherSettings {
  /** Whether Expo serves a phone's development build rather than the browser preview. */
  isPhone: boolean;
  hasSimulator: boolean;
  host: string;
  ports: Ports;
  expoPort: number;
  tokenSecret: string;
}

/** Returns LAN_ADDRESS, or else this machine's only non-loopback IPv4 address. */
function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter((entry) => entry.family === 'IPv4' && !entry.internal)
    .map((entry) => entry.address);
  const address = process.env.LAN_ADDRESS ?? (addresses.length === 1 ? addresses[0] : '');
  if (addresses.includes(address)) return address;
  throw new Error(
    `set LAN_ADDRESS to this machine's address on the phone's network (found: ${addresses.join(', ') || 'none'})`,
  );
}

/** The secret is kept on disk, so that sessions and invitation links survive a restart. */
function readTokenSecret(): string {
  const secretFile = path.join(devStateDirectory, 'token-secret');
  if (!existsSync(secretFile)) {
    mkdirSync(devStateDirectory, { recursive: true });
    writeFileSync(secretFile, createSecret(), { mode: 0o600 });
  }
  return readFileSync(secretFile, 'utf8');
}

/** Reads the command line. A port that is in use is replaced by a free one. */
export async function readSettings(): Promise<LauncherSettings> {
  const { values } = parseArgs({
    options: { phone: { type: 'boolean' }, 'no-simulator': { type: 'boolean' } },
  });
  return {
    isPhone: Boolean(values.phone),
    hasSimulator: !values['no-simulator'],
    host: values.phone ? getLanAddress() : LOOPBACK_HOST,
    ports: {
      api: await getPort({ port: 8080 }),
      metrics: await getPort({ port: 9090 }),
      media: await getPort({ port: 7880 }),
      mediaUdp: await getPort({ port: 7882 }),
      mediaTcp: values.phone ? await getPort({ port: 7881 }) : 0,
      smtp: await getPort({ port: 1025 }),
      inbox: await getPort({ port: 8025 }),
    },
    expoPort: await getPort({ port: 8081 }),
    tokenSecret: readTokenSecret(),
  };
}
