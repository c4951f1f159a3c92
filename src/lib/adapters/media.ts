export type MediaAdapters = Record<string, never>;
