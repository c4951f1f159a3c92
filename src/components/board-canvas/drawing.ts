import { decode } from '@googlemaps/polyline-codec';

import type { Schema } from '@/lib/api';

import { BOARD_SIZE, type Point } from './geometry';

export type BoardStroke = Schema<'BoardStroke'>;
export type DrawingStyle = Pick<BoardStroke, 'tool' | 'shape' | 'color' | 'size'>;

/** A stored or unfinished stroke with its points in board units. */
export interface Drawing extends DrawingStyle {
  points: Point[];
  text?: string;
}

const COORDINATE_DECIMALS = 4;
const LINE_WIDTHS = [3, 6, 14];
const FONT_SIZES = [30, 42, 64];

export function getLineWidth(size: number): number {
  'worklet';
  return LINE_WIDTHS[size - 1] ?? 0;
}

export function getFontSize(size: number): number {
  return FONT_SIZES[size - 1] ?? 0;
}

export function decodePath(path: string): Point[] {
  return decode(path, COORDINATE_DECIMALS).map(([x, y]) => ({
    x: x * BOARD_SIZE.width,
    y: y * BOARD_SIZE.height,
  }));
}

/** Returns the wire format of `points`: x0, y0, x1, y1 and so on, each from 0 to 1. */
export function normalizePoints(points: Point[]): number[] {
  return points
    .flatMap(({ x, y }) => [x / BOARD_SIZE.width, y / BOARD_SIZE.height])
    .map((coordinate) => Number(coordinate.toFixed(COORDINATE_DECIMALS)));
}

const drawingCache = new WeakMap<BoardStroke, Drawing>();

/** Decodes `stroke` once, and returns the same object on every later call. */
export function getDrawing(stroke: BoardStroke): Drawing {
  const drawing = drawingCache.get(stroke) ?? { ...stroke, points: decodePath(stroke.path) };
  drawingCache.set(stroke, drawing);
  return drawing;
}
