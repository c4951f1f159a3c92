import { ConnectionState, Room, RoomEvent, type RoomOptions } from 'livekit-client';

import type { CaptureDevice, MediaAdapters } from '@/lib/adapters/media';

import { loadDeviceSettings } from '../device-settings';
import { activateMediaSession } from '../hooks';
import { MediaSession } from '../media-session';

function createCapture() {
  const track = { enabled: true, readyState: 'live', addEventListener: jest.fn() };
  return { track: track as unknown as MediaStreamTrack, release: jest.fn() };
}

/** A room that connects at once and carries no media. */
function createRoom(options: RoomOptions): Room {
  const room = new Room(options);
  room.disconnect = async () => undefined;
  room.connect = async () => {
    room.state = ConnectionState.Connected;
    room.emit(RoomEvent.ConnectionStateChanged, room.state);
  };
  return room;
}

/** For tests of screens. The tests in src/device/media run the real adapters. */
export function createFakeMediaAdapter(
  deniedDevices: CaptureDevice[] = [],
): jest.Mocked<MediaAdapters> {
  const getPermission = async (device: CaptureDevice) =>
    deniedDevices.includes(device) ? 'denied' : 'granted';
  const createStep = () => jest.fn(async () => undefined);
  const adapter: MediaAdapters = {
    getPermission: jest.fn(getPermission),
    requestPermission: jest.fn(getPermission),
    requestOptionalPermissions: createStep(),
    openSystemSettings: createStep(),
    openCamera: jest.fn(async () => ({
      ...createCapture(),
      stream: {} as MediaStream,
      setEffect: createStep(),
    })),
    openMicrophone: jest.fn(async () => createCapture()),
    startLevelMeter: jest.fn(async () => ({ stop: createStep() })),
    startAudioSession: createStep(),
    setAudioRoute: createStep(),
    stopAudioSession: createStep(),
    startCallService: createStep(),
    stopCallService: createStep(),
    pickGalleryPicture: jest.fn(async () => null),
    getGalleryPictureUri: jest.fn((key) => `file:///${key}`),
    createRoom: jest.fn(createRoom),
    VideoView: () => null,
  };
  return jest.mocked(adapter);
}

/** Makes the media hooks usable in a test that renders the room without the call route. */
export async function activateFakeMediaSession(adapter: MediaAdapters): Promise<MediaSession> {
  const session = new MediaSession({
    adapter,
    settings: await loadDeviceSettings(),
    fetchAccess: async () => null,
    getNotification: () => ({ channelName: 'Call', title: 'Call', body: 'Call' }),
  });
  activateMediaSession(session);
  return session;
}
