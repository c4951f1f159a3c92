import { randomUUID } from 'node:crypto';
import { io, type Socket } from 'socket.io-client';

import type { Schema } from './schema';

type ClientEvents = Required<Schema<'ClientEvents'>>;
type ServerEvents = Required<Schema<'ServerEvents'>>;
type EventReplies = Required<Schema<'EventReplies'>>;
type Reply<Name> = Name extends keyof EventReplies ? EventReplies[Name] : undefined;

export interface Acknowledgement<Data> {
  data?: Data;
  error?: Schema<'Error'>;
}

const ACK_TIMEOUT_MS = 30_000;

/** A participant without a browser or media. It records every event and never reconnects. */
export class SocketClient {
  readonly deviceId = randomUUID();
  private readonly events: { name: string; payload: unknown }[] = [];

  private constructor(readonly socket: Socket) {
    socket.onAny((name: string, payload: unknown) => this.events.push({ name, payload }));
  }

  static async connect(apiUrl: string, accessToken: string): Promise<SocketClient> {
    const socket = io(apiUrl, {
      auth: { token: accessToken },
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
    });
    const client = new SocketClient(socket);
    await new Promise<void>((resolve, reject) => {
      socket.once('connect', resolve).once('connect_error', reject);
    });
    return client;
  }

  /** The latest room:snapshot. */
  get snapshot(): Schema<'RoomSnapshot'> {
    const snapshot = this.getEvents('room:snapshot').at(-1);
    if (!snapshot) throw new Error('the client has received no room:snapshot');
    return snapshot;
  }

  /** Returns the payloads received so far under `name`, oldest first. */
  getEvents<Name extends keyof ServerEvents>(name: Name): ServerEvents[Name][] {
    return this.events
      .filter((event) => event.name === name)
      .map((event) => event.payload as ServerEvents[Name]);
  }

  emitWithAck<Name extends keyof ClientEvents>(
    name: Name,
    payload: ClientEvents[Name],
  ): Promise<Acknowledgement<Reply<Name>>> {
    return this.socket.timeout(ACK_TIMEOUT_MS).emitWithAck(name as string, payload);
  }

  /** Returns the acknowledgement's data, and rejects if the server refuses the command. */
  async send<Name extends keyof ClientEvents>(
    name: Name,
    payload: ClientEvents[Name],
  ): Promise<Reply<Name>> {
    const { data, error } = await this.emitWithAck(name, payload);
    if (error) throw new Error(`${name} failed with ${error.code}: ${error.message}`);
    return data as Reply<Name>;
  }

  async joinRoom(roomId: string): Promise<Schema<'RoomSnapshot'>> {
    await this.send('room:join', { roomId, deviceId: this.deviceId });
    return this.snapshot;
  }

  disconnect(): void {
    this.socket.disconnect();
  }
}
