import type { BrowserContext } from '@playwright/test';
import { createSocket, type RemoteInfo, type Socket as UdpSocket } from 'node:dgram';
import { once } from 'node:events';
import type { Socket } from 'node:net';

import { LOOPBACK_HOST } from '../../dev/stack/backend';
import { type Address, TcpProxy } from '../../dev/stack/tcp-proxy';

const IP_AND_UDP_HEADER_BYTES = 28;
const SOCKS_NO_AUTHENTICATION = Buffer.from([5, 0]);
const SOCKS_SUCCEEDED = Buffer.from([5, 0, 0, 1, 0, 0, 0, 0, 0, 0]);

/** Answers a SOCKS5 handshake. The target is the requested port on loopback, whatever the host. */
async function acceptSocksRequest(client: Socket): Promise<Address> {
  await once(client, 'data');
  client.write(SOCKS_NO_AUTHENTICATION);
  const [request] = (await once(client, 'data')) as [Buffer];
  client.write(SOCKS_SUCCEEDED);
  return { host: LOOPBACK_HOST, port: request.readUInt16BE(request.length - 2) };
}

/** Forwards datagrams to one loopback port, from a separate socket for each sender. */
class UdpRelay {
  isCut = false;
  byteCount = 0;
  private readonly listener = createSocket('udp4');
  private readonly upstreams = new Map<string, UdpSocket>();

  constructor(private readonly targetPort: number) {}

  async start(): Promise<number> {
    this.listener.on('message', (datagram, sender) => {
      if (!this.isCut)
        this.forward(datagram, this.getUpstream(sender), this.targetPort, LOOPBACK_HOST);
    });
    await once(this.listener.bind(0, LOOPBACK_HOST), 'listening');
    return this.listener.address().port;
  }

  close(): void {
    this.isCut = true;
    [this.listener, ...this.upstreams.values()].forEach((socket) => socket.close());
  }

  private forward(datagram: Buffer, socket: UdpSocket, port: number, host: string): void {
    this.byteCount += datagram.length + IP_AND_UDP_HEADER_BYTES;
    socket.send(datagram, port, host);
  }

  private getUpstream({ address, port }: RemoteInfo): UdpSocket {
    const key = `${address}:${port}`;
    let upstream = this.upstreams.get(key);
    if (!upstream) {
      upstream = createSocket('udp4').bind(0, LOOPBACK_HOST);
      upstream.on('message', (datagram) => {
        if (!this.isCut) this.forward(datagram, this.listener, port, address);
      });
      this.upstreams.set(key, upstream);
    }
    return upstream;
  }
}

/**
 * Runs in the page. Makes the relay the only UDP path, as a NAT router is: the media server's
 * candidates point at the relay, and the page reveals no candidate of its own.
 */
function routeMediaThroughRelay(ports: { mediaPort: number; relayPort: number }): void {
  const redirect = (text = ''): string =>
    text.replaceAll(` ${ports.mediaPort} typ host`, ` ${ports.relayPort} typ host`);
  const removeCandidates = ({ type, sdp = '' }: RTCSessionDescriptionInit) => ({
    type,
    sdp: sdp.replaceAll(/^a=candidate:.*\r\n/gm, ''),
  });

  class RelayedPeerConnection extends RTCPeerConnection {
    constructor(configuration?: RTCConfiguration) {
      super(configuration);
      this.addEventListener('icecandidate', (event) => event.stopImmediatePropagation());
    }

    addIceCandidate({ candidate, sdpMid, sdpMLineIndex }: RTCIceCandidateInit): Promise<void> {
      return super.addIceCandidate({ candidate: redirect(candidate), sdpMid, sdpMLineIndex });
    }

    setRemoteDescription({ type, sdp }: RTCSessionDescriptionInit): Promise<void> {
      return super.setRemoteDescription({ type, sdp: redirect(sdp) });
    }
  }
  Object.assign(RelayedPeerConnection.prototype, {
    createOffer(this: RTCPeerConnection, options?: RTCOfferOptions) {
      return createOffer.call(this, options).then(removeCandidates);
    },
    createAnswer(this: RTCPeerConnection) {
      return createAnswer.call(this).then(removeCandidates);
    },
  });
  const { createOffer, createAnswer } = RTCPeerConnection.prototype as Record<
    'createOffer' | 'createAnswer',
    (options?: RTCOfferOptions) => Promise<RTCSessionDescriptionInit>
  >;
  window.RTCPeerConnection = RelayedPeerConnection;
}

/** Carries all the traffic of one browser context: TCP through SOCKS5, media through a UDP relay. */
export class NetworkProxy {
  private constructor(
    private readonly tcpProxy: TcpProxy,
    private readonly udpRelay: UdpRelay,
    private readonly ports: { mediaPort: number; relayPort: number },
  ) {}

  static async start(mediaPort: number): Promise<NetworkProxy> {
    const udpRelay = new UdpRelay(mediaPort);
    const relayPort = await udpRelay.start();
    const tcpProxy = await TcpProxy.start(acceptSocksRequest);
    return new NetworkProxy(tcpProxy, udpRelay, { mediaPort, relayPort });
  }

  /** The size of the UDP packets with their headers, plus the payload of the TCP connections. */
  get byteCount(): number {
    return this.udpRelay.byteCount + this.tcpProxy.byteCount;
  }

  get socksUrl(): string {
    return `socks5://${LOOPBACK_HOST}:${this.tcpProxy.port}`;
  }

  async routeMedia(context: BrowserContext): Promise<void> {
    await context.addInitScript(routeMediaThroughRelay, this.ports);
  }

  cutUdp(): void {
    this.udpRelay.isCut = true;
  }

  cut(): void {
    this.cutUdp();
    this.tcpProxy.cut();
  }

  restore(): void {
    this.udpRelay.isCut = false;
    this.tcpProxy.restore();
  }

  close(): void {
    this.udpRelay.close();
    this.tcpProxy.close();
  }
}
