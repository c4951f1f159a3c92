import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/icon';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';

import { RaisedHands } from './hands';
import { MuteAllButton, ParticipantActions } from './moderation';
import { PeopleList } from './people';
import {
  closePanel,
  isPresent,
  openPanel,
  ToolButton,
  useIsHost,
  useIsPanelOpen,
  usePresenceStore,
  useRoomKind,
} from './presence';

function usePresentCount(): number {
  return usePresenceStore(({ participants }) => participants.filter(isPresent).length);
}

export function PeopleButton(): ReactElement {
  const t = useTranslation();
  const presentCount = usePresentCount();
  return (
    <Pressable
      role="button"
      aria-label={t('people.title', { number: presentCount })}
      onPress={() => openPanel('people')}
      testID="people-button"
      className="h-touch flex-row items-center gap-1.5 rounded-full bg-control px-3.5 active:opacity-70"
    >
      <Icon name="people" />
      <Text weight="semibold">{presentCount}</Text>
    </Pressable>
  );
}

export function PeopleTool(): ReactElement {
  const t = useTranslation();
  return (
    <ToolButton icon="people-circle" label={t('people.tool')} onPress={() => openPanel('people')} />
  );
}

export function PeopleSheet(): ReactElement {
  const t = useTranslation();
  const isOpen = useIsPanelOpen('people');
  const presentCount = usePresentCount();
  const isHost = useIsHost();
  const isLesson = useRoomKind() === 'lesson';

  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => closePanel('people')}
      title={t('people.title', { number: presentCount })}
      headerRight={isHost && isLesson ? <MuteAllButton /> : undefined}
      snapPoint={isLesson ? '72%' : '50%'}
    >
      <PeopleList header={<RaisedHands />} Actions={ParticipantActions} />
    </Sheet>
  );
}
