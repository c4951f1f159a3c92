export type PlayerAdapters = Record<string, never>;
