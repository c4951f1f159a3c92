import { test as baseTest } from '@playwright/test';
import path from 'node:path';

import type { Environment } from '../../dev/stack/run-command';
import type { Service } from '../../dev/stack/service';
import { type Stack, startTemporaryStack } from '../../dev/stack/temporary-stack';
import { Client, type ClientOptions } from './client';
import { Mailbox } from './mailbox';
import { School, type TestUser } from './school';
import { SocketClient } from './socket-client';
import { type PublisherOptions, startVideoPublishers } from './video-publishers';

export { expect } from '@playwright/test';
export type { Client, Mailbox, School, SocketClient, Stack, TestUser };
export type { Classroom } from './school';

export type OpenClient = (user: TestUser | null, options?: ClientOptions) => Promise<Client>;

interface WorkerFixtures {
  serverEnvironment: Environment;
  hasDatabaseProxy: boolean;
  hasMediaTcpPort: boolean;
  stack: Stack;
  school: School;
}

interface TestFixtures {
  mailbox: Mailbox;
  /** Opens the app in a new browser context, signed in unless `user` is null. */
  openClient: OpenClient;
  /** Connects a client that has a socket but no browser and no media. */
  connectSocket: (identity: TestUser | { accessToken: string }) => Promise<SocketClient>;
  /** Joins users who publish looped video and audio without a browser. */
  publishVideo: (
    lesson: { id: string },
    users: TestUser[],
    options?: PublisherOptions,
  ) => Promise<Service>;
}

/** Tests of one worker share a stack, so each creates its own users and lessons. */
export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  serverEnvironment: [{}, { option: true, scope: 'worker' }],
  hasDatabaseProxy: [false, { option: true, scope: 'worker' }],
  hasMediaTcpPort: [false, { option: true, scope: 'worker' }],

  stack: [
    async ({ serverEnvironment, hasDatabaseProxy, hasMediaTcpPort }, provide, workerInfo) => {
      const stack = await startTemporaryStack({
        serverEnvironment,
        hasDatabaseProxy,
        hasMediaTcpPort,
        logDirectory: path.join(workerInfo.project.outputDir, `stack-${workerInfo.workerIndex}`),
      });
      await provide(stack);
      await stack.stop();
    },
    { scope: 'worker' },
  ],

  school: [
    async ({ stack }, provide) => {
      const school = new School(stack);
      await provide(school);
      await school.close();
    },
    { scope: 'worker' },
  ],

  mailbox: async ({ stack }, provide) => provide(new Mailbox(stack.mailDirectory)),

  openClient: async ({ browser, stack, school }, provide) => {
    const clients: Client[] = [];
    await provide(async (user, options) => {
      const session = user && (await school.signIn(user));
      const client = await Client.open(browser, stack, session, options);
      clients.push(client);
      return client;
    });
    await Promise.all(clients.map((client) => client.close()));
  },

  connectSocket: async ({ stack, school }, provide) => {
    const clients: SocketClient[] = [];
    await provide(async (identity) => {
      const { accessToken } = 'accessToken' in identity ? identity : await school.signIn(identity);
      const client = await SocketClient.connect(stack.apiUrl, accessToken);
      clients.push(client);
      return client;
    });
    clients.forEach((client) => client.disconnect());
  },

  publishVideo: async ({ stack }, provide) => {
    const simulators: Service[] = [];
    await provide(async (lesson, users, options) => {
      const simulator = await startVideoPublishers(stack, lesson, users, options);
      simulators.push(simulator);
      return simulator;
    });
    await Promise.all(simulators.map((simulator) => simulator.kill()));
  },
});
