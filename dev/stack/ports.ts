import { randomInt } from 'node:crypto';
import getPort from 'get-port';

export interface Ports {
  api: number;
  metrics: number;
  media: number;
  mediaUdp: number;
  /** ICE over TCP. 0 disables it, because LiveKit binds this port on every interface. */
  mediaTcp: number;
  smtp: number;
  inbox: number;
}

/** Picks a port below the ephemeral range, so that no outgoing connection takes it meanwhile. */
export function findFreePort(): Promise<number> {
  return getPort({ port: Array.from({ length: 20 }, () => randomInt(15_000, 32_000)) });
}

export async function findFreePorts(): Promise<Ports> {
  return {
    api: await findFreePort(),
    metrics: await findFreePort(),
    media: await findFreePort(),
    mediaUdp: await findFreePort(),
    mediaTcp: 0,
    smtp: await findFreePort(),
    inbox: await findFreePort(),
  };
}
