import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton, type IconButtonProps } from '@/components/icon-button';
import { useTranslation } from '@/lib/i18n';
import { boardColors } from '@/lib/theme';

import { setFullScreen, useIsHost, useLayoutStore, useSelfId } from '../presence';
import { closeBoard, undoStroke } from './board-commands';
import { selectDocument, useBoardStore } from './board-store';

function ActionButton(props: IconButtonProps): ReactElement {
  return (
    <View className="rounded-full" style={{ backgroundColor: boardColors.control }}>
      <IconButton size={36} color="sheet" {...props} />
    </View>
  );
}

/** Undo, full screen and close, in the page's top corner. */
export function BoardActions({ canDraw }: { canDraw: boolean }): ReactElement {
  const t = useTranslation();
  const isHost = useIsHost();
  const selfId = useSelfId();
  const isFullScreen = useLayoutStore((state) => state.isFullScreen);
  const canUndo = useBoardStore(
    (state) =>
      state.pendingStrokes.length > 0 ||
      selectDocument(state).strokes.some(({ authorId }) => authorId === selfId),
  );

  return (
    <View className="absolute right-2 top-2 flex-row gap-2">
      {canDraw && (
        <ActionButton
          icon="arrow-undo"
          accessibilityLabel={t('board.undo')}
          disabled={!canUndo}
          onPress={() => void undoStroke()}
        />
      )}
      <ActionButton
        icon={isFullScreen ? 'contract' : 'expand'}
        accessibilityLabel={t(isFullScreen ? 'board.exitFullScreen' : 'board.enterFullScreen')}
        onPress={() => setFullScreen(!isFullScreen)}
      />
      {!isFullScreen && (
        <ActionButton
          icon="close"
          accessibilityLabel={t(isHost ? 'board.closeForEveryone' : 'board.hide')}
          onPress={closeBoard}
        />
      )}
    </View>
  );
}
