import {
  Canvas,
  FilterMode,
  Group,
  Image,
  MipmapMode,
  Picture,
  Points,
  Rect,
} from '@shopify/react-native-skia';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type GestureType } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';

import { boardColors } from '@/lib/theme';

import type { BoardStroke } from './drawing';
import { BOARD_SIZE } from './geometry';
import type { BoardPainter } from './painter';
import { SceneCache } from './scene-cache';
import type { BoardViewport } from './use-board-viewport';

interface BoardSurfaceProps {
  strokes: readonly BoardStroke[];
  painter: BoardPainter;
  viewport: BoardViewport;
  accessibilityLabel: string;
  drawingGesture?: GestureType;
  /** Skia nodes in board units, drawn above the strokes. */
  children?: ReactNode;
  /** Skia nodes that change every frame. They get their own canvas, so the strokes are not redrawn. */
  liveLayer?: ReactNode;
}

const PAGE = { x: 0, y: 0, ...BOARD_SIZE };
const BITMAP_SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };
const GRID_SPACING = 50;
const GRID_COLUMN_COUNT = BOARD_SIZE.width / GRID_SPACING;
const GRID_POINTS = Array.from(
  { length: (GRID_COLUMN_COUNT * BOARD_SIZE.height) / GRID_SPACING },
  (_, index) => ({
    x: ((index % GRID_COLUMN_COUNT) + 0.5) * GRID_SPACING,
    y: (Math.floor(index / GRID_COLUMN_COUNT) + 0.5) * GRID_SPACING,
  }),
);

export function BoardSurface({
  strokes,
  painter,
  viewport,
  accessibilityLabel,
  drawingGesture,
  children,
  liveLayer,
}: BoardSurfaceProps): ReactElement {
  const sceneCache = useMemo(() => new SceneCache(painter), [painter]);
  const scene = useMemo(() => sceneCache.buildScene(strokes), [sceneCache, strokes]);
  const gesture = useMemo(
    () =>
      drawingGesture ? Gesture.Simultaneous(drawingGesture, viewport.gesture) : viewport.gesture,
    [drawingGesture, viewport.gesture],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        testID="board-canvas"
        collapsable={false}
        style={styles.surface}
        onLayout={viewport.onLayout}
      >
        <PageCanvas viewport={viewport}>
          <Rect rect={PAGE} color={boardColors.paper} />
          <Points
            points={GRID_POINTS}
            mode="points"
            color={boardColors.grid}
            style="stroke"
            strokeCap="round"
            strokeWidth={4}
          />
          {scene.bitmap && (
            <Image image={scene.bitmap} rect={PAGE} fit="fill" sampling={BITMAP_SAMPLING} />
          )}
          <Picture picture={scene.vectors} />
          {children}
        </PageCanvas>
        {liveLayer && <PageCanvas viewport={viewport}>{liveLayer}</PageCanvas>}
      </View>
    </GestureDetector>
  );
}

function PageCanvas({
  viewport,
  children,
}: Pick<BoardSurfaceProps, 'viewport' | 'children'>): ReactElement {
  const { transform } = viewport;
  const pageTransform = useDerivedValue(() => [
    { translateX: transform.value.x },
    { translateY: transform.value.y },
    { scale: transform.value.scale },
  ]);

  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Group transform={pageTransform}>
        <Group clip={PAGE}>{children}</Group>
      </Group>
    </Canvas>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1 } });
