import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { BoardCanvas } from '@/components/board-canvas';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import type { Schema } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { formatDuration } from '@/lib/time';

import { findLastChange, findNextStroke, listVisibleStrokes } from './board-timeline';

/** A player can settle a little before the requested position, where the stroke is still hidden. */
const SEEK_MARGIN_SEC = 0.1;

interface BoardReplayProps {
  strokes: Schema<'ReplayedStroke'>[];
  positionSec: number;
  onSeek: (positionSec: number) => void;
}

export function BoardReplay({ strokes, positionSec, onSeek }: BoardReplayProps): ReactNode {
  const t = useTranslation();
  // The position changes four times a second; the canvas is rendered only when the board does.
  const changeSec = findLastChange(strokes, positionSec);
  const visibleStrokes = useMemo(
    () => listVisibleStrokes(strokes, changeSec),
    [strokes, changeSec],
  );
  const canvas = useMemo(
    () => (
      <BoardCanvas
        strokes={visibleStrokes}
        accessibilityLabel={t('board.canvas', { count: visibleStrokes.length })}
      />
    ),
    [visibleStrokes, t],
  );
  const nextStrokeSec = visibleStrokes.length ? undefined : findNextStroke(strokes, positionSec);

  return (
    <View className="flex-1 overflow-hidden rounded-card bg-board" testID="board-replay">
      {canvas}
      {visibleStrokes.length === 0 && (
        <View className="absolute inset-0 items-center justify-center gap-2">
          <Text variant="secondary" color="sheet" className="px-4 text-center">
            {t('recordings.board.empty')}
          </Text>
          {nextStrokeSec !== undefined && (
            <Button
              size="small"
              icon="play-skip-forward"
              label={t('recordings.board.skipToDrawing', {
                position: formatDuration(nextStrokeSec),
              })}
              onPress={() => onSeek(nextStrokeSec + SEEK_MARGIN_SEC)}
            />
          )}
        </View>
      )}
    </View>
  );
}
