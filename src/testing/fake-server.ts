import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { ApiError } from '@/lib/api/api-error';
import type { ClientEventName, ClientEventPayload } from '@/lib/realtime/connection';
import type { ServerEventName, ServerEventPayload } from '@/lib/realtime/server-events';

export interface FakeRequest {
  /** The method and path, such as `GET /lessons`. */
  route: string;
  query: any;
  body: any;
  authorization?: string;
}

type Listener = (...values: any[]) => void;

const UNAUTHENTICATED_CODES = ['unauthenticated', 'session_expired', 'invalid_credentials'];

const requestHandlers = new Map<string, (request: FakeRequest) => unknown>();
const commandHandlers = new Map<string, (payload: any) => unknown>();
let currentSocket: FakeSocket | undefined;
let isSocketReachable = true;

/** Replaces Socket.IO's client in Jest, under the app's own connection code. */
class FakeSocket {
  connected = false;
  active = true;
  private readonly listeners = new Map<string, Listener>();

  on(name: string, listener: Listener): void {
    this.listeners.set(name, listener);
  }

  onAny(listener: Listener): void {
    this.listeners.set('*', listener);
  }

  trigger(name: string, ...values: unknown[]): void {
    this.listeners.get(name)?.(...values);
  }

  connect(): void {
    if (this.connected || !isSocketReachable) return;
    this.connected = true;
    this.trigger('connect');
  }

  disconnect(): void {
    this.connected = false;
    this.trigger('disconnect', 'transport close');
  }

  timeout(): this {
    return this;
  }

  async emitWithAck(name: string, payload: unknown): Promise<unknown> {
    fakeServer.commands.push({ name, payload });
    try {
      return { data: await commandHandlers.get(name)?.(payload) };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return { error: { code: error.code, message: error.message } };
    }
  }
}

/** Stands in for `io()`. Like the real socket, it connects after its listeners are attached. */
export function createFakeSocket(): FakeSocket {
  const socket = new FakeSocket();
  currentSocket = socket;
  void Promise.resolve().then(() => currentSocket === socket && socket.connect());
  return socket;
}

/** An axios adapter. A handler's ApiError becomes the response or network failure of that code. */
export async function handleFakeRequest(
  config: InternalAxiosRequestConfig,
): Promise<AxiosResponse> {
  const request: FakeRequest = {
    route: `${config.method?.toUpperCase()} ${config.url}`,
    query: config.params,
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    authorization: config.headers.Authorization?.toString(),
  };
  fakeServer.requests.push(request);
  const response = { config, headers: {}, statusText: '' };
  try {
    const handler = requestHandlers.get(request.route);
    if (!handler) throw new ApiError('not_found', `no handler for ${request.route}`);
    return { ...response, status: 200, data: await handler(request) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const { code, message } = error;
    if (code === 'network') throw new AxiosError(message, AxiosError.ERR_NETWORK, config);
    if (code === 'timeout') throw new AxiosError(message, AxiosError.ECONNABORTED, config);
    const status = UNAUTHENTICATED_CODES.includes(code) ? 401 : 400;
    const errorResponse = { ...response, status, data: { code, message } };
    throw new AxiosError(message, AxiosError.ERR_BAD_REQUEST, config, undefined, errorResponse);
  }
}

export const fakeServer = {
  requests: [] as FakeRequest[],
  commands: [] as { name: string; payload: unknown }[],

  /** Answers `route`, such as `GET /lessons`. `handler` throws ApiError to refuse. */
  onRequest(route: string, handler: (request: FakeRequest) => unknown): void {
    requestHandlers.set(route, handler);
  },

  /** Answers the command `name`. A command without a handler succeeds with no data. */
  onCommand<Name extends ClientEventName>(
    name: Name,
    handler: (payload: ClientEventPayload<Name>) => unknown,
  ): void {
    commandHandlers.set(name, handler);
  },

  emit<Name extends ServerEventName>(name: Name, payload: ServerEventPayload<Name>): void {
    currentSocket?.trigger('*', name, payload);
  },

  setConnected(isConnected: boolean): void {
    isSocketReachable = isConnected;
    if (isConnected) currentSocket?.connect();
    else currentSocket?.disconnect();
  },

  reset(): void {
    requestHandlers.clear();
    commandHandlers.clear();
    currentSocket = undefined;
    isSocketReachable = true;
    fakeServer.requests.length = 0;
    fakeServer.commands.length = 0;
    const getHealth = (): object => ({ serverTime: new Date().toISOString() });
    fakeServer.onRequest('GET /health', getHealth);
    fakeServer.onCommand('time:sync', getHealth);
  },
};
