import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { SegmentedControl } from '@/components/segmented-control';
import { Sheet } from '@/components/sheet';
import { Skeleton } from '@/components/skeleton';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';

import {
  closePanel,
  isPresent,
  type PresenceState,
  runRoomCommand,
  useAreGroupsRunning,
  useIsHost,
  useIsPanelOpen,
  usePresenceStore,
} from '../presence';
import { type GroupSize, shuffleGroups, useBreakoutStore } from './breakout-store';
import type { MemberBadge } from './group-card';
import { type GroupDraft, moveToGroup, reconcileDraft } from './group-draft';
import { GroupEditor } from './group-editor';
import { ReturnAllButton, RunningGroupCards, useRunningGroups } from './running-groups';

interface GroupsSheetProps {
  /** Drawn in each member's chip. */
  Badge: MemberBadge;
}

interface SheetVariantProps extends GroupsSheetProps {
  isOpen: boolean;
}

const MIN_STUDENT_COUNT = 2;
const SNAP_POINT = '82%';

function closeGroups(): void {
  closePanel('groups');
}

function selectStudentIds({ participants }: PresenceState): string[] {
  return participants
    .filter((participant) => participant.role === 'student' && isPresent(participant))
    .map(({ id }) => id);
}

/** A draft is kept between openings of the sheet only while it has exactly the present students. */
function isDraftCurrent(): boolean {
  const assignedIds = useBreakoutStore.getState().draft?.flat();
  const studentIds = selectStudentIds(usePresenceStore.getState());
  return shallow(new Set(assignedIds), new Set(studentIds));
}

function DragHint(): ReactElement {
  const t = useTranslation();
  return (
    <Text variant="secondary" className="text-center">
      {t('breakout.dragHint')}
    </Text>
  );
}

function DraftGroups({ draft, Badge }: GroupsSheetProps & { draft?: GroupDraft }): ReactElement {
  const shuffleError = useBreakoutStore((state) => state.shuffleError);
  if (shuffleError) return <ErrorState error={shuffleError} onRetry={() => shuffleGroups()} />;
  if (!draft) return <Skeleton className="mx-4 h-24 rounded-card" />;
  return (
    <GroupEditor
      groups={draft.map((memberIds, index) => ({ number: index + 1, memberIds }))}
      Badge={Badge}
      onMove={(id, index) => useBreakoutStore.setState({ draft: moveToGroup(draft, id, index) })}
    />
  );
}

function PreviewSheet({ isOpen, Badge }: SheetVariantProps): ReactElement {
  const t = useTranslation();
  const size = useBreakoutStore((state) => state.size);
  const storedDraft = useBreakoutStore((state) => state.draft);
  const studentIds = usePresenceStore(useShallow(selectStudentIds));
  const hasEnoughStudents = studentIds.length >= MIN_STUDENT_COUNT;
  const [isStarting, setIsStarting] = useState(false);
  const draft = useMemo(
    () => (storedDraft ? reconcileDraft(storedDraft, studentIds) : undefined),
    [storedDraft, studentIds],
  );

  useEffect(() => {
    if (isOpen && hasEnoughStudents && !isDraftCurrent()) void shuffleGroups();
  }, [isOpen, hasEnoughStudents]);

  async function startGroups(): Promise<void> {
    if (!draft) return;
    setIsStarting(true);
    await runRoomCommand('groups:assign', { groups: draft });
    setIsStarting(false);
  }

  const shuffleButton = (
    <Button
      icon="shuffle"
      label={t('breakout.shuffle')}
      variant="secondary"
      size="small"
      onPress={() => shuffleGroups()}
    />
  );
  const footer = hasEnoughStudents && (
    <>
      <DragHint />
      <Button
        label={t('breakout.start')}
        disabled={!draft}
        isLoading={isStarting}
        onPress={startGroups}
      />
    </>
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeGroups}
      title={t('breakout.title')}
      snapPoint={SNAP_POINT}
      headerRight={hasEnoughStudents ? shuffleButton : undefined}
      footer={footer}
    >
      {hasEnoughStudents ? (
        <>
          <View className="px-4 pb-3">
            <SegmentedControl<GroupSize>
              accessibilityLabel={t('breakout.size')}
              options={[
                { value: 2, label: t('breakout.pairs') },
                { value: 3, label: t('breakout.threes') },
              ]}
              value={size}
              onChange={shuffleGroups}
            />
          </View>
          <DraftGroups draft={draft} Badge={Badge} />
        </>
      ) : (
        <EmptyState
          icon="people"
          title={t('breakout.tooFewTitle')}
          message={t('breakout.errors.too_few_students')}
        />
      )}
    </Sheet>
  );
}

function RunningSheet({ isOpen, Badge }: SheetVariantProps): ReactElement {
  const t = useTranslation();
  const groups = useRunningGroups();

  function moveStudent(participantId: string, groupIndex: number): void {
    const { spaceId } = groups[groupIndex];
    if (spaceId) void runRoomCommand('groups:move', { participantId, spaceId });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeGroups}
      title={t('breakout.title')}
      snapPoint={SNAP_POINT}
      footer={
        <>
          <DragHint />
          <ReturnAllButton />
        </>
      }
    >
      <GroupEditor groups={groups} Badge={Badge} onMove={moveStudent} />
    </Sheet>
  );
}

function StudentSheet({ isOpen, Badge }: SheetVariantProps): ReactElement {
  const t = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={closeGroups} title={t('breakout.title')}>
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
