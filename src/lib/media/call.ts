import { type Room, RoomEvent } from 'livekit-client';

import type { CaptureDevice, MediaAdapters } from '@/lib/adapters/media';

import { Connection, type MediaAccess } from './connection';
import { MICROPHONE_OPTIONS, selectCameraOptions } from './encoding';
import { type MediaStore, selectIsCapturing, turnOffDevice } from './media-store';
import { readParticipants } from './participant-state';
import { Publisher } from './publisher';
import { createReconciler } from './reconciler';
import { updateSubscriptions, type VideoRequest } from './subscriptions';

const TRACK_EVENTS = [
  RoomEvent.SignalConnected,
  RoomEvent.ConnectionStateChanged,
  RoomEvent.ParticipantConnected,
  RoomEvent.ParticipantDisconnected,
  RoomEvent.TrackPublished,
  RoomEvent.TrackUnpublished,
  RoomEvent.TrackSubscribed,
  RoomEvent.TrackUnsubscribed,
  RoomEvent.TrackMuted,
  RoomEvent.TrackUnmuted,
  RoomEvent.ActiveSpeakersChanged,
  RoomEvent.ConnectionQualityChanged,
] as const;

interface CallOptions {
  getTrack(device: CaptureDevice): MediaStreamTrack | null;
  fetchAccess(): Promise<MediaAccess | null>;
  waitForAudio(): Promise<void>;
}

/** The network half of the session: what is published and received in the current space. */
export class Call {
  readonly connection: Connection;
  private publishers: Publisher[] = [];
  private readonly videoRequests = new Set<VideoRequest>();

  /** Deferred, so that a burst of events or of mounted tiles causes one update. */
  readonly reconcile = createReconciler('call', async () => this.applyState());

  constructor(
    adapter: MediaAdapters,
    private readonly store: MediaStore,
    private readonly options: CallOptions,
  ) {
    this.connection = new Connection({
      createRoom: (roomOptions) => adapter.createRoom(roomOptions),
      fetchAccess: options.fetchAccess,
      waitForAudio: options.waitForAudio,
      attachRoom: (room) => this.attachRoom(room),
      onStatus: (connection) => store.setState({ connection }),
    });
  }

  requestVideo(request: VideoRequest): () => void {
    this.videoRequests.add(request);
    void this.reconcile();
    return () => {
      this.videoRequests.delete(request);
      void this.reconcile();
    };
  }

  private attachRoom(room: Room): () => void {
    const publishers = (['microphone', 'camera'] as const).map((device) =>
      this.createPublisher(room, device),
    );
    this.publishers = publishers;
    TRACK_EVENTS.forEach((event) => room.on(event, this.reconcile));
    return () => {
      publishers.forEach((publisher) => publisher.dispose());
      this.publishers = [];
      void this.reconcile();
    };
  }

  private createPublisher(room: Room, device: CaptureDevice): Publisher {
    const { store } = this;
    return new Publisher(room, {
      getTrack: () => this.options.getTrack(device),
      getOptions: () =>
        device === 'camera' ? selectCameraOptions(store.getState()) : MICROPHONE_OPTIONS,
      isOn: () =>
        selectIsCapturing(store.getState(), device) &&
        // The self-view appears once the camera runs with the selected background.
        (device === 'microphone' || store.getState().selfView !== null),
      onServerMute: () => {
        if (selectIsCapturing(store.getState(), device)) {
          turnOffDevice(
            store,
            device,
            device === 'camera' ? 'camera_unavailable' : 'muted_by_host',
          );
        }
      },
    });
  }

  private applyState(): void {
    const { room } = this.connection;
    const state = this.store.getState();
    this.publishers.forEach((publisher) => void publisher.reconcile());
    if (room) {
      const mode = state.isForeground ? state.settings.incomingVideo : 'off';
      updateSubscriptions(room, [...this.videoRequests], mode);
    }

    const next = readParticipants(room, state);
    const hasChanged =
      next.participants !== state.participants ||
      next.remoteVideos !== state.remoteVideos ||
      next.speakerIds !== state.speakerIds;
    if (hasChanged) this.store.setState(next);
  }
}
