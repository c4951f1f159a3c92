import { useEffect } from 'react';

import { useMediaSession } from '@/lib/media';

import { boardModule } from './board';
import { breakoutModule } from './breakout';
import { chatModule } from './chat';
import { createMediaModule } from './connection';
import { handsModule } from './hands';
import { pollsModule } from './polls';
import { openRoomConnection, type RoomConnectionOptions, type RoomModule } from './presence';
import { reactionsModule } from './reactions';
import { recordingModule } from './recording';
import { sharedVideoModule } from './shared-video';

const ROOM_MODULES: RoomModule[] = [
  handsModule,
  reactionsModule,
  chatModule,
  breakoutModule,
  pollsModule,
  recordingModule,
  // A running video takes the stage from an open board, so it is applied later.
  boardModule,
  sharedVideoModule,
];

/** Keeps this device in the room, with every module's store in sync, while the caller is mounted. */
export function useRoomConnection({
  roomId,
  kind,
  isListener,
}: Pick<RoomConnectionOptions, 'roomId' | 'kind' | 'isListener'>): void {
  const media = useMediaSession();
  useEffect(() => {
    const modules = [createMediaModule(media), ...ROOM_MODULES];
    return openRoomConnection({ roomId, kind, isListener, deviceId: media.deviceId, modules });
  }, [roomId, kind, isListener, media]);
}
