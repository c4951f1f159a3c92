import { useMemo } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue, type DerivedValue } from 'react-native-reanimated';

import {
  BOARD_SIZE,
  getBoardTransform,
  INITIAL_ZOOM,
  panZoom,
  scaleZoom,
  type BoardTransform,
} from './geometry';

export interface BoardViewport {
  transform: DerivedValue<BoardTransform>;
  gesture: ComposedGesture;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Fits the page into its view, with pinch to zoom and a pan with `panPointerCount` fingers. */
export function useBoardViewport(panPointerCount: 1 | 2): BoardViewport {
  const view = useSharedValue(BOARD_SIZE);
  const zoom = useSharedValue(INITIAL_ZOOM);
  const transform = useDerivedValue(() => getBoardTransform(view.value, zoom.value));

  return useMemo(() => {
    const pinch = Gesture.Pinch().onChange((event) => {
      if (event.numberOfPointers < 2) return;
      const focus = { x: event.focalX, y: event.focalY };
      zoom.set(scaleZoom(zoom.get(), view.get(), event.scaleChange, focus));
    });
    const pan = Gesture.Pan()
      .minPointers(panPointerCount)
      .averageTouches(true)
      .onChange((event) => {
        zoom.set(panZoom(zoom.get(), view.get(), { x: event.changeX, y: event.changeY }));
      });
    const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
      if (layout.width === 0 || layout.height === 0) return;
      view.set({ width: layout.width, height: layout.height });
      zoom.set(INITIAL_ZOOM);
    };
    return { transform, gesture: Gesture.Simultaneous(pinch, pan), onLayout };
  }, [panPointerCount, transform, view, zoom]);
}
