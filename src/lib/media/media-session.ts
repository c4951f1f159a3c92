import { AppState, type AppStateStatus } from 'react-native';
import { shallow } from 'zustand/shallow';

import type {
  AudioRoute,
  CallNotification,
  CaptureDevice,
  MediaAdapters,
  PermissionStatus,
} from '@/lib/adapters/media';
import type { Schema } from '@/lib/api';

import { Audio } from './audio';
import { isAudioStalled, readMicrophoneAmplitude } from './audio-stats';
import type { Background } from './backgrounds';
import { Call } from './call';
import { Camera } from './camera';
import type { MediaAccess } from './connection';
import { type DeviceSettings, type IncomingVideo, saveDeviceSettings } from './device-settings';
import { LevelMonitor } from './level-monitor';
import {
  createMediaStore,
  type MediaState,
  type MediaStore,
  setDeviceOn,
  turnOffDevice,
} from './media-store';
import { subscribeToNetworkChanges } from './network';
import type { VideoRequest } from './subscriptions';

type Moderation = Pick<Schema<'ModerationState'>, 'muteCount'> & {
  restrictions: Record<CaptureDevice, boolean>;
};
type Snapshot = Pick<Schema<'RoomSnapshot'>, 'selfId' | 'media'> & { moderation: Moderation };

export interface MediaSessionOptions {
  adapter: MediaAdapters;
  settings: DeviceSettings;
  /** Resolves to null if another device has replaced this one. */
  fetchAccess(deviceId: string): Promise<MediaAccess | null>;
  getNotification(): CallNotification;
}

const DEVICES: CaptureDevice[] = ['camera', 'microphone'];

/** The values that the camera, the audio and the call are reconciled with. */
function selectInputs(state: MediaState): unknown[] {
  const { phase, isForeground, isMicOn, isCameraOn, permissions, settings } = state;
  return [phase, isForeground, isMicOn, isCameraOn, permissions, settings];
}

/**
 * One user's camera, microphone and media connection, from the Lobby to the end of the call.
 *
 * Methods only change the store; Camera, Audio and Call each bring their resources to that state.
 * No method rejects: a failure turns the device off and sets `issue`.
 */
export class MediaSession {
  readonly store: MediaStore;
  readonly level: LevelMonitor;
  private readonly adapter: MediaAdapters;
  private readonly camera: Camera;
  private readonly audio: Audio;
  private readonly call: Call;
  private savedSettings: DeviceSettings;
  private hasPreviewed = false;
  private muteCount: number | null = null;
  private removeListeners: (() => void) | null = null;

  constructor({ adapter, settings, fetchAccess, getNotification }: MediaSessionOptions) {
    this.adapter = adapter;
    this.savedSettings = settings;
    this.store = createMediaStore(settings);
    this.level = new LevelMonitor(async () =>
      this.state.phase === 'call' ? readMicrophoneAmplitude(this.call.connection.room) : null,
    );
    this.camera = new Camera(adapter, this.store);
    this.audio = new Audio(adapter, this.store, {
      getNotification,
      onAmplitude: (amplitude) => this.level.report(amplitude),
      onTrackChange: () => void this.call.reconcile(),
    });
    this.call = new Call(adapter, this.store, {
      getTrack: (device) => (device === 'camera' ? this.camera : this.audio).track,
      fetchAccess: () => fetchAccess(settings.deviceId),
      waitForAudio: this.audio.reconcile,
    });
    this.store.subscribe((state, previous) => this.handleStateChange(state, previous));
  }

  get deviceId(): string {
    return this.state.settings.deviceId;
  }

  private get state(): MediaState {
    return this.store.getState();
  }

  /** Starts the self-view and the level meter, asking for permissions. Nothing is sent. */
  async startPreview({ isHost, isMicOn }: Pick<MediaState, 'isHost' | 'isMicOn'>): Promise<void> {
    // The switches keep their values when the user comes back from the call.
    if (!this.hasPreviewed) this.store.setState({ isCameraOn: true, isMicOn });
    this.hasPreviewed = true;
    this.store.setState({ isHost, issue: null });
    this.enterPhase('preview');
    for (const device of DEVICES) {
      if (this.state.permissions[device] === 'undetermined') await this.requestPermission(device);
    }
    await this.adapter.requestOptionalPermissions().catch(() => undefined);
  }

  /** Starts the call's audio ahead of `join`, while the room's snapshot is on its way. */
  prepareCall(): void {
    this.enterPhase('call');
  }

  /** Takes every room snapshot. Another space moves the call there with the same local tracks. */
  join({ selfId, media, moderation }: Snapshot): void {
    this.store.setState({ selfId });
    this.applyModeration(moderation);
    this.enterPhase('call');
    this.call.connection.open(media);
  }

  /** Disconnects and releases every device. It can be called in any state. */
  leave(): void {
    this.removeListeners?.();
    this.removeListeners = null;
    this.muteCount = null;
    this.call.connection.close();
    this.store.setState({
      phase: 'idle',
      selfId: null,
      restrictions: { camera: false, microphone: false },
      settings: this.savedSettings,
    });
  }

  /** A restricted device is switched off, and stays off until the user turns it on again. */
  applyModeration({ restrictions: { camera, microphone }, muteCount }: Moderation): void {
    const isMuted = this.muteCount !== null && muteCount > this.muteCount;
    this.muteCount = muteCount;
    if (isMuted && this.state.isMicOn) turnOffDevice(this.store, 'microphone', 'muted_by_host');
    if (microphone) setDeviceOn(this.store, 'microphone', false);
    if (camera) setDeviceOn(this.store, 'camera', false);
    if (!shallow(this.state.restrictions, { camera, microphone })) {
      this.store.setState({ restrictions: { camera, microphone } });
    }
  }

  setMic(isOn: boolean): Promise<void> {
    return this.switchDevice('microphone', isOn);
  }

  setCamera(isOn: boolean): Promise<void> {
    return this.switchDevice('camera', isOn);
  }

  flipCamera(): Promise<void> {
    const facing = this.state.settings.facing === 'user' ? 'environment' : 'user';
    return this.updateSettings({ facing });
  }

  setBackground(background: Background): Promise<void> {
    return this.updateSettings({ background });
  }

  async pickGalleryBackground(): Promise<void> {
    try {
      const galleryPictureKey = await this.adapter.pickGalleryPicture();
      if (galleryPictureKey === null) return;
      await this.updateSettings({ background: 'gallery', galleryPictureKey });
    } catch (error) {
      console.warn('Picking a background picture failed', error);
      this.store.setState({ issue: { code: 'picture_failed' } });
    }
  }

  setNoiseSuppression(noiseSuppression: boolean): Promise<void> {
    return this.updateSettings({ noiseSuppression });
  }

  setAudioRoute(audioRoute: AudioRoute): Promise<void> {
    return this.updateSettings({ audioRoute });
  }

  setIncomingVideo(incomingVideo: IncomingVideo): Promise<void> {
    return this.updateSettings({ incomingVideo });
  }

  /** Stops video in both directions for this call, without changing the saved settings. */
  continueWithAudioOnly(): void {
    const settings: DeviceSettings = { ...this.state.settings, incomingVideo: 'off' };
    this.store.setState({ isCameraOn: false, settings });
  }

  /** Receives a participant's camera, within the limits, until the returned function is called. */
  requestVideo(request: VideoRequest): () => void {
    return this.call.requestVideo(request);
  }

  private async switchDevice(device: CaptureDevice, isOn: boolean): Promise<void> {
    if (isOn && this.state.permissions[device] !== 'granted') {
      if ((await this.requestPermission(device)) !== 'granted') {
        return turnOffDevice(this.store, device, `${device}_denied`);
      }
    }
    if (isOn && this.state.restrictions[device]) return;
    if (isOn) this.store.setState({ issue: null });
    setDeviceOn(this.store, device, isOn);
    await this.reconcile();
  }

  private async updateSettings(change: Partial<DeviceSettings>): Promise<void> {
    this.savedSettings = { ...this.savedSettings, ...change };
    saveDeviceSettings(this.savedSettings);
    this.store.setState({ settings: { ...this.state.settings, ...change } });
    await this.reconcile();
  }

  private async requestPermission(device: CaptureDevice): Promise<PermissionStatus> {
    const status = await this.adapter.requestPermission(device).catch(() => 'denied' as const);
    this.setPermission(device, status);
    return status;
  }

  private setPermission(device: CaptureDevice, status: PermissionStatus): void {
    if (status === 'denied') setDeviceOn(this.store, device, false);
    if (status === this.state.permissions[device]) return;
    this.store.setState({ permissions: { ...this.state.permissions, [device]: status } });
  }

  private enterPhase(phase: 'preview' | 'call'): void {
    if (!this.removeListeners) {
      const appState = AppState.addEventListener('change', (status) => this.handleAppState(status));
      const unsubscribe = subscribeToNetworkChanges((hasAddressChanged) =>
        this.call.connection.handleNetworkChange(hasAddressChanged),
      );
      this.removeListeners = () => {
        appState.remove();
        unsubscribe();
      };
    }
    this.store.setState({ phase, isForeground: AppState.currentState !== 'background' });
  }

  /** `inactive`, as under the iOS notification shade, leaves the camera running. */
  private handleAppState(status: AppStateStatus): void {
    this.store.setState({ isForeground: status !== 'background' });
    if (status === 'active') {
      this.recoverDevices().catch((error: unknown) =>
        console.warn('Checking the devices failed', error),
      );
    }
  }

  /** The user may have changed a permission or taken a phone call; neither raises an event. */
  private async recoverDevices(): Promise<void> {
    for (const device of DEVICES) {
      if (this.state.permissions[device] === 'denied') {
        const status = await this.adapter.getPermission(device);
        if (status === 'granted') this.setPermission(device, status);
      }
    }
    await this.audio.reconcile();
    const { room } = this.call.connection;
    if (room && (await isAudioStalled(room)) && this.state.connection === 'connected') {
      await this.audio.restart();
    }
  }

  private handleStateChange(state: MediaState, previous: MediaState): void {
    if (!shallow(selectInputs(state), selectInputs(previous))) void this.reconcile();
    else if (state.selfView !== previous.selfView) void this.call.reconcile();
  }

  /** Resolves when the devices match the current state. */
  async reconcile(): Promise<void> {
    await Promise.all([this.camera.reconcile(), this.audio.reconcile(), this.call.reconcile()]);
  }
}
