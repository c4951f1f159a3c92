import { getBoardTransform, INITIAL_ZOOM, panZoom, scaleZoom, toBoardPoint } from './geometry';

const view = { width: 300, height: 400 };

test('maps the centre of any view to the centre of the board', () => {
  for (const size of [view, { width: 844, height: 390 }, { width: 360, height: 640 }]) {
    const centre = { x: size.width / 2, y: size.height / 2 };
    const actual = toBoardPoint(centre, getBoardTransform(size, INITIAL_ZOOM));
    expect(actual).toEqual({ x: expect.closeTo(375), y: expect.closeTo(500) });
  }
});

test('maps a touch outside the page to the nearest edge', () => {
  const actual = toBoardPoint({ x: -20, y: 900 }, getBoardTransform(view, INITIAL_ZOOM));
  expect(actual).toEqual({ x: 0, y: 1000 });
});

test('keeps the point under the fingers in position while zooming', () => {
  const focus = { x: 60, y: 310 };
  const expected = toBoardPoint(focus, getBoardTransform(view, INITIAL_ZOOM));
  const zoom = scaleZoom(scaleZoom(INITIAL_ZOOM, view, 1.5, focus), view, 2, focus);
  const actual = toBoardPoint(focus, getBoardTransform(view, zoom));
  expect(actual).toEqual({ x: expect.closeTo(expected.x), y: expect.closeTo(expected.y) });
});

test('limits the zoom factor to between 1 and 4', () => {
  const focus = { x: 0, y: 0 };
  expect(scaleZoom(INITIAL_ZOOM, view, 0.2, focus).factor).toBe(1);
  expect(scaleZoom(INITIAL_ZOOM, view, 20, focus).factor).toBe(4);
});

test('stops a pan at the edge of the page', () => {
  const zoom = panZoom({ factor: 2, x: 0, y: 0 }, view, { x: 9000, y: 9000 });
  expect(getBoardTransform(view, zoom)).toMatchObject({ x: 0, y: 0 });
});
