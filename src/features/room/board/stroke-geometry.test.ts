import { encode } from '@googlemaps/polyline-codec';

import type { BoardStroke, Drawing, Point } from '@/components/board-canvas';

import { createHitTest, findLastGesture, sampleSegment, splitPenStroke } from './stroke-geometry';

const style = { tool: 'pen', color: 'red', size: 1 } as const;

function buildZigzag(pointCount: number): Point[] {
  return Array.from({ length: pointCount }, (_, index) => ({ x: index / 2, y: (index % 2) * 100 }));
}

function buildStroke(points: Point[], index: number): BoardStroke {
  const path = encode(
    points.map(({ x, y }) => [x / 750, y / 1000]),
    4,
  );
  return { ...style, id: `${index}`, revision: index + 1, authorId: 'a', path };
}

describe('splitPenStroke', () => {
  test('keeps a single tap as a dot', () => {
    expect(splitPenStroke([{ x: 5, y: 5 }])).toEqual([[{ x: 5, y: 5 }]]);
  });

  test('reduces a straight line to its ends', () => {
    const points = Array.from({ length: 300 }, (_, index) => ({ x: index, y: index }));
    expect(splitPenStroke(points)).toEqual([[points[0], points[299]]]);
  });

  test.each([
    [500, [500]],
    [501, [500, 2]],
    [1200, [500, 500, 202]],
  ])('splits %i points into joined parts of %j', (pointCount, expected) => {
    expect(splitPenStroke(buildZigzag(pointCount)).map((part) => part.length)).toEqual(expected);
  });
});

describe('findLastGesture', () => {
  test('returns every part of a split stroke, and no earlier stroke', () => {
    const strokes = [buildZigzag(5), ...splitPenStroke(buildZigzag(1200))].map(buildStroke);
    expect(findLastGesture(strokes)).toEqual(strokes.slice(1));
  });

  test('returns nothing for a user without strokes', () => {
    expect(findLastGesture([])).toEqual([]);
  });
});

describe('createHitTest', () => {
  const corners = [
    { x: 100, y: 100 },
    { x: 300, y: 300 },
  ];
  const rectangle: Drawing = { ...style, tool: 'shape', shape: 'rectangle', points: corners };

  test('hits a shape on its line, not inside it', () => {
    const isHit = createHitTest(rectangle);
    expect([isHit({ x: 305, y: 200 }, 10), isHit({ x: 200, y: 200 }, 10)]).toEqual([true, false]);
  });

  test('hits a text anywhere in its box', () => {
    const text: Drawing = { ...style, tool: 'text', text: 'Sun', points: corners.slice(0, 1) };
    const isHit = createHitTest(text, { x: 100, y: 100, width: 200, height: 50 });
    expect([isHit({ x: 280, y: 125 }, 1), isHit({ x: 280, y: 200 }, 1)]).toEqual([true, false]);
  });

  test('hits a thin line between two distant eraser positions', () => {
    const isHit = createHitTest({ ...style, points: corners });
    const samples = sampleSegment({ x: 0, y: 207 }, { x: 700, y: 207 }, 10);
    expect(samples.some((sample) => isHit(sample, 10))).toBe(true);
  });
});
