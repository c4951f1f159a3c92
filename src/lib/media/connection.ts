import {
  ConnectionState,
  DisconnectReason,
  type Room,
  type RoomConnectOptions,
  RoomEvent,
  type RoomOptions,
} from 'livekit-client';

import type { Schema } from '@/lib/api';

import type { ConnectionStatus } from './media-store';

export type MediaAccess = Schema<'MediaAccess'>;

/** The last delay repeats until the connection is closed. */
const RETRY_DELAYS_MS = [0, 250, 500, 750];

/** A younger attempt is probably about to succeed, so it is not abandoned for a new one. */
const MIN_ATTEMPT_AGE_MS = 1000;

const ROOM_OPTIONS: RoomOptions = {
  adaptiveStream: false,
  dynacast: true,
  stopLocalTrackOnUnpublish: false,
  // The SDK resumes once. Its later attempts cannot be interrupted when the network returns, and
  // they reuse a token that a restarted media server refuses, so this class makes them instead.
  reconnectPolicy: { nextRetryDelayInMs: ({ retryCount }) => (retryCount === 0 ? 0 : null) },
};

const CONNECT_OPTIONS: RoomConnectOptions = {
  autoSubscribe: false,
  maxRetries: 0,
  websocketTimeout: 8000,
};

export interface ConnectionOptions {
  createRoom(options: RoomOptions): Room;
  /** Resolves to null if another device has replaced this one. */
  fetchAccess(): Promise<MediaAccess | null>;
  /** Resolves when the device is ready to play audio. */
  waitForAudio(): Promise<void>;
  /** Called before each room connects. The returned function is called when it is discarded. */
  attachRoom(room: Room): () => void;
  onStatus(status: ConnectionStatus): void;
}

/**
 * livekit-client does not close an engine that never got a join reply, so each refused or aborted
 * attempt would leave a peer connection and an interval. It has no public API to close them.
 */
async function disconnectRoom(room: Room, firstEngine: Room['engine']): Promise<void> {
  await room.disconnect(false);
  firstEngine.cleanupLossyDataStats();
  await firstEngine.cleanupPeerConnections();
}

/** Keeps one connection to the caller's current space until `close`. */
export class Connection {
  private current: { room: Room; firstEngine: Room['engine']; detach(): void } | null = null;
  private access: MediaAccess | null = null;
  private status: ConnectionStatus = 'idle';
  private failureCount = 0;
  /** Increases whenever pending work becomes obsolete. */
  private generation = 0;
  private attemptStartMs = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: ConnectionOptions) {}

  get room(): Room | null {
    return this.current?.room ?? null;
  }

  /** Connects to `access.spaceId`, and leaves a working connection to that space untouched. */
  open(access: MediaAccess): void {
    const isSameSpace = this.access?.spaceId === access.spaceId;
    this.access = access;
    if (!isSameSpace) {
      this.failureCount = 0;
      this.setStatus('connecting');
    } else if (this.status === 'connected' || this.status === 'connecting') {
      if (this.current) return;
    } else if (this.hasRecentAttempt()) {
      return;
    }
    void this.connect(access);
  }

  /** Reconnects now. A working connection is kept unless `hasAddressChanged`. */
  handleNetworkChange(hasAddressChanged: boolean): void {
    if (!this.access || this.hasRecentAttempt()) return;
    if (this.status === 'connected' && !hasAddressChanged) return;
    this.setStatus('reconnecting');
    void this.reconnect();
  }

  close(status: 'idle' | 'replaced' = 'idle'): void {
    this.cancelPendingWork();
    this.access = null;
    this.setStatus(status);
  }

  private hasRecentAttempt(): boolean {
    const isConnecting =
      this.room?.state === ConnectionState.Connecting ||
      this.room?.state === ConnectionState.Disconnected;
    return isConnecting && Date.now() - this.attemptStartMs < MIN_ATTEMPT_AGE_MS;
  }

  private cancelPendingWork(): number {
    clearTimeout(this.retryTimer);
    const previous = this.current;
    this.current = null;
    if (previous) {
      previous.room.removeAllListeners();
      previous.detach();
      disconnectRoom(previous.room, previous.firstEngine).catch((error: unknown) =>
        console.warn('Leaving the media room failed', error),
      );
    }
    return ++this.generation;
  }

  private async connect(access: MediaAccess): Promise<void> {
    const generation = this.cancelPendingWork();
    const room = this.options.createRoom(ROOM_OPTIONS);
    this.attemptStartMs = Date.now();
    // The room replaces its engine after a failed attempt.
    this.current = { room, firstEngine: room.engine, detach: this.options.attachRoom(room) };
    room.on(RoomEvent.ConnectionStateChanged, (state) => this.handleState(state));
    room.on(RoomEvent.Disconnected, (reason) => this.handleDisconnect(reason));

    try {
      await this.options.waitForAudio();
      if (generation !== this.generation) return;
      await room.connect(access.url, access.token, CONNECT_OPTIONS);
    } catch {
      if (generation === this.generation) this.scheduleRetry();
    }
  }

  private handleState(state: ConnectionState): void {
    if (state === ConnectionState.Connected) {
      this.failureCount = 0;
      this.setStatus('connected');
    } else if (
      state === ConnectionState.Reconnecting ||
      state === ConnectionState.SignalReconnecting
    ) {
      this.setStatus('reconnecting');
    }
  }

  private handleDisconnect(reason: DisconnectReason | undefined): void {
    if (reason === DisconnectReason.DUPLICATE_IDENTITY) this.close('replaced');
    else this.scheduleRetry();
  }

  private scheduleRetry(): void {
    this.cancelPendingWork();
    // A group move can close the old space before its snapshot arrives, which is no outage.
    const isOutage = this.failureCount > 0 || this.status === 'reconnecting';
    this.setStatus(isOutage ? 'reconnecting' : 'connecting');
    const delayMs = RETRY_DELAYS_MS[Math.min(this.failureCount, RETRY_DELAYS_MS.length - 1)];
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => void this.reconnect(), delayMs);
  }

  private async reconnect(): Promise<void> {
    const generation = this.cancelPendingWork();
    // While the API is down, the media server may still accept the last token.
    const access = await this.options.fetchAccess().catch(() => this.access);
    if (generation !== this.generation) return;
    if (access === null) return this.close('replaced');
    this.access = access;
    await this.connect(access);
  }

  private setStatus(status: ConnectionStatus): void {
    if (status === this.status) return;
    this.status = status;
    this.options.onStatus(status);
  }
}
