import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  BoardSurface,
  useBoardPainter,
  useBoardViewport,
  type Point,
} from '@/components/board-canvas';
import { Icon } from '@/components/icon';
import { Spinner } from '@/components/spinner';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';

import { useIsJoined, useRestrictions } from '../presence';
import { BoardActions } from './board-actions';
import { ActiveStroke, DraftOverlay, PendingOverlay } from './board-overlays';
import { selectDocument, useBoardStore } from './board-store';
import { BoardTextSheet } from './board-text-sheet';
import { BoardMenu, BoardToolbar, type BoardMenuName } from './board-toolbar';
import { useBoardSync } from './use-board-sync';
import { useDrawingGesture } from './use-drawing-gesture';

/** Above this width-to-height ratio the page is larger with the toolbar beside it than below it. */
const SIDE_TOOLBAR_ASPECT_RATIO = 0.8;

export function BoardStage(): ReactElement {
  const t = useTranslation();
  const canDraw = !useRestrictions().board;
  const strokes = useBoardStore((state) => selectDocument(state).strokes);
  const [isWide, setIsWide] = useState(false);
  const [menu, setMenu] = useState<BoardMenuName>();
  const [textOrigin, setTextOrigin] = useState<Point>();
  const painter = useBoardPainter();
  const viewport = useBoardViewport(canDraw ? 2 : 1);
  const { gesture, activeDrawing } = useDrawingGesture({
    viewport,
    painter,
    isEnabled: canDraw,
    onPlaceText: setTextOrigin,
  });

  const toolbar = canDraw && (
    <BoardToolbar isVertical={isWide} menu={menu} onMenuChange={setMenu} />
  );

  return (
    <View
      testID="board-stage"
      className="flex-1 flex-row gap-1.5"
      onLayout={({ nativeEvent: { layout } }) =>
        setIsWide(layout.width / layout.height > SIDE_TOOLBAR_ASPECT_RATIO)
      }
    >
      <View className="flex-1 overflow-hidden rounded-card bg-board">
        <View className="flex-1">
          <BoardSurface
            strokes={strokes}
            painter={painter}
            viewport={viewport}
            drawingGesture={gesture}
            accessibilityLabel={t('board.canvas', { count: strokes.length })}
            liveLayer={
              <>
                <DraftOverlay painter={painter} />
                <ActiveStroke drawing={activeDrawing} />
              </>
            }
          >
            <PendingOverlay painter={painter} />
          </BoardSurface>
          <BoardStatus canDraw={canDraw} />
          {canDraw && menu && <BoardMenu menu={menu} onClose={() => setMenu(undefined)} />}
        </View>
        {!isWide && toolbar}
        <BoardActions canDraw={canDraw} />
      </View>
      {isWide && toolbar}
      <BoardTextSheet
        origin={canDraw ? textOrigin : undefined}
        onClose={() => setTextOrigin(undefined)}
      />
    </View>
  );
}

/** Says why the board is incomplete or read-only, or how to start on a new one. */
function BoardStatus({ canDraw }: { canDraw: boolean }): ReactNode {
  const t = useTranslation();
  const isJoined = useIsJoined();
  const isLoading = useBoardSync();
  const hasPendingStrokes = useBoardStore((state) => state.pendingStrokes.length > 0);
  const isNew = useBoardStore((state) => selectDocument(state).revision === 0);

  if (!isJoined && hasPendingStrokes) {
    return <StatusPill icon={<Icon name="cloud-offline" size={16} />} text={t('board.queued')} />;
  }
  if (isLoading) return <StatusPill icon={<Spinner />} text={t('board.loading')} />;
  if (!canDraw) {
    return <StatusPill icon={<Icon name="lock-closed" size={16} />} text={t('board.locked')} />;
  }
  if (!isNew || hasPendingStrokes) return null;
  return (
    <View className="pointer-events-none absolute inset-x-6 bottom-3">
      <Text variant="secondary" color="sheet" className="text-center opacity-70">
        {t('board.hint')}
      </Text>
    </View>
  );
}

function StatusPill({ icon, text }: { icon: ReactNode; text: string }): ReactElement {
  return (
    <View
      role="status"
      className="pointer-events-none absolute inset-x-3 bottom-2 flex-row justify-center"
    >
      <View className="shrink flex-row items-center gap-2 rounded-card bg-sheet px-3 py-2">
        {icon}
        <Text variant="secondary" color="white" className="shrink">
          {text}
        </Text>
      </View>
    </View>
  );
}
