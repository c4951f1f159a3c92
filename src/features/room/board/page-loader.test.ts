import { createPageLoader } from './page-loader';

interface Reply {
  durationMs: number;
  isLast?: boolean;
  isFailure?: boolean;
}

const FAST_REPLY: Reply = { durationMs: 100 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Loads one page for each reply, and returns the requested sizes. */
async function listPageSizesKb(replies: Reply[]): Promise<number[]> {
  const sizesKb: number[] = [];
  const loadPage = createPageLoader(async ({ afterRevision, maxBytes }) => {
    const { durationMs, isLast, isFailure } = replies[afterRevision];
    sizesKb.push(maxBytes / 1024);
    jest.advanceTimersByTime(durationMs);
    if (isFailure) throw new Error('no acknowledgement');
    const revision = afterRevision + 1;
    const latestRevision = isLast ? revision : revision + 1;
    return { revision, latestRevision, clearedRevision: 0, strokes: [], erasedRevisions: [] };
  });
  for (const index of replies.keys()) await loadPage(index).catch(() => undefined);
  return sizesKb;
}

it('doubles the page size up to 256 KB on a fast network', async () => {
  const actual = await listPageSizesKb(Array(5).fill(FAST_REPLY));
  expect(actual).toEqual([32, 64, 128, 256, 256]);
});

it('keeps the page size at 32 KB on a slow network', async () => {
  const actual = await listPageSizesKb(Array(3).fill({ durationMs: 1000 }));
  expect(actual).toEqual([32, 32, 32]);
});

it('shrinks the page in proportion when the network slows down', async () => {
  const actual = await listPageSizesKb([FAST_REPLY, FAST_REPLY, { durationMs: 2000 }, FAST_REPLY]);
  expect(actual).toEqual([32, 64, 128, 48]);
});

it('resets the page size after a failure', async () => {
  const failure = { ...FAST_REPLY, isFailure: true };
  expect(await listPageSizesKb([FAST_REPLY, failure, FAST_REPLY])).toEqual([32, 64, 32]);
});

it('resets the page size after the last page', async () => {
  const lastPage = { ...FAST_REPLY, isLast: true };
  expect(await listPageSizesKb([FAST_REPLY, lastPage, FAST_REPLY])).toEqual([32, 64, 32]);
});
