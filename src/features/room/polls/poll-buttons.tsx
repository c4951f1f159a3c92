import type { ReactNode } from 'react';

import { useTranslation } from '@/lib/i18n';

import { ShortcutChip, ToolButton, useIsHost } from '../presence';
import { showPoll, usePollStore } from './poll-store';

export function PollTool(): ReactNode {
  const t = useTranslation();
  const isHost = useIsHost();
  const status = usePollStore((state) => state.poll?.status);
  if (!isHost && !status) return null;
  return (
    <ToolButton
      icon="stats-chart"
      label={t('polls.title')}
      isActive={status === 'open'}
      onPress={showPoll}
      testID="poll-tool"
    />
  );
}

export function PollShortcut(): ReactNode {
  const t = useTranslation();
  const isOpen = usePollStore((state) => state.poll?.status === 'open');
  const hasUnseenResults = usePollStore((state) => state.hasUnseenResults);
  if (!isOpen && !hasUnseenResults) return null;
  return (
    <ShortcutChip
      icon="stats-chart"
      label={t(isOpen ? 'polls.title' : 'polls.results')}
      onPress={showPoll}
      testID="poll-shortcut"
    />
  );
}
