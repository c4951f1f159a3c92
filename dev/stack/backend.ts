import { randomBytes } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { buildMediaServer, getProgramPath } from './go-builds';
import {
  createMediaServerConfig,
  listMediaParticipants,
  type MediaServerSettings,
} from './media-server';
import type { Ports } from './ports';
import { type CommandResult, type Environment, runCommand } from './run-command';
import { Service } from './service';

export const LOOPBACK_HOST = '127.0.0.1';

export interface BackendOptions {
  databaseUrl: string;
  /** The IP address that the API and the media server bind and advertise. */
  host: string;
  ports: Ports;
  allowedOrigins: string[];
  /** Receives the server's files and the mail sink's messages. */
  stateDirectory: string;
  logDirectory: string;
  /** Overrides of the server's settings. */
  serverEnvironment?: Environment;
}

/** The API server, the media server and the mail sink, configured to work together. */
export interface Backend {
  apiUrl: string;
  metricsUrl: string;
  inboxUrl: string;
  ports: Ports;
  dataDirectory: string;
  mailDirectory: string;
  logDirectory: string;
  serverEnvironment: Environment;
  server: Service;
  mediaServer: Service;
  start(): Promise<void>;
  stop(): Promise<void>;
  /** Runs an operator command of the server's executable with the server's settings. */
  runCommand(args: string[]): Promise<CommandResult>;
  listMediaParticipants(): Promise<string[]>;
}

export function createSecret(): string {
  return randomBytes(32).toString('hex');
}

/** The programs `klasno` and `mailsink` must be built before start() is called. */
export async function createBackend(options: BackendOptions): Promise<Backend> {
  const { host, ports, stateDirectory, logDirectory } = options;
  const apiUrl = `http://${host}:${ports.api}`;
  const inboxUrl = `http://${LOOPBACK_HOST}:${ports.inbox}`;
  const smtpAddress = `${LOOPBACK_HOST}:${ports.smtp}`;
  const dataDirectory = path.join(stateDirectory, 'files');
  const mailDirectory = path.join(stateDirectory, 'mail');
  for (const directory of [dataDirectory, mailDirectory, logDirectory]) {
    mkdirSync(directory, { recursive: true });
  }

  const media: MediaServerSettings = { host, ports, apiKey: 'dev', apiSecret: createSecret() };
  const serverEnvironment = {
    DATABASE_URL: options.databaseUrl,
    LISTEN_ADDRESS: `${host}:${ports.api}`,
    METRICS_ADDRESS: `${LOOPBACK_HOST}:${ports.metrics}`,
    PUBLIC_URL: apiUrl,
    ALLOWED_ORIGINS: options.allowedOrigins.join(','),
    TOKEN_SECRET: createSecret(),
    DATA_DIRECTORY: dataDirectory,
    LIVEKIT_URL: `ws://${host}:${ports.media}`,
    LIVEKIT_API_KEY: media.apiKey,
    LIVEKIT_API_SECRET: media.apiSecret,
    SMTP_URL: `smtp://${smtpAddress}`,
    MAIL_FROM: 'Klasno <no-reply@klasno.test>',
    SCHOOL_EMAIL: 'office@klasno.test',
    ...options.serverEnvironment,
  };

  const server = new Service({
    name: 'server',
    executable: getProgramPath('klasno'),
    args: ['serve'],
    environment: serverEnvironment,
    readinessUrl: `${apiUrl}/health`,
    logDirectory,
  });
  const mediaServer = new Service({
    name: 'media-server',
    executable: await buildMediaServer(),
    environment: { LIVEKIT_CONFIG: createMediaServerConfig(media) },
    readinessUrl: `http://${host}:${ports.media}`,
    logDirectory,
  });
  const mailSink = new Service({
    name: 'mail-sink',
    executable: getProgramPath('mailsink'),
    args: ['-smtp', smtpAddress, '-http', new URL(inboxUrl).host, '-directory', mailDirectory],
    readinessUrl: inboxUrl,
    logDirectory,
  });
  const services = [server, mediaServer, mailSink];

  return {
    apiUrl,
    metricsUrl: `http://${serverEnvironment.METRICS_ADDRESS}/metrics`,
    inboxUrl,
    ports,
    dataDirectory,
    mailDirectory,
    logDirectory,
    serverEnvironment,
    server,
    mediaServer,
    async start() {
      await Promise.all(services.map((service) => service.start()));
    },
    async stop() {
      await Promise.all(services.map((service) => service.kill()));
    },
    runCommand: (args) =>
      runCommand(getProgramPath('klasno'), args, { environment: serverEnvironment }),
    listMediaParticipants: () => listMediaParticipants(media),
  };
}
