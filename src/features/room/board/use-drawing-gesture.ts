import { useEffect, useMemo } from 'react';
import { Gesture, State, type GestureType } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  toBoardPoint,
  type BoardPainter,
  type BoardViewport,
  type Drawing,
  type DrawingStyle,
  type Point,
} from '@/components/board-canvas';

import { useToolStore, type ToolSettings } from './board-store';
import {
  extendPoints,
  startEraserSession,
  startStrokeSession,
  type ToolSession,
} from './tool-sessions';

interface DrawingGestureOptions {
  viewport: BoardViewport;
  painter: BoardPainter;
  isEnabled: boolean;
  onPlaceText: (origin: Point) => void;
}

interface DrawingGesture {
  gesture: GestureType;
  /** The stroke under the finger. The UI thread updates and draws it without JavaScript. */
  activeDrawing: SharedValue<Drawing | null>;
}

const ERASER_RADIUS_PX = 10;
const MIN_POINT_DISTANCE_PX = 1.5;
/** The finished stroke stays on the UI thread until React has drawn its pending copy. */
const HANDOVER_DELAY_MS = 250;

function getLineStyle({ tool, shape, color, size }: ToolSettings): DrawingStyle | null {
  if (tool === 'pen') return { tool, color, size };
  return tool === 'shape' ? { tool, shape, color, size } : null;
}

/** One finger uses the selected tool. A second finger cancels that touch, to zoom instead. */
export function useDrawingGesture({
  viewport: { transform },
  painter,
  isEnabled,
  onPlaceText,
}: DrawingGestureOptions): DrawingGesture {
  const settings = useToolStore();
  const activeDrawing = useSharedValue<Drawing | null>(null);
  const lastTouch = useSharedValue<Point | null>(null);

  const { gesture, endSession } = useMemo(() => {
    const lineStyle = getLineStyle(settings);
    let session: ToolSession | undefined;

    const startSession = (origin: Point, scale: number): void => {
      if (lineStyle) session = startStrokeSession(lineStyle, origin);
      else if (settings.tool === 'eraser') {
        session = startEraserSession(painter, origin, ERASER_RADIUS_PX / scale);
      } else session = { addPoint() {}, finish: () => onPlaceText(origin), cancel() {} };
    };
    const addPoint = (point: Point): void => session?.addPoint(point);
    const endSession = (isFinished: boolean): void => {
      if (isFinished) session?.finish();
      else session?.cancel();
      session = undefined;
      setTimeout(
        () => {
          if (!lastTouch.get()) activeDrawing.set(null);
        },
        isFinished ? HANDOVER_DELAY_MS : 0,
      );
    };
    const endTouch = (isFinished: boolean): void => {
      'worklet';
      if (!lastTouch.get()) return;
      lastTouch.set(null);
      scheduleOnRN(endSession, isFinished);
    };

    const gesture = Gesture.Pan()
      .withTestId('board-drawing')
      .enabled(isEnabled)
      .minDistance(0)
      .onBegin(({ x, y }) => {
        const origin = toBoardPoint({ x, y }, transform.get());
        lastTouch.set({ x, y });
        activeDrawing.set(lineStyle && { ...lineStyle, points: [origin] });
        scheduleOnRN(startSession, origin, transform.get().scale);
      })
      .onUpdate(({ x, y }) => {
        const last = lastTouch.get();
        if (!last || Math.hypot(x - last.x, y - last.y) < MIN_POINT_DISTANCE_PX) return;
        const point = toBoardPoint({ x, y }, transform.get());
        const drawing = activeDrawing.get();
        lastTouch.set({ x, y });
        if (drawing) {
          activeDrawing.set({
            ...drawing,
            points: extendPoints(drawing.points, point, drawing.tool),
          });
        }
        scheduleOnRN(addPoint, point);
      })
      .onTouchesDown(({ numberOfTouches }) => {
        if (numberOfTouches > 1) endTouch(false);
      })
      .onFinalize(({ state }) => endTouch(state !== State.CANCELLED));
    return { gesture, endSession };
  }, [activeDrawing, isEnabled, lastTouch, onPlaceText, painter, settings, transform]);

  // A lock, a tool change or an unmount in the middle of a touch must stop its drafts.
  useEffect(
    () => () => {
      lastTouch.set(null);
      endSession(false);
    },
    [endSession, lastTouch],
  );

  return { gesture, activeDrawing };
}
