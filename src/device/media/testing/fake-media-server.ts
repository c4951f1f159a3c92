import {
  type DisconnectReason,
  LeaveRequest_Action,
  SignalRequest,
  SignalResponse,
  TrackSource,
} from '@livekit/protocol';

import { EMPTY_SDP } from './fake-webrtc-module';

type ResponseMessage = NonNullable<ConstructorParameters<typeof SignalResponse>[0]>['message'];

const NORMAL_CLOSURE = 1000;
const ABNORMAL_CLOSURE = 1006;

/** A WebSocket whose other end speaks enough of LiveKit's signalling for a client to publish. */
class SignalSocket {
  static readonly CLOSED = 3;
  readyState = 0;
  onopen?: () => void;
  onmessage?: (event: { data: ArrayBuffer }) => void;
  onclose?: (event: { code: number; reason: string }) => void;
  readonly token: string | null;
  /** By track ID. */
  readonly publications = new Map<string, { source: TrackSource; isMuted: boolean }>();

  constructor(url: string) {
    this.token = new URL(url).searchParams.get('access_token');
    mediaServer.sockets.push(this);
    setTimeout(() =>
      mediaServer.isAccepting(this) ? this.accept() : this.close(ABNORMAL_CLOSURE),
    );
  }

  addEventListener(): void {}
  removeEventListener(): void {}

  close(code: unknown = NORMAL_CLOSURE): void {
    if (this.readyState === SignalSocket.CLOSED) return;
    this.readyState = SignalSocket.CLOSED;
    setTimeout(() => this.onclose?.({ code: Number(code), reason: '' }));
  }

  send(bytes: ArrayBuffer): void {
    const { message } = SignalRequest.fromBinary(new Uint8Array(bytes));
    if (message.case === 'offer') {
      this.answerOffer(message.value.id);
    } else if (message.case === 'addTrack') {
      const { cid, type, source, muted } = message.value;
      const sid = `TR_${this.publications.size}`;
      this.publications.set(sid, { source, isMuted: muted });
      this.reply({ case: 'trackPublished', value: { cid, track: { sid, type, source, muted } } });
    } else if (message.case === 'mute') {
      Object.assign(this.publications.get(message.value.sid) ?? {}, {
        isMuted: message.value.muted,
      });
    }
  }

  reply(message: ResponseMessage): void {
    const data = new SignalResponse({ message }).toBinary().slice().buffer;
    setTimeout(() => this.readyState === 1 && this.onmessage?.({ data }));
  }

  private answerOffer(id: number): void {
    this.reply({ case: 'answer', value: { type: 'answer', sdp: EMPTY_SDP, id } });
  }

  private accept(): void {
    if (this.readyState === SignalSocket.CLOSED) return;
    this.readyState = 1;
    this.onopen?.();
    if (mediaServer.isSilent) return;
    const participant = { sid: 'PA_self', identity: 'self', permission: { canPublish: true } };
    const serverInfo = { version: '1.14.0', protocol: 17 };
    this.reply({ case: 'join', value: { participant, serverInfo, fastPublish: true } });
    // The client's first offer is in the address.
    this.answerOffer(1);
  }
}

export const mediaServer = {
  sockets: [] as SignalSocket[],
  /** The tokens that it refuses, as a restarted server refuses those of its lost rooms. */
  refusedTokens: new Set<string | null>(),
  /** Whether it accepts a socket without sending the join reply. */
  isSilent: false,

  isAccepting: (socket: SignalSocket): boolean => !mediaServer.refusedTokens.has(socket.token),

  getOpenSocket: (): SignalSocket | undefined =>
    mediaServer.sockets.findLast((socket) => socket.readyState === 1),

  /** The open connection's newest publication of `source`, with its track ID. */
  getPublication(source: 'CAMERA' | 'MICROPHONE') {
    const entries = [...(mediaServer.getOpenSocket()?.publications ?? [])];
    const entry = entries.findLast(([, publication]) => publication.source === TrackSource[source]);
    return entry && { sid: entry[0], ...entry[1] };
  },

  setMicrophoneMuted(muted: boolean): void {
    const sid = mediaServer.getPublication('MICROPHONE')?.sid;
    mediaServer.getOpenSocket()?.reply({ case: 'mute', value: { sid, muted } });
  },

  disconnectClient(reason: DisconnectReason): void {
    const value = { reason, action: LeaveRequest_Action.DISCONNECT };
    mediaServer.getOpenSocket()?.reply({ case: 'leave', value });
  },

  restart(): void {
    mediaServer.sockets.forEach((socket) => mediaServer.refusedTokens.add(socket.token));
    mediaServer.getOpenSocket()?.close(ABNORMAL_CLOSURE);
  },

  reset(): void {
    mediaServer.sockets = [];
    mediaServer.isSilent = false;
    mediaServer.refusedTokens.clear();
    Object.assign(globalThis, { WebSocket: SignalSocket });
  },
};
