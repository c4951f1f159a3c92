import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { LOOPBACK_HOST } from './backend';

export interface Address {
  host: string;
  port: number;
}

/** Chooses where a connection goes. It may first exchange a handshake with the client. */
type ResolveTarget = (client: Socket) => Promise<Address>;

/** A loopback TCP proxy that can simulate an outage. */
export class TcpProxy {
  /** The payload forwarded so far, in both directions. */
  byteCount = 0;
  private readonly server = createServer({ noDelay: true }, (client) => this.accept(client));
  private readonly sockets = new Set<Socket>();
  private isCut = false;

  private constructor(private readonly resolveTarget: ResolveTarget) {}

  static async start(resolveTarget: ResolveTarget): Promise<TcpProxy> {
    const proxy = new TcpProxy(resolveTarget);
    await once(proxy.server.listen(0, LOOPBACK_HOST), 'listening');
    return proxy;
  }

  get port(): number {
    return (this.server.address() as AddressInfo).port;
  }

  /** Closes every connection, and each new one until restore() is called. */
  cut(): void {
    this.isCut = true;
    this.sockets.forEach((socket) => socket.destroy());
  }

  restore(): void {
    this.isCut = false;
  }

  close(): void {
    this.cut();
    this.server.close();
  }

  private trackSocket(socket: Socket): Socket {
    this.sockets.add(socket);
    socket.on('error', () => socket.destroy());
    socket.on('close', () => this.sockets.delete(socket));
    if (this.isCut) socket.destroy();
    return socket;
  }

  private accept(client: Socket): void {
    if (this.trackSocket(client).destroyed) return;
    this.resolveTarget(client).then(
      (address) => {
        const target = this.trackSocket(connect({ ...address, noDelay: true }));
        client.on('close', () => target.destroySoon());
        target.on('close', () => client.destroySoon());
        client.pipe(target).pipe(client);
        for (const socket of [client, target]) {
          socket.on('data', (chunk) => (this.byteCount += chunk.length));
        }
      },
      () => client.destroy(),
    );
  }
}
