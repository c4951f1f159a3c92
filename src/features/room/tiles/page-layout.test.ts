import * as fc from 'fast-check';

import { layOutPages, TILE_GAP, type TileFrame } from './page-layout';

const PHONE = { width: 366, height: 600 };
const STRIP = { width: 366, height: 88 };

const createIds = (count: number) => Array.from({ length: count }, (_, index) => `id-${index}`);

const isOverlapping = (a: TileFrame, b: TileFrame) =>
  a.left < b.left + b.width &&
  b.left < a.left + a.width &&
  a.top < b.top + b.height &&
  b.top < a.top + a.height;

const anyLayout = fc
  .record({
    count: fc.integer({ min: 1, max: 100 }),
    size: fc.record({
      width: fc.integer({ min: 290, max: 800 }),
      height: fc.integer({ min: 60, max: 1000 }),
    }),
    isFeatured: fc.boolean(),
  })
  .map(({ count, size, isFeatured }) => ({
    ids: createIds(count),
    size,
    pages: layOutPages(createIds(count), size, isFeatured),
  }));

describe('layOutPages', () => {
  it('fills the screen with two people', () => {
    const [page] = layOutPages(createIds(2), PHONE, true);
    const expected = { width: PHONE.width, height: (PHONE.height - TILE_GAP) / 2 };
    expect(page).toMatchObject([expected, expected]);
  });

  it('gives the featured tile a full row on the first page only', () => {
    const pages = layOutPages(createIds(30), PHONE, true);
    expect(pages.map((page) => page.length)).toEqual([5, 6, 6, 6, 6, 1]);
  });

  it('shows three tiles a page in a strip', () => {
    const pages = layOutPages(createIds(7), STRIP, true);
    expect(pages.map((page) => page.length)).toEqual([3, 3, 1]);
  });

  it('keeps every frame when someone joins a paged grid', () => {
    const expected = layOutPages(createIds(8), PHONE, true).flat();
    const actual = layOutPages(createIds(9), PHONE, true).flat().slice(0, 8);
    expect(actual).toEqual(expected);
  });

  it('lays out every participant once, in order', () => {
    fc.assert(
      fc.property(anyLayout, ({ ids, pages }) => {
        expect(pages.flat().map((frame) => frame.participantId)).toEqual(ids);
      }),
      { seed: 1 },
    );
  });

  it('puts at most six tiles on a page', () => {
    fc.assert(
      fc.property(anyLayout, ({ pages }) => pages.every((page) => page.length <= 6)),
      { seed: 1 },
    );
  });

  it('keeps every tile inside the grid', () => {
    fc.assert(
      fc.property(anyLayout, ({ pages, size }) =>
        pages
          .flat()
          .every(
            ({ left, top, width, height }) =>
              left + width <= size.width + 0.01 && top + height <= size.height + 0.01,
          ),
      ),
      { seed: 1 },
    );
  });

  it('never overlaps two tiles', () => {
    fc.assert(
      fc.property(anyLayout, ({ pages }) =>
        pages.every((page) =>
          page.every((a) => page.every((b) => a === b || !isOverlapping(a, b))),
        ),
      ),
      { seed: 1 },
    );
  });
});
