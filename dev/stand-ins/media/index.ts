import { LogLevel, Room, RoomEvent, type RoomOptions, setLogLevel, Track } from 'livekit-client';

import type { CaptureDevice, MediaAdapters, PermissionStatus } from '@/lib/adapters/media';

import { openCamera } from './camera';
import { pickGalleryPicture } from './gallery';
import { openMicrophone, startLevelMeter } from './microphone';
import { getStats, observeRoom } from './stats';
import { VideoView } from './video-view';

/** A comma-separated list of devices, such as `camera,microphone`. */
const DENIED_PERMISSIONS_KEY = 'klasno.dev.deniedPermissions';

export async function getPermission(device: CaptureDevice): Promise<PermissionStatus> {
  const deniedDevices = localStorage.getItem(DENIED_PERMISSIONS_KEY)?.split(',') ?? [];
  return deniedDevices.includes(device) ? 'denied' : 'granted';
}

/** Acts as a user who allows everything in the system settings and comes back to the app. */
async function openSystemSettings(): Promise<void> {
  localStorage.removeItem(DENIED_PERMISSIONS_KEY);
  document.dispatchEvent(new Event('visibilitychange'));
}

function createRoom(options: RoomOptions): Room {
  const room = new Room(options);
  // A phone plays received audio by itself; a browser needs an element for each track.
  room.on(RoomEvent.TrackSubscribed, (track) => {
    if (track.kind === Track.Kind.Audio) track.attach();
  });
  observeRoom(room);
  return room;
}

/** A browser has no audio session, audio route or foreground service. */
async function skipNativeStep(): Promise<void> {}

setLogLevel(LogLevel.warn);
Object.assign(window, { klasnoMedia: { getStats } });

export const mediaStandIn: MediaAdapters = {
  getPermission,
  requestPermission: getPermission,
  requestOptionalPermissions: skipNativeStep,
  openSystemSettings,
  openCamera,
  openMicrophone,
  startLevelMeter,
  startAudioSession: skipNativeStep,
  setAudioRoute: skipNativeStep,
  stopAudioSession: skipNativeStep,
  startCallService: skipNativeStep,
  stopCallService: skipNativeStep,
  pickGalleryPicture,
  getGalleryPictureUri: (dataUrl) => dataUrl,
  createRoom,
  VideoView,
};
