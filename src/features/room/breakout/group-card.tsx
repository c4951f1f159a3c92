import type { ComponentType, ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/avatar';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';

import { useParticipant, useShortName } from '../presence';

export interface Group {
  number: number;
  memberIds: string[];
  /** Set once the group is running. */
  spaceId?: string;
}

export type MemberBadge = ComponentType<{ participantId: string }>;

interface MemberChipProps {
  participantId: string;
  isLifted?: boolean;
  Badge?: MemberBadge;
}

export function MemberChip({ participantId, isLifted, Badge }: MemberChipProps): ReactElement {
  const name = useParticipant(participantId)?.displayName ?? '';
  const shortName = useShortName(participantId, name);
  return (
    <View
      className={`min-h-touch flex-row items-center gap-2 rounded-full pl-1.5 pr-3 ${isLifted ? 'bg-primary' : 'bg-control'}`}
    >
      <Avatar name={name} size={32} />
      <Text variant="secondary" weight="medium" color="white" numberOfLines={1} className="shrink">
        {shortName}
      </Text>
      {Badge && <Badge participantId={participantId} />}
    </View>
  );
}

interface GroupCardProps {
  group: Group;
  isDropTarget?: boolean;
  /** Shown beside the group's name. */
  action?: ReactNode;
  /** The members' chips. */
  children: ReactNode;
  ref?: Ref<View>;
}

export function GroupCard({
  group,
  isDropTarget = false,
  action,
  children,
  ref,
}: GroupCardProps): ReactElement {
  const t = useTranslation();
  return (
    <View
      ref={ref}
      collapsable={false}
      testID={`group-${group.number}`}
      className={`rounded-card border pb-3 ${isDropTarget ? 'border-dashed border-accent bg-primary/15' : 'border-solid border-line bg-card'}`}
    >
      <View className="min-h-touch flex-row items-center justify-between pl-3">
        <Text weight="semibold" role="heading">
          {t('breakout.groupName', { number: group.number })}
        </Text>
        {action}
      </View>
      <View className="flex-row flex-wrap gap-2 px-3">
        {children}
        {group.memberIds.length === 0 && (
          <Text variant="secondary">{t('breakout.emptyGroup')}</Text>
        )}
      </View>
    </View>
  );
}
