import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type ReactElement, useRef, useState } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, View } from 'react-native';

import { Icon } from '@/components/icon';
import { ListRow, RowGroup } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { sizes } from '@/lib/theme';

import { findParticipant, getFirstName, usePresenceStore } from '../presence';
import { DraggableMember, LiftedMember } from './draggable-member';
import { type Group, GroupCard, type MemberBadge } from './group-card';
import { useMemberDrag } from './use-member-drag';
import { VisitButton } from './visit-button';

interface GroupEditorProps {
  groups: Group[];
  Badge: MemberBadge;
  onMove: (participantId: string, groupIndex: number) => void;
}

interface MoveSheetProps extends Omit<GroupEditorProps, 'Badge'> {
  participantId: string;
  isOpen: boolean;
  onClose: () => void;
}

function MoveSheet({
  groups,
  participantId,
  isOpen,
  onClose,
  onMove,
}: MoveSheetProps): ReactElement {
  const t = useTranslation();
  const presence = usePresenceStore();
  const getName = (id: string): string => findParticipant(presence, id)?.displayName ?? '';

  function selectGroup(groupIndex: number): void {
    onClose();
    onMove(participantId, groupIndex);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('breakout.moveTitle')}>
      <Text color="secondary">{getName(participantId)}</Text>
      <RowGroup>
        {groups.map(({ number, memberIds }, index) => (
          <ListRow
            key={number}
            label={t('breakout.groupName', { number })}
            description={memberIds.map(getName).map(getFirstName).join(', ')}
            right={memberIds.includes(participantId) && <Icon name="checkmark" color="accent" />}
            onPress={() => selectGroup(index)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

/** The host's list of groups. A name is dragged to another group, or pressed to choose one. */
export function GroupEditor({ groups, Badge, onMove }: GroupEditorProps): ReactElement {
  const viewportRef = useRef<View>(null);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const cardsRef = useRef<(View | null)[]>([]);
  const scrollOffsetRef = useRef(0);
  const [moveSheet, setMoveSheet] = useState({ participantId: '', isOpen: false });

  function moveMember(participantId: string, groupIndex: number): void {
    const group = groups[groupIndex];
    if (group && !group.memberIds.includes(participantId)) onMove(participantId, groupIndex);
  }

  const drag = useMemberDrag({
    viewportRef,
    cardsRef,
    scrollOffsetRef,
    scrollTo: (y) => scrollRef.current?.scrollTo({ y, animated: false }),
    onDrop: moveMember,
  });

  return (
    <View ref={viewportRef} collapsable={false} className="flex-1">
      <BottomSheetScrollView
        ref={scrollRef}
        onScroll={({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
          scrollOffsetRef.current = nativeEvent.contentOffset.y;
        }}
        contentContainerStyle={{ paddingHorizontal: sizes.gutter, gap: 8 }}
      >
        {groups.map((group, index) => (
          <GroupCard
            key={group.number}
            ref={(card) => {
              cardsRef.current[index] = card;
            }}
            group={group}
            isDropTarget={drag.targetIndex === index}
            action={<VisitButton group={group} />}
          >
            {group.memberIds.map((participantId) => (
              <DraggableMember
                key={participantId}
                participantId={participantId}
                drag={drag}
                Badge={Badge}
                onPress={() => setMoveSheet({ participantId, isOpen: true })}
              />
            ))}
          </GroupCard>
        ))}
      </BottomSheetScrollView>
      <LiftedMember drag={drag} />
      <MoveSheet
        {...moveSheet}
        groups={groups}
        onMove={moveMember}
        onClose={() => setMoveSheet({ ...moveSheet, isOpen: false })}
      />
    </View>
  );
}
