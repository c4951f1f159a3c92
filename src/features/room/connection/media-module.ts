import type { MediaSession } from '@/lib/media';

import type { RoomModule } from '../presence';

/** Makes the media session follow the viewer's space and restrictions. */
export function createMediaModule(media: MediaSession): RoomModule {
  return {
    applySnapshot: (snapshot) => media.join(snapshot),
    events: { 'moderation:state': (moderation) => media.applyModeration(moderation) },
    reset: () => media.leave(),
  };
}
