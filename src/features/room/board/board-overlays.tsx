import { createPicture, Path, Picture } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import {
  BOARD_SIZE,
  createOutlinePath,
  getDrawing,
  getLineWidth,
  type BoardPainter,
  type Drawing,
} from '@/components/board-canvas';
import { boardColors } from '@/lib/theme';

import { getFirstName, usePresenceStore } from '../presence';
import { selectDocument, useBoardStore } from './board-store';
import { useDraftStore } from './draft-store';

interface OverlayProps {
  painter: BoardPainter;
}

/** This user's unacknowledged changes: strokes to add, and strokes to erase in a faded colour. */
export function PendingOverlay({ painter }: OverlayProps): ReactElement {
  const pendingStrokes = useBoardStore((state) => state.pendingStrokes);
  const erasingIds = useBoardStore((state) => state.erasingIds);
  const strokes = useBoardStore((state) => selectDocument(state).strokes);
  const picture = useMemo(() => {
    const erasing = new Set(erasingIds);
    return createPicture((canvas) => {
      for (const stroke of strokes.filter(({ id }) => erasing.has(id))) {
        painter.paintDrawing(canvas, getDrawing(stroke), boardColors.grid);
      }
      for (const stroke of pendingStrokes) painter.paintDrawing(canvas, stroke);
    }, BOARD_SIZE);
  }, [erasingIds, painter, pendingStrokes, strokes]);
  return <Picture picture={picture} />;
}

/** The strokes that others are drawing, each with its author's name. */
export function DraftOverlay({ painter }: OverlayProps): ReactElement {
  const drafts = useDraftStore((state) => state.drafts);
  const participants = usePresenceStore((state) => state.participants);
  const picture = useMemo(
    () =>
      createPicture((canvas) => {
        for (const draft of drafts) {
          if (!draft.isStored) painter.paintDrawing(canvas, draft);
          const author = participants.find(({ id }) => id === draft.authorId);
          if (author) painter.paintAuthorLabel(canvas, draft, getFirstName(author.displayName));
        }
      }, BOARD_SIZE),
    [drafts, painter, participants],
  );
  return <Picture picture={picture} />;
}

export function ActiveStroke({ drawing }: { drawing: SharedValue<Drawing | null> }): ReactElement {
  const path = useDerivedValue(() => createOutlinePath(drawing.value));
  const color = useDerivedValue(() => boardColors[drawing.value?.color ?? 'black']);
  const strokeWidth = useDerivedValue(() => getLineWidth(drawing.value?.size ?? 1));
  return (
    <Path
      path={path}
      color={color}
      style="stroke"
      strokeWidth={strokeWidth}
      strokeCap="round"
      strokeJoin="round"
    />
  );
}
