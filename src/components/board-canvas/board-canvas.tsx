import type { ReactElement } from 'react';

import { BoardSurface } from './board-surface';
import type { BoardStroke } from './drawing';
import { useBoardPainter } from './painter';
import { useBoardViewport } from './use-board-viewport';

interface BoardCanvasProps {
  /** In draw order. Decoded strokes are cached by object identity. */
  strokes: readonly BoardStroke[];
  accessibilityLabel: string;
}

/** A read-only board that fills its parent and can be zoomed. */
export function BoardCanvas(props: BoardCanvasProps): ReactElement {
  const painter = useBoardPainter();
  const viewport = useBoardViewport(1);
  return <BoardSurface {...props} painter={painter} viewport={viewport} />;
}
