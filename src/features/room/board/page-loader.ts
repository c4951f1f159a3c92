import type { BoardChanges } from './board-document';

const MIN_PAGE_BYTES = 32 * 1024;
const MAX_PAGE_BYTES = 256 * 1024;
/** The heartbeat and chat share the socket, and wait for a page that is in transit. */
const TARGET_DURATION_MS = 750;
/** One fast page may be a burst that the network does not sustain. */
const MAX_GROWTH_FACTOR = 2;

export interface PageRequest {
  afterRevision: number;
  maxBytes: number;
}

function getNextPageBytes(pageBytes: number, durationMs: number): number {
  const factor = Math.min(MAX_GROWTH_FACTOR, TARGET_DURATION_MS / durationMs);
  return Math.min(MAX_PAGE_BYTES, Math.max(MIN_PAGE_BYTES, Math.round(pageBytes * factor)));
}

/** Returns a function that loads one page, sized by the duration of the page before it. */
export function createPageLoader(
  sendRequest: (request: PageRequest) => Promise<BoardChanges>,
): (afterRevision: number) => Promise<BoardChanges> {
  let nextPageBytes = MIN_PAGE_BYTES;
  return async (afterRevision) => {
    const maxBytes = nextPageBytes;
    // Neither a failure nor the last page, which is not full, measures the network.
    nextPageBytes = MIN_PAGE_BYTES;
    const startMs = performance.now();
    const page = await sendRequest({ afterRevision, maxBytes });
    if (page.revision < page.latestRevision) {
      nextPageBytes = getNextPageBytes(maxBytes, performance.now() - startMs);
    }
    return page;
  };
}
