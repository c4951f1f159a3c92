import type { Adapters } from '@/lib/adapters';

import { filesStandIn } from './files';
import { storageStandIn } from './storage';

/** Browser implementations of what the production entry takes from src/device. */
export const standIns: Adapters = {
  files: filesStandIn,

  media: {},

  player: {},

  storage: storageStandIn,
};
