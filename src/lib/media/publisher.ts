import {
  ConnectionState,
  LocalAudioTrack,
  LocalVideoTrack,
  type Room,
  RoomEvent,
  TrackEvent,
  type TrackPublishOptions,
} from 'livekit-client';

import { createReconciler } from './reconciler';

const PUBLISH_RETRY_DELAY_MS = 1000;

export interface PublisherSource {
  getTrack(): MediaStreamTrack | null;
  getOptions(): TrackPublishOptions;
  isOn(): boolean;
  onServerMute(): void;
}

interface Publication {
  track: LocalAudioTrack | LocalVideoTrack;
  options: TrackPublishOptions;
  isMuteRequested: boolean;
}

/** Publishes one device's track in one room, from the first time that the device is on. */
export class Publisher {
  private publication: Publication | null = null;
  private isSignalConnected = false;
  private isDisposed = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  readonly reconcile = createReconciler('publication', () => this.applyState());

  constructor(
    private readonly room: Room,
    private readonly source: PublisherSource,
  ) {
    // Publishing before the transport connects saves a negotiation.
    room.on(RoomEvent.SignalConnected, () => {
      this.isSignalConnected = true;
      void this.reconcile();
    });
    room.on(RoomEvent.ConnectionStateChanged, this.reconcile);
    room.on(RoomEvent.ParticipantPermissionsChanged, this.reconcile);
    room.on(RoomEvent.LocalTrackUnpublished, this.reconcile);
  }

  dispose(): void {
    this.isDisposed = true;
    clearTimeout(this.retryTimer);
    this.publication?.track.removeAllListeners(TrackEvent.Muted);
    this.publication?.track.removeAllListeners(TrackEvent.Unmuted);
  }

  private canSignal(): boolean {
    const isUp = [ConnectionState.Connecting, ConnectionState.Connected].includes(this.room.state);
    return isUp && this.isSignalConnected && !this.isDisposed;
  }

  private async applyState(): Promise<void> {
    if (this.publication && this.canSignal() && this.isObsolete(this.publication)) {
      await this.unpublish(this.publication);
    }
    if (this.isDisposed) return;
    if (this.publication) return this.updateMute(this.publication);

    const mediaTrack = this.source.getTrack();
    if (mediaTrack && this.source.isOn() && this.canSignal()) await this.publish(mediaTrack);
  }

  /** The server also unpublishes a track itself, when the host locks its source. */
  private isObsolete({ track, options }: Publication): boolean {
    return (
      track.mediaStreamTrack !== this.source.getTrack() ||
      options !== this.source.getOptions() ||
      !this.isPublished(track)
    );
  }

  private isPublished(track: Publication['track']): boolean {
    return this.room.localParticipant.getTrackPublication(track.source)?.track === track;
  }

  private async unpublish({ track }: Publication): Promise<void> {
    this.publication = null;
    if (this.isPublished(track)) await this.room.localParticipant.unpublishTrack(track, false);
  }

  private async publish(mediaTrack: MediaStreamTrack): Promise<void> {
    // The SDK never reopens a user-provided track, which would drop its effect and constraints.
    // Each publication has its own wrapper, so that a closing room cannot detach the next one's.
    const track =
      mediaTrack.kind === 'video'
        ? new LocalVideoTrack(mediaTrack, undefined, true)
        : new LocalAudioTrack(mediaTrack, undefined, true);
    const publication = { track, options: this.source.getOptions(), isMuteRequested: false };
    track.on(TrackEvent.Muted, () => this.handleMuted(publication));
    track.on(TrackEvent.Unmuted, () => this.handleUnmuted(publication));

    this.publication = publication;
    try {
      await this.room.localParticipant.publishTrack(track, publication.options);
    } catch (error) {
      this.publication = null;
      if (this.isDisposed) return;
      clearTimeout(this.retryTimer);
      this.retryTimer = setTimeout(this.reconcile, PUBLISH_RETRY_DELAY_MS);
      throw error;
    }
  }

  private async updateMute(publication: Publication): Promise<void> {
    const { track } = publication;
    publication.isMuteRequested = !this.source.isOn();
    if (track.isMuted === publication.isMuteRequested) return;
    await (publication.isMuteRequested ? track.mute() : track.unmute());
  }

  private handleMuted(publication: Publication): void {
    // The SDK also mutes a track that has ended; the device's owner reports that.
    const isLive = publication.track.mediaStreamTrack.readyState === 'live';
    if (publication === this.publication && !publication.isMuteRequested && isLive) {
      this.source.onServerMute();
    }
  }

  /** The SDK obeys an unmute from the server, but only the user may turn a device on. */
  private handleUnmuted(publication: Publication): void {
    if (this.source.isOn()) return;
    publication.track.mediaStreamTrack.enabled = false;
    void this.reconcile();
  }
}
