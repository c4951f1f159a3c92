import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { SegmentedControl } from '@/components/segmented-control';
import { useTranslation } from '@/lib/i18n';

import { isPresent, type PresenceState, runRoomCommand, usePresenceStore } from '../presence';
import { type GroupSize, shuffleGroups, useBreakoutStore } from './breakout-store';
import { EditorSheet } from './editor-sheet';
import type { MemberBadge } from './group-card';
import { type GroupDraft, moveToGroup, reconcileDraft } from './group-draft';
import { GroupEditor } from './group-editor';

interface PreviewSheetProps {
  isOpen: boolean;
  Badge: MemberBadge;
}

const MIN_STUDENT_COUNT = 2;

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

function DraftSkeleton(): ReactElement {
  const t = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')} className="gap-2 px-4">
      <View className="h-24 rounded-card bg-card" />
      <View className="h-24 rounded-card bg-card opacity-60" />
    </View>
  );
}

function DraftGroups({ draft, Badge }: { draft?: GroupDraft; Badge: MemberBadge }): ReactElement {
  const shuffleError = useBreakoutStore((state) => state.shuffleError);
  if (shuffleError) return <ErrorState error={shuffleError} onRetry={() => shuffleGroups()} />;
  if (!draft) return <DraftSkeleton />;
  return (
    <GroupEditor
      groups={draft.map((memberIds, index) => ({ number: index + 1, memberIds }))}
      Badge={Badge}
      onMove={(id, index) => useBreakoutStore.setState({ draft: moveToGroup(draft, id, index) })}
    />
  );
}

/** The host's assignment before the groups start. */
export function PreviewSheet({ isOpen, Badge }: PreviewSheetProps): ReactElement {
  const t = useTranslation();
  const size = useBreakoutStore((state) => state.size);
  const storedDraft = useBreakoutStore((state) => state.draft);
  const hasShuffleError = useBreakoutStore((state) => state.shuffleError !== null);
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
  const startButton = (
    <Button
      label={t('breakout.start')}
      disabled={!draft}
      isLoading={isStarting}
      onPress={startGroups}
    />
  );

  return (
    <EditorSheet
      isOpen={isOpen}
      headerRight={hasEnoughStudents ? shuffleButton : undefined}
      action={hasEnoughStudents && !hasShuffleError ? startButton : undefined}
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
    </EditorSheet>
  );
}
