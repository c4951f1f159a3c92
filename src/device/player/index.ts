import type { PlayerAdapters } from '@/lib/adapters/player';

import { YouTubePlayer } from './youtube-player';

export function createPlayerAdapters(): PlayerAdapters {
  return { YouTubePlayer };
}
