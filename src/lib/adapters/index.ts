import { createContext, useContext } from 'react';

import type { FileAdapters } from './files';
import type { MediaAdapters } from './media';
import type { PlayerAdapters } from './player';
import type { SecureStorage } from './storage';

/** The capabilities that need native code. The entry point supplies the implementations. */
export interface Adapters {
  storage: SecureStorage;
  media: MediaAdapters;
  files: FileAdapters;
  player: PlayerAdapters;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = useContext(AdaptersContext);
  if (!adapters) throw new Error('useAdapters requires an AdaptersContext provider');
  return adapters;
}
