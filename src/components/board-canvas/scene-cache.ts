import {
  createPicture,
  Skia,
  type SkImage,
  type SkPicture,
  type SkSurface,
} from '@shopify/react-native-skia';

import { getDrawing, type BoardStroke } from './drawing';
import { BOARD_SIZE } from './geometry';
import type { BoardPainter } from './painter';

/** The older strokes as one bitmap, and the newer ones as vectors above it. */
export interface Scene {
  bitmap: SkImage | null;
  vectors: SkPicture;
}

const BATCH_SIZE = 32;
const BITMAP_SCALE = 2;

/**
 * Keeps the cost of a redraw independent of the stroke count: it draws one bitmap and fewer
 * than two batches of vectors. The newest batch is never rasterized, so an undo is cheap.
 */
export class SceneCache {
  private surface: SkSurface | null = null;
  private bitmap: SkImage | null = null;
  private rasterized: readonly BoardStroke[] = [];

  constructor(private readonly painter: BoardPainter) {}

  buildScene(strokes: readonly BoardStroke[]): Scene {
    if (!this.rasterized.every((stroke, index) => stroke === strokes[index])) {
      this.surface?.getCanvas().clear(Skia.Color('transparent'));
      this.bitmap = null;
      this.rasterized = [];
    }
    if (strokes.length - this.rasterized.length >= 2 * BATCH_SIZE) {
      this.rasterizeStrokes(strokes.slice(0, -BATCH_SIZE));
    }
    const vectors = createPicture((canvas) => {
      for (const stroke of strokes.slice(this.rasterized.length)) {
        this.painter.paintDrawing(canvas, getDrawing(stroke));
      }
    }, BOARD_SIZE);
    return { bitmap: this.bitmap, vectors };
  }

  /** Without memory for the surface, every stroke stays a vector. */
  private rasterizeStrokes(strokes: readonly BoardStroke[]): void {
    this.surface ??= createSurface();
    if (!this.surface) return;
    const canvas = this.surface.getCanvas();
    for (const stroke of strokes.slice(this.rasterized.length)) {
      this.painter.paintDrawing(canvas, getDrawing(stroke));
    }
    this.bitmap = this.surface.makeImageSnapshot();
    this.rasterized = strokes;
  }
}

/** A CPU surface, because a GPU image from the JavaScript thread is unusable on the UI thread. */
function createSurface(): SkSurface | null {
  const { width, height } = BOARD_SIZE;
  const surface = Skia.Surface.Make(width * BITMAP_SCALE, height * BITMAP_SCALE);
  surface?.getCanvas().clear(Skia.Color('transparent'));
  surface?.getCanvas().scale(BITMAP_SCALE, BITMAP_SCALE);
  return surface;
}
