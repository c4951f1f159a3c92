import { encode } from '@googlemaps/polyline-codec';
import { Skia, type SkImage } from '@shopify/react-native-skia';

import type { BoardStroke } from './drawing';
import { BoardPainter } from './painter';
import { SceneCache } from './scene-cache';

/** Stroke 0 crosses the top left corner; the others lie in the lower half. */
function buildStrokes(count: number): BoardStroke[] {
  return Array.from({ length: count }, (_, index) => {
    const y = index === 0 ? 0 : 0.5 + index / (2 * count);
    const path = encode(
      [
        [0, y],
        [1, y],
      ],
      4,
    );
    return {
      id: `${index}`,
      revision: index + 1,
      authorId: 'a',
      tool: 'pen',
      color: 'red',
      size: 3,
      path,
    };
  });
}

function createCache() {
  const painter = new BoardPainter(Skia.TypefaceFontProvider.Make());
  return { cache: new SceneCache(painter), paintDrawing: jest.spyOn(painter, 'paintDrawing') };
}

function readCornerAlpha(bitmap: SkImage | null) {
  return bitmap?.readPixels(0, 0, { ...bitmap.getImageInfo(), width: 1, height: 1 })?.[3];
}

test('draws a small board as vectors only', () => {
  expect(createCache().cache.buildScene(buildStrokes(60)).bitmap).toBeNull();
});

test('repaints fewer than 64 of 2,000 strokes when one is added', () => {
  const { cache, paintDrawing } = createCache();
  const strokes = buildStrokes(2001);
  cache.buildScene(strokes.slice(0, -1));
  paintDrawing.mockClear();
  cache.buildScene(strokes);
  expect(paintDrawing.mock.calls.length).toBeLessThan(64);
});

test('keeps the bitmap when the latest stroke is undone', () => {
  const { cache } = createCache();
  const strokes = buildStrokes(200);
  const expected = cache.buildScene(strokes).bitmap;
  expect(cache.buildScene(strokes.slice(0, -1)).bitmap).toBe(expected);
});

test('removes an erased stroke from the bitmap', () => {
  const { cache } = createCache();
  const strokes = buildStrokes(200);
  expect(readCornerAlpha(cache.buildScene(strokes).bitmap)).toBe(255);
  expect(readCornerAlpha(cache.buildScene(strokes.slice(1)).bitmap)).toBe(0);
});
