import { Skia, type SkPath, type SkPathBuilder } from '@shopify/react-native-skia';

import { getLineWidth, type Drawing } from './drawing';
import type { Point } from './geometry';

const CORNER_RADIUS = 10;
const ARROW_HEAD_ANGLE = Math.PI / 7;
const ELLIPSE_SEGMENT_COUNT = 72;

function getArrowOutline(start: Point, end: Point, size: number): Point[] {
  'worklet';
  const direction = Math.atan2(end.y - start.y, end.x - start.x);
  const headLength = 18 + getLineWidth(size) * 2;
  const getHeadPoint = (angle: number): Point => ({
    x: end.x - headLength * Math.cos(direction + angle),
    y: end.y - headLength * Math.sin(direction + angle),
  });
  return [start, end, getHeadPoint(ARROW_HEAD_ANGLE), end, getHeadPoint(-ARROW_HEAD_ANGLE)];
}

function getEllipseOutline(start: Point, end: Point): Point[] {
  'worklet';
  return Array.from({ length: ELLIPSE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / ELLIPSE_SEGMENT_COUNT;
    return {
      x: (start.x + end.x + (end.x - start.x) * Math.cos(angle)) / 2,
      y: (start.y + end.y + (end.y - start.y) * Math.sin(angle)) / 2,
    };
  });
}

/** Returns the polyline that a pen stroke or shape follows. */
export function getOutline({ points, shape, size }: Drawing): Point[] {
  'worklet';
  const [start, end] = points;
  if (!shape || !start || !end) return points;
  switch (shape) {
    case 'line':
      return points;
    case 'arrow':
      return getArrowOutline(start, end, size);
    case 'rectangle':
      return [start, { x: end.x, y: start.y }, end, { x: start.x, y: end.y }, start];
    case 'ellipse':
      return getEllipseOutline(start, end);
  }
}

function getCornerEdge(corner: Point, neighbor: Point): Point {
  'worklet';
  const distance = Math.hypot(neighbor.x - corner.x, neighbor.y - corner.y);
  const fraction = Math.min(0.5, CORNER_RADIUS / distance);
  return {
    x: corner.x + (neighbor.x - corner.x) * fraction,
    y: corner.y + (neighbor.y - corner.y) * fraction,
  };
}

function addRoundedCorner(builder: SkPathBuilder, from: Point, corner: Point, to: Point): void {
  'worklet';
  const entry = getCornerEdge(corner, from);
  const exit = getCornerEdge(corner, to);
  builder.lineTo(entry.x, entry.y).quadTo(corner.x, corner.y, exit.x, exit.y);
}

/** Builds the path of a pen stroke or shape. A single point gives a dot under a round cap. */
export function createOutlinePath(drawing: Drawing | null): SkPath {
  'worklet';
  const builder = Skia.PathBuilder.Make();
  const outline = drawing ? getOutline(drawing) : [];
  outline.forEach((point, index) => {
    const previous = outline[index - 1];
    const next = outline[index + 1];
    if (!previous) builder.moveTo(point.x, point.y);
    if (previous && next && !drawing?.shape) addRoundedCorner(builder, previous, point, next);
    else builder.lineTo(point.x, point.y);
  });
  const path = builder.build();
  builder.dispose();
  return path;
}
