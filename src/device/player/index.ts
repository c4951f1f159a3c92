import type { PlayerAdapters } from '@/lib/adapters/player';

export function createPlayerAdapters(): PlayerAdapters {
  return {};
}
