import simplify from 'simplify-js';

import {
  getDrawing,
  getLineWidth,
  getOutline,
  type BoardStroke,
  type Drawing,
  type Point,
  type TextBox,
} from '@/components/board-canvas';

export const MAX_STROKE_POINT_COUNT = 500;

/** In board units: a quarter of a screen point on a fitted page. */
const SIMPLIFY_TOLERANCE = 0.5;

/** Drops redundant points, then splits the rest into parts that share their end points. */
export function splitPenStroke(points: Point[]): Point[][] {
  const simplified = simplify(points, SIMPLIFY_TOLERANCE, true);
  const step = MAX_STROKE_POINT_COUNT - 1;
  const partCount = Math.max(1, Math.ceil((simplified.length - 1) / step));
  return Array.from({ length: partCount }, (_, index) =>
    simplified.slice(index * step, index * step + MAX_STROKE_POINT_COUNT),
  );
}

/** Returns the last of `ownStrokes`, with the earlier parts if it was split. */
export function findLastGesture(ownStrokes: readonly BoardStroke[]): BoardStroke[] {
  const startIndex = ownStrokes.findLastIndex(
    (stroke, index) => !isContinuation(ownStrokes[index - 1], stroke),
  );
  return ownStrokes.slice(Math.max(0, startIndex));
}

function isContinuation(previous: BoardStroke | undefined, stroke: BoardStroke): boolean {
  const endPoint = previous && getDrawing(previous).points[MAX_STROKE_POINT_COUNT - 1];
  const [start] = getDrawing(stroke).points;
  return endPoint !== undefined && endPoint.x === start?.x && endPoint.y === start.y;
}

/** Returns points at most `spacing` apart, so that a fast eraser skips no thin stroke. */
export function sampleSegment(from: Point, to: Point, spacing: number): Point[] {
  const count = Math.max(1, Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / spacing));
  return Array.from({ length: count }, (_, index) => ({
    x: from.x + ((to.x - from.x) * (index + 1)) / count,
    y: from.y + ((to.y - from.y) * (index + 1)) / count,
  }));
}

function getSegmentDistance(point: Point, from: Point, to: Point): number {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  const projection = (point.x - from.x) * deltaX + (point.y - from.y) * deltaY;
  const fraction = Math.min(1, Math.max(0, projection / (deltaX ** 2 + deltaY ** 2 || 1)));
  return Math.hypot(from.x + deltaX * fraction - point.x, from.y + deltaY * fraction - point.y);
}

function getBounds(points: Point[]): TextBox {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

export type HitTest = (point: Point, radius: number) => boolean;

/** A text is hit anywhere in `textBox`; a pen stroke or shape only on its line. */
export function createHitTest(drawing: Drawing, textBox?: TextBox): HitTest {
  const outline = getOutline(drawing);
  const bounds = textBox ?? getBounds(outline);
  return (point, radius) => {
    const hitDistance = radius + getLineWidth(drawing.size) / 2;
    const isNearBounds =
      Math.abs(point.x - bounds.x - bounds.width / 2) <= bounds.width / 2 + hitDistance &&
      Math.abs(point.y - bounds.y - bounds.height / 2) <= bounds.height / 2 + hitDistance;
    if (textBox || !isNearBounds) return isNearBounds;
    return outline.some(
      (vertex, index) =>
        getSegmentDistance(point, vertex, outline[index + 1] ?? vertex) <= hitDistance,
    );
  };
}
