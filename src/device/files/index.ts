import type { FileAdapters } from '@/lib/adapters/files';

export function createFileAdapters(): FileAdapters {
  return {};
}
