import type { ReactNode } from 'react';

import { useTranslation } from '@/lib/i18n';

import { ShortcutChip, ToolButton, useLayoutStore } from '../presence';
import { openBoard } from './board-commands';
import { useBoardStore } from './board-store';

export function BoardTool(): ReactNode {
  const t = useTranslation();
  const isShown = useLayoutStore((state) => state.stage === 'board');
  return (
    <ToolButton
      icon="easel"
      label={t('board.title')}
      isActive={isShown}
      onPress={openBoard}
      testID="board-tool"
    />
  );
}

export function BoardShortcut(): ReactNode {
  const t = useTranslation();
  const isShown = useLayoutStore((state) => state.stage === 'board');
  const isOpen = useBoardStore((state) => state.openedAt !== undefined);
  if (!isOpen || isShown) return null;
  return (
    <ShortcutChip
      icon="easel"
      label={t('board.title')}
      onPress={openBoard}
      testID="board-shortcut"
    />
  );
}
