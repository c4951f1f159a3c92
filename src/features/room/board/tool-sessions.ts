import { randomUUID } from 'expo-crypto';

import {
  getDrawing,
  normalizePoints,
  type BoardPainter,
  type BoardStroke,
  type DrawingStyle,
  type Point,
} from '@/components/board-canvas';

import { selectIsHost, sendRoomCommand, usePresenceStore } from '../presence';
import { eraseStrokes, markErasing, queueStrokes, unmarkErasing } from './board-commands';
import { selectDocument, useBoardStore } from './board-store';
import {
  createHitTest,
  MAX_STROKE_POINT_COUNT,
  sampleSegment,
  splitPenStroke,
  type HitTest,
} from './stroke-geometry';

/** The JavaScript side of one touch, from finger down to finger up. */
export interface ToolSession {
  addPoint(point: Point): void;
  finish(): void;
  cancel(): void;
}

const DRAFT_INTERVAL_MS = 100;
const DRAFT_HEARTBEAT_MS = 1000;

/** A pen stroke keeps every point; a shape keeps its first and its latest. */
export function extendPoints(points: Point[], point: Point, tool: DrawingStyle['tool']): Point[] {
  'worklet';
  return [...(tool === 'shape' ? points.slice(0, 1) : points), point];
}

/** Streams the stroke to the space while it is drawn, and queues it at the end. */
export function startStrokeSession(style: DrawingStyle, origin: Point): ToolSession {
  const { spaceId } = useBoardStore.getState();
  const id = randomUUID();
  let points = [origin];
  let sent = { points, count: 0, atMs: Date.now() };
  let isAwaitingReply = false;

  // One draft is in flight at a time, so a slow connection sends fewer, longer drafts.
  async function sendDraft(): Promise<void> {
    const isDue = points !== sent.points || Date.now() - sent.atMs >= DRAFT_HEARTBEAT_MS;
    if (isAwaitingReply || !isDue || points.length < 2) return;
    const startIndex = style.tool === 'shape' ? 0 : Math.min(sent.count, points.length - 1);
    const batch = points.slice(startIndex, startIndex + MAX_STROKE_POINT_COUNT);
    const draft = { ...style, id, spaceId, startIndex, points: normalizePoints(batch) };
    sent = { points, count: startIndex + batch.length, atMs: Date.now() };
    isAwaitingReply = true;
    // A lost draft needs no retry: the finished stroke replaces it.
    await sendRoomCommand('board:draft', draft).catch(() => undefined);
    isAwaitingReply = false;
  }
  const timer = setInterval(() => void sendDraft(), DRAFT_INTERVAL_MS);

  return {
    addPoint: (point) => {
      points = extendPoints(points, point, style.tool);
    },
    finish: () => {
      clearInterval(timer);
      const hasMoved = useBoardStore.getState().spaceId !== spaceId;
      if (hasMoved || (style.tool === 'shape' && points.length < 2)) return;
      queueStrokes(
        splitPenStroke(points).map((part, index) => ({
          ...style,
          id: index === 0 ? id : randomUUID(),
          points: part,
        })),
      );
    },
    cancel: () => clearInterval(timer),
  };
}

const hitTests = new WeakMap<BoardStroke, HitTest>();

function getHitTest(stroke: BoardStroke, painter: BoardPainter): HitTest {
  const drawing = getDrawing(stroke);
  const hitTest = hitTests.get(stroke) ?? createHitTest(drawing, painter.measureText(drawing));
  hitTests.set(stroke, hitTest);
  return hitTest;
}

/** Fades the strokes that it touches, and erases them at the end. */
export function startEraserSession(
  painter: BoardPainter,
  origin: Point,
  radius: number,
): ToolSession {
  const presence = usePresenceStore.getState();
  const erasableStrokes = selectDocument(useBoardStore.getState()).strokes.filter(
    ({ authorId }) => selectIsHost(presence) || authorId === presence.selfId,
  );
  const candidates = new Map(
    erasableStrokes.map((stroke) => [stroke.id, getHitTest(stroke, painter)]),
  );
  const touchedIds: string[] = [];
  let lastPoint = origin;

  function addPoint(point: Point): void {
    const samples = sampleSegment(lastPoint, point, radius);
    const hitIds: string[] = [];
    lastPoint = point;
    candidates.forEach((isHit, id) => {
      if (samples.some((sample) => isHit(sample, radius))) hitIds.push(id);
    });
    hitIds.forEach((id) => candidates.delete(id));
    touchedIds.push(...hitIds);
    markErasing(hitIds);
  }

  addPoint(origin);
  return {
    addPoint,
    finish: () => void eraseStrokes(touchedIds),
    cancel: () => unmarkErasing(touchedIds),
  };
}
