import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';

import { closePanel, isPresent, openPanel, runRoomCommand, usePresenceStore } from '../presence';
import { type Group, GroupCard, type MemberBadge, MemberChip } from './group-card';
import { VisitButton } from './visit-button';

export function useRunningGroups(): Group[] {
  const groups = usePresenceStore((state) => state.groups);
  const participants = usePresenceStore((state) => state.participants);
  return useMemo(
    () =>
      groups.map(({ id, number }) => ({
        spaceId: id,
        number,
        memberIds: participants
          .filter((member) => member.spaceId === id && member.role !== 'host' && isPresent(member))
          .map((member) => member.id),
      })),
    [groups, participants],
  );
}

export function ReturnAllButton({ size }: { size?: 'small' }): ReactElement {
  const t = useTranslation();
  const [isReturning, setIsReturning] = useState(false);

  async function returnAll(): Promise<void> {
    closePanel('groups');
    setIsReturning(true);
    await runRoomCommand('groups:return', {});
    setIsReturning(false);
  }

  return (
    <Button
      label={t('breakout.returnAll')}
      size={size}
      isLoading={isReturning}
      onPress={returnAll}
    />
  );
}

/** The running groups, read-only. */
export function RunningGroupCards({ Badge }: { Badge: MemberBadge }): ReactElement {
  const groups = useRunningGroups();
  return (
    <View className="gap-2">
      {groups.map((group) => (
        <GroupCard key={group.number} group={group} action={<VisitButton group={group} />}>
          {group.memberIds.map((id) => (
            <View key={id} className="max-w-full">
              <MemberChip participantId={id} Badge={Badge} />
            </View>
          ))}
        </GroupCard>
      ))}
    </View>
  );
}

/** Replaces the tiles for a host who stays in the main room while the students are in groups. */
export function GroupsOverview({ Badge }: { Badge: MemberBadge }): ReactElement {
  const t = useTranslation();
  return (
    <View className="flex-1 gap-2 px-3 pb-2" testID="groups-overview">
      <View className="flex-row items-center pl-1">
        <Text variant="heading" role="heading" className="flex-1">
          {t('breakout.running')}
        </Text>
        <Button
          label={t('common.edit')}
          variant="text"
          size="small"
          onPress={() => openPanel('groups')}
        />
      </View>
      <ScrollView className="flex-1">
        <RunningGroupCards Badge={Badge} />
      </ScrollView>
      <ReturnAllButton size="small" />
    </View>
  );
}
