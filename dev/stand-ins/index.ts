import type { Adapters } from '@/lib/adapters';

import { storageStandIn } from './storage';

/** Browser implementations of what the production entry takes from src/device. */
export const standIns: Adapters = {
  files: {},

  media: {},

  player: {},

  storage: storageStandIn,
};
