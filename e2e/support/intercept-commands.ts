import type { BrowserContext } from '@playwright/test';

import type { Schema } from '../harness/schema';

/** A Socket.IO event with an acknowledgement: the packet type 42, an ID, then the event's name. */
const COMMAND_PATTERN = /^42(\d+)\["([^"]+)"/;

interface CommandInterceptor {
  /** A `beforeLoad` hook. */
  install: (context: BrowserContext) => Promise<void>;
  /** Leaves each later command `name` unanswered. */
  drop: (name: string) => void;
  /** Answers each later command `name` with the error `code`. */
  refuse: (name: string, code: Schema<'ErrorCode'>) => void;
}

/** Keeps chosen commands of one client from the server, to hold a loading or an error state. */
export function interceptCommands(): CommandInterceptor {
  const errorCodeByName = new Map<string, Schema<'ErrorCode'> | null>();

  async function install(context: BrowserContext): Promise<void> {
    await context.routeWebSocket(/socket\.io/, (client) => {
      const server = client.connectToServer();
      client.onMessage((message) => {
        const [, acknowledgementId, name] = COMMAND_PATTERN.exec(String(message)) ?? [];
        const code = errorCodeByName.get(name);
        if (code === undefined) return server.send(message);
        if (code === null) return;
        client.send(
          `43${acknowledgementId}${JSON.stringify([{ error: { code, message: code } }])}`,
        );
      });
    });
  }

  return {
    install,
    drop: (name) => void errorCodeByName.set(name, null),
    refuse: (name, code) => void errorCodeByName.set(name, code),
  };
}
