export interface Size {
  width: number;
  height: number;
}

export interface TileFrame extends Size {
  participantId: string;
  left: number;
  top: number;
}

/** The tiles of one page, positioned within the grid's size. */
export type TilePage = TileFrame[];

interface RowSpec {
  columnCount: number;
  /** The row's share of the page height, relative to the other rows. */
  weight: number;
}

export const TILE_GAP = 8;
const MIN_TWO_ROW_HEIGHT = 190;
const MIN_THREE_ROW_HEIGHT = 370;
const STRIP_COLUMN_COUNT = 3;
const FEATURED_ROW: RowSpec = { columnCount: 1, weight: 1.55 };
const SINGLE_ROW: RowSpec = { columnCount: 1, weight: 1 };
const PAIR_ROW: RowSpec = { columnCount: 2, weight: 1 };

/** Returns the rows of a page that is one of several, whose tile size never depends on the count. */
function getFullPageRows(height: number, isFeatured: boolean): RowSpec[] {
  if (height < MIN_TWO_ROW_HEIGHT) return [{ columnCount: STRIP_COLUMN_COUNT, weight: 1 }];
  if (height < MIN_THREE_ROW_HEIGHT) return [PAIR_ROW, PAIR_ROW];
  return [isFeatured ? FEATURED_ROW : PAIR_ROW, PAIR_ROW, PAIR_ROW];
}

/** Returns the rows of the only page, which use the space that a full page would leave empty. */
function getSinglePageRows(tileCount: number, height: number, isFeatured: boolean): RowSpec[] {
  if (height < MIN_TWO_ROW_HEIGHT) return getFullPageRows(height, isFeatured);
  if (tileCount === 1) return [SINGLE_ROW];
  if (height < MIN_THREE_ROW_HEIGHT) return tileCount === 2 ? [PAIR_ROW] : [PAIR_ROW, PAIR_ROW];
  if (tileCount === 2) return [SINGLE_ROW, SINGLE_ROW];
  if (tileCount === 3) return [{ columnCount: 1, weight: 1.25 }, PAIR_ROW];
  if (tileCount === 4 && !isFeatured) return [PAIR_ROW, PAIR_ROW];
  return getFullPageRows(height, isFeatured);
}

function countSlots(rows: RowSpec[]): number {
  return rows.reduce((sum, row) => sum + row.columnCount, 0);
}

function layOutPage(ids: string[], rows: RowSpec[], size: Size, isCentered: boolean): TilePage {
  const totalWeight = rows.reduce((sum, row) => sum + row.weight, 0);
  const heightPerWeight = (size.height - TILE_GAP * (rows.length - 1)) / totalWeight;
  const frames: TilePage = [];
  let top = 0;
  for (const { columnCount, weight } of rows) {
    const rowIds = ids.slice(frames.length, frames.length + columnCount);
    const width = (size.width - TILE_GAP * (columnCount - 1)) / columnCount;
    const height = heightPerWeight * weight;
    const indent = isCentered ? ((columnCount - rowIds.length) * (width + TILE_GAP)) / 2 : 0;
    for (const [index, participantId] of rowIds.entries()) {
      frames.push({ participantId, left: indent + index * (width + TILE_GAP), top, width, height });
    }
    top += height + TILE_GAP;
  }
  return frames;
}

/**
 * Splits `ids` into pages of at most 6 tiles, the number of videos that a phone receives at once.
 * With `isFirstFeatured`, the first tile gets a full row when `size` has the height for it.
 */
export function layOutPages(ids: string[], size: Size, isFirstFeatured: boolean): TilePage[] {
  if (ids.length <= countSlots(getFullPageRows(size.height, isFirstFeatured))) {
    const rows = getSinglePageRows(ids.length, size.height, isFirstFeatured);
    return [layOutPage(ids, rows, size, true)];
  }
  const pages: TilePage[] = [];
  let startIndex = 0;
  while (startIndex < ids.length) {
    const rows = getFullPageRows(size.height, isFirstFeatured && startIndex === 0);
    const endIndex = startIndex + countSlots(rows);
    pages.push(layOutPage(ids.slice(startIndex, endIndex), rows, size, false));
    startIndex = endIndex;
  }
  return pages;
}

/** Returns the index of the page that holds `participantId`, or -1. */
export function findPageIndex(pages: TilePage[], participantId: string): number {
  return pages.findIndex((page) => page.some((frame) => frame.participantId === participantId));
}
