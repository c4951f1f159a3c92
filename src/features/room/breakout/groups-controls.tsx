import type { ReactElement } from 'react';

import { useTranslation } from '@/lib/i18n';

import {
  openPanel,
  ShortcutChip,
  ToolButton,
  useAreGroupsRunning,
  useIsHost,
  useIsInGroup,
  useLayoutStore,
  usePresenceStore,
  useRoomKind,
} from '../presence';
import { moveHost } from './visit-button';

/** The host of a lesson sets groups up; a student can see them while they run. */
export function GroupsTool(): ReactElement | null {
  const t = useTranslation();
  const isHost = useIsHost();
  const areGroupsRunning = useAreGroupsRunning();
  if (useRoomKind() !== 'lesson' || !(isHost || areGroupsRunning)) return null;

  return (
    <ToolButton
      icon="people"
      label={t('breakout.tool')}
      isActive={areGroupsRunning}
      onPress={() => openPanel('groups')}
    />
  );
}

/** Keeps the running groups one tap away for a host whose stage does not list them. */
export function GroupsShortcuts(): ReactElement | null {
  const t = useTranslation();
  const roomId = usePresenceStore((state) => state.roomId);
  const isInGroup = useIsInGroup();
  const areGroupsRunning = useAreGroupsRunning();
  const isBoardShown = useLayoutStore(({ stage }) => stage === 'board');
  if (!useIsHost() || !areGroupsRunning || !(isInGroup || isBoardShown)) return null;

  return (
    <>
      {isInGroup && (
        <ShortcutChip
          icon="arrow-back"
          label={t('breakout.leaveGroup')}
          onPress={() => moveHost(roomId)}
        />
      )}
      <ShortcutChip
        icon="people"
        label={t('breakout.allGroups')}
        onPress={() => openPanel('groups')}
      />
    </>
  );
}
