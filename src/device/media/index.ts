import type { MediaAdapters } from '@/lib/adapters/media';

export function createMediaAdapters(): MediaAdapters {
  return {};
}
