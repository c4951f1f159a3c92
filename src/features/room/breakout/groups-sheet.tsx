import type { ReactElement } from 'react';

import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';

import {
  closePanel,
  runRoomCommand,
  useAreGroupsRunning,
  useIsHost,
  useIsPanelOpen,
} from '../presence';
import { EditorSheet } from './editor-sheet';
import type { MemberBadge } from './group-card';
import { GroupEditor } from './group-editor';
import { PreviewSheet } from './preview-sheet';
import { ReturnAllButton, RunningGroupCards, useRunningGroups } from './running-groups';

interface GroupsSheetProps {
  /** Drawn in each member's chip. */
  Badge: MemberBadge;
}

interface SheetVariantProps extends GroupsSheetProps {
  isOpen: boolean;
}

function RunningSheet({ isOpen, Badge }: SheetVariantProps): ReactElement {
  const groups = useRunningGroups();

  function moveStudent(participantId: string, groupIndex: number): void {
    const { spaceId } = groups[groupIndex];
    if (spaceId) void runRoomCommand('groups:move', { participantId, spaceId });
  }

  return (
    <EditorSheet isOpen={isOpen} action={<ReturnAllButton />}>
      <GroupEditor groups={groups} Badge={Badge} onMove={moveStudent} />
    </EditorSheet>
  );
}

function StudentSheet({ isOpen, Badge }: SheetVariantProps): ReactElement {
  const t = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={() => closePanel('groups')} title={t('breakout.title')}>
      <Text variant="secondary">{t('breakout.studentHint')}</Text>
      <RunningGroupCards Badge={Badge} />
    </Sheet>
  );
}

export function GroupsSheet({ Badge }: GroupsSheetProps): ReactElement {
  const isOpen = useIsPanelOpen('groups');
  const areGroupsRunning = useAreGroupsRunning();
  if (!useIsHost()) return <StudentSheet isOpen={isOpen} Badge={Badge} />;
  return (
    <>
      <PreviewSheet isOpen={isOpen && !areGroupsRunning} Badge={Badge} />
      <RunningSheet isOpen={isOpen && areGroupsRunning} Badge={Badge} />
    </>
  );
}
