export type FileAdapters = Record<string, never>;
