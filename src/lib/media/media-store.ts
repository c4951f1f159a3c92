import { createStore, type StoreApi } from 'zustand';

import type { CaptureDevice, PermissionStatus } from '@/lib/adapters/media';

import type { DeviceSettings } from './device-settings';

export type ConnectionStatus = 'idle' | 'connecting' | 'connected' | 'reconnecting' | 'replaced';

export type MediaIssueCode =
  | `${CaptureDevice}_denied`
  | `${CaptureDevice}_unavailable`
  | 'effect_unavailable'
  | 'muted_by_host'
  | 'picture_failed';

export interface ParticipantMedia {
  isConnected: boolean;
  isMicOn: boolean;
  isCameraOn: boolean;
  isSpeaking: boolean;
  /** A picture is available on this device. */
  hasVideo: boolean;
  quality: 'good' | 'poor' | 'lost' | 'unknown';
}

export interface MediaState {
  phase: 'idle' | 'preview' | 'call';
  connection: ConnectionStatus;
  isForeground: boolean;
  isHost: boolean;
  selfId: string | null;
  isMicOn: boolean;
  isCameraOn: boolean;
  restrictions: Record<CaptureDevice, boolean>;
  permissions: Record<CaptureDevice, PermissionStatus>;
  /** A new object for each occurrence. */
  issue: { code: MediaIssueCode } | null;
  settings: DeviceSettings;
  /** The running camera, with its effect applied. */
  selfView: MediaStream | null;
  /** Loudest first. */
  speakerIds: string[];
  /** By participant ID. An entry keeps its identity until one of its values changes. */
  participants: Record<string, ParticipantMedia>;
  remoteVideos: Record<string, MediaStream>;
}

export type MediaStore = StoreApi<MediaState>;

export function createMediaStore(settings: DeviceSettings): MediaStore {
  return createStore<MediaState>(() => ({
    phase: 'idle',
    connection: 'idle',
    isForeground: true,
    isHost: false,
    selfId: null,
    isMicOn: false,
    isCameraOn: false,
    restrictions: { camera: false, microphone: false },
    permissions: { camera: 'undetermined', microphone: 'undetermined' },
    issue: null,
    settings,
    selfView: null,
    speakerIds: [],
    participants: {},
    remoteVideos: {},
  }));
}

function selectIsDeviceOn(state: MediaState, device: CaptureDevice): boolean {
  return device === 'camera' ? state.isCameraOn : state.isMicOn;
}

/** Whether `device` should deliver media now. The camera pauses while the app is not visible. */
export function selectIsCapturing(state: MediaState, device: CaptureDevice): boolean {
  if (!selectIsDeviceOn(state, device) || state.permissions[device] !== 'granted') return false;
  return device === 'camera'
    ? state.phase !== 'idle' && state.isForeground
    : state.phase === 'call';
}

export function setDeviceOn(store: MediaStore, device: CaptureDevice, isOn: boolean): void {
  store.setState(device === 'camera' ? { isCameraOn: isOn } : { isMicOn: isOn });
}

export function turnOffDevice(
  store: MediaStore,
  device: CaptureDevice,
  code: MediaIssueCode,
): void {
  setDeviceOn(store, device, false);
  store.setState({ issue: { code } });
}
