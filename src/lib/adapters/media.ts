import type { Room, RoomOptions } from 'livekit-client';
import type { ComponentType } from 'react';

export type CaptureDevice = 'camera' | 'microphone';
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';
export type CameraFacing = 'user' | 'environment';

/** `auto` is Bluetooth or wired headphones while they are connected, otherwise the speaker. */
export type AudioRoute = 'auto' | 'speaker' | 'earpiece';

export type BackgroundEffect = { mode: 'none' } | { mode: 'blur' } | { mode: 'image'; uri: string };

export interface CameraOptions {
  facing: CameraFacing;
  width: number;
  height: number;
  frameRate: number;
}

export interface Capture {
  /** Setting `enabled` to false stops the device without discarding the track or its effect. */
  track: MediaStreamTrack;
  release(): void;
}

export interface CameraCapture extends Capture {
  stream: MediaStream;
  /** Resolves once no later frame is unprocessed. Rejects if the device cannot apply `effect`. */
  setEffect(effect: BackgroundEffect): Promise<void>;
}

export interface LevelMeter {
  stop(): Promise<void>;
}

export interface CallNotification {
  channelName: string;
  title: string;
  body: string;
}

export interface VideoViewProps {
  stream: MediaStream;
  isMirrored: boolean;
}

/** What the media session needs from the device. */
export interface MediaAdapters {
  getPermission(device: CaptureDevice): Promise<PermissionStatus>;
  /** Resolves to `denied` without a prompt if the system allows no further prompt. */
  requestPermission(device: CaptureDevice): Promise<PermissionStatus>;
  /** Asks for access that improves a call and whose refusal blocks nothing. */
  requestOptionalPermissions(): Promise<void>;
  openSystemSettings(): Promise<void>;

  openCamera(options: CameraOptions): Promise<CameraCapture>;
  openMicrophone(options: { noiseSuppression: boolean }): Promise<Capture>;
  /** Reports the input amplitude, from 0 to 1. It must not run while the audio session does. */
  startLevelMeter(onAmplitude: (amplitude: number) => void): Promise<LevelMeter>;

  startAudioSession(route: AudioRoute): Promise<void>;
  setAudioRoute(route: AudioRoute): Promise<void>;
  stopAudioSession(): Promise<void>;
  /** Keeps the call running with the screen locked. A second call updates `hasMicrophone`. */
  startCallService(notification: CallNotification, hasMicrophone: boolean): Promise<void>;
  stopCallService(): Promise<void>;

  /** Resolves to a key for `getGalleryPictureUri`, or to null if the user cancels. */
  pickGalleryPicture(): Promise<string | null>;
  getGalleryPictureUri(key: string): string;

  /** Creates a media server client whose received audio is played. */
  createRoom(options: RoomOptions): Room;
  /** Fills its parent and crops the video to it. */
  VideoView: ComponentType<VideoViewProps>;
}
