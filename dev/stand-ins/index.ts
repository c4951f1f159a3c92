import type { Adapters } from '@/lib/adapters';

import { filesStandIn } from './files';
import { mediaStandIn } from './media';
import { playerStandIn } from './player';
import { storageStandIn } from './storage';

/** Browser implementations of what the production entry takes from src/device. */
export const standIns: Adapters = {
  files: filesStandIn,

  media: mediaStandIn,

  player: playerStandIn,

  storage: storageStandIn,
};
