import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';

import {
  getFirstName,
  type PresenceState,
  selectAbsentAttendees,
  selectIsInGroup,
  useIsInGroup,
  usePresenceStore,
  useRoomKind,
} from '../presence';

const MAX_NAME_COUNT = 5;

function selectExpectedNames(state: PresenceState): string[] {
  const people = selectIsInGroup(state)
    ? state.participants.filter(
        ({ spaceId, presence, role }) =>
          spaceId === state.spaceId && presence === 'left' && role !== 'host',
      )
    : selectAbsentAttendees(state);
  return people.map(({ displayName }) => displayName);
}

/** Tells a participant who is alone in a space who else is expected there. */
export function ExpectedAttendees(): ReactElement {
  const t = useTranslation();
  const kind = useRoomKind();
  const audience = useIsInGroup() ? 'group' : kind;
  const names = usePresenceStore(useShallow(selectExpectedNames));
  const shownNames = names.slice(0, MAX_NAME_COUNT);
  const nameList = shownNames.map(getFirstName).join(', ');
  const remainingCount = names.length - shownNames.length;

  return (
    <Card className="mx-3 mb-2 items-center gap-1 p-4">
      {names.length > 0 && (
        <View className="flex-row pb-1 pl-1.5">
          {shownNames.map((name, index) => (
            <View key={index} className="-ml-1.5 rounded-full border-2 border-control-bar">
              <Avatar name={name} size={36} />
            </View>
          ))}
        </View>
      )}
      <Text variant="heading" className="text-center">
        {t(`people.alone.${audience}`)}
      </Text>
      {names.length > 0 && (
        <Text variant="secondary" numberOfLines={3} className="text-center">
          {remainingCount > 0
            ? t('people.expectedWithMore', { names: nameList, number: remainingCount })
            : t('people.expected', { names: nameList })}
        </Text>
      )}
    </Card>
  );
}
