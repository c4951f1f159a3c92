export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Maps board units to view coordinates: view = board * scale + (x, y). */
export interface BoardTransform extends Point {
  scale: number;
}

/** The zoom factor over the fitted page, and the page centre's offset from the view centre. */
export interface Zoom extends Point {
  factor: number;
}

/** The 3:4 page in board units. The wire format divides coordinates by these values. */
export const BOARD_SIZE: Size = { width: 750, height: 1000 };
export const INITIAL_ZOOM: Zoom = { factor: 1, x: 0, y: 0 };

const MAX_ZOOM_FACTOR = 4;

function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

function getFittedScale(view: Size): number {
  'worklet';
  return Math.min(view.width / BOARD_SIZE.width, view.height / BOARD_SIZE.height);
}

export function getBoardTransform(view: Size, zoom: Zoom): BoardTransform {
  'worklet';
  const scale = getFittedScale(view) * zoom.factor;
  return {
    scale,
    x: (view.width - BOARD_SIZE.width * scale) / 2 + zoom.x,
    y: (view.height - BOARD_SIZE.height * scale) / 2 + zoom.y,
  };
}

/** Converts a touch to board units. A touch outside the page maps to the nearest edge. */
export function toBoardPoint(touch: Point, transform: BoardTransform): Point {
  'worklet';
  return {
    x: clampValue((touch.x - transform.x) / transform.scale, 0, BOARD_SIZE.width),
    y: clampValue((touch.y - transform.y) / transform.scale, 0, BOARD_SIZE.height),
  };
}

/** Moves the page by `offset`, but never so far that an edge leaves a gap that it could fill. */
export function panZoom(zoom: Zoom, view: Size, offset: Point): Zoom {
  'worklet';
  const scale = getFittedScale(view) * zoom.factor;
  const limitX = Math.max(0, (BOARD_SIZE.width * scale - view.width) / 2);
  const limitY = Math.max(0, (BOARD_SIZE.height * scale - view.height) / 2);
  return {
    factor: zoom.factor,
    x: clampValue(zoom.x + offset.x, -limitX, limitX),
    y: clampValue(zoom.y + offset.y, -limitY, limitY),
  };
}

/** Multiplies the zoom factor by `change`, keeping the board point under `focus` in position. */
export function scaleZoom(zoom: Zoom, view: Size, change: number, focus: Point): Zoom {
  'worklet';
  const factor = clampValue(zoom.factor * change, 1, MAX_ZOOM_FACTOR);
  const growth = factor / zoom.factor - 1;
  return panZoom({ factor, x: zoom.x, y: zoom.y }, view, {
    x: (zoom.x + view.width / 2 - focus.x) * growth,
    y: (zoom.y + view.height / 2 - focus.y) * growth,
  });
}
