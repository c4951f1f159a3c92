// This import installs the polyfills that livekit-client needs when it loads, so it comes first.
import { registerGlobals } from '@livekit/react-native';
import { LogLevel, Room, setLogLevel } from 'livekit-client';
import { Linking } from 'react-native';

import type { MediaAdapters } from '@/lib/adapters/media';

import { setAudioRoute, startAudioSession, stopAudioSession } from './audio-session';
import { registerCallService, startCallService, stopCallService } from './call-service';
import { openCamera, openMicrophone } from './capture';
import { getGalleryPictureUri, pickGalleryPicture } from './gallery';
import { deleteMeterRecordings, startLevelMeter } from './level-meter';
import { getPermission, requestOptionalPermissions, requestPermission } from './permissions';
import { VideoView } from './video-view';

export function createMediaAdapters(): MediaAdapters {
  // The media session is the only owner of the audio session, so the SDK must not manage it.
  registerGlobals({ autoConfigureAudioSession: false });
  setLogLevel(LogLevel.warn);
  registerCallService();
  deleteMeterRecordings();

  return {
    getPermission,
    requestPermission,
    requestOptionalPermissions,
    openSystemSettings: () => Linking.openSettings(),
    openCamera,
    openMicrophone,
    startLevelMeter,
    startAudioSession,
    setAudioRoute,
    stopAudioSession,
    startCallService,
    stopCallService,
    pickGalleryPicture,
    getGalleryPictureUri,
    createRoom: (options) => new Room(options),
    VideoView,
  };
}
