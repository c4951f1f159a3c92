import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { IconName } from '@/components/icon';
import { ListRow, RowGroup } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { type TranslationKey, useTranslation } from '@/lib/i18n';
import { formatDay, formatTimeRange } from '@/lib/time';

import {
  cancelConsultation,
  cancelLesson,
  copyInvitationLink,
  endEntry,
  enterLobby,
  resendInvitation,
} from './entry-actions';
import { type EntryPhase, getTitle, isActive, type ScheduleEntry } from './schedule-entry';

interface MenuItem {
  labelKey: TranslationKey;
  icon: IconName;
  isAvailable: boolean;
  isDestructive?: boolean;
  runAction: () => void;
}

function listMenuItems(entry: ScheduleEntry, phase: EntryPhase): MenuItem[] {
  const isScheduled = entry.status === 'scheduled';
  const checkDevices: MenuItem = {
    labelKey: 'schedule.checkDevices',
    icon: 'videocam-outline',
    isAvailable: phase === 'joinable',
    runAction: () => enterLobby(entry),
  };
  const end: MenuItem = {
    labelKey: entry.kind === 'lesson' ? 'schedule.lesson.end' : 'consultation.end',
    icon: 'stop-circle-outline',
    isAvailable: phase === 'live',
    isDestructive: true,
    runAction: () => endEntry(entry),
  };
  const cancel = {
    icon: 'close-circle-outline',
    isAvailable: isScheduled,
    isDestructive: true,
  } as const;

  if (entry.kind === 'consultation') {
    return [
      checkDevices,
      {
        labelKey: 'consultation.copyLink',
        icon: 'link-outline',
        isAvailable: true,
        runAction: () => copyInvitationLink(entry),
      },
      {
        labelKey: 'consultation.resend',
        icon: 'mail-outline',
        isAvailable: true,
        runAction: () => resendInvitation(entry),
      },
      { ...cancel, labelKey: 'consultation.cancel', runAction: () => cancelConsultation(entry) },
      end,
    ];
  }
  return [
    checkDevices,
    {
      labelKey: 'schedule.lesson.edit',
      icon: 'create-outline',
      isAvailable: isScheduled,
      runAction: () => router.push(`/lessons/${entry.id}`),
    },
    { ...cancel, labelKey: 'schedule.lesson.cancel', runAction: () => cancelLesson(entry, 'this') },
    {
      ...cancel,
      labelKey: 'schedule.lesson.cancelFollowing',
      icon: 'repeat-outline',
      isAvailable: isScheduled && entry.seriesId !== undefined,
      runAction: () => cancelLesson(entry, 'following'),
    },
    end,
  ];
}

interface ManageSheetProps {
  entry: ScheduleEntry;
  phase: EntryPhase;
  isOpen: boolean;
  onClose: () => void;
}

/** The host's actions for one lesson or consultation. */
export function ManageSheet({ entry, phase, isOpen, onClose }: ManageSheetProps): ReactNode {
  const t = useTranslation();
  const audience = entry.kind === 'lesson' ? entry.className : entry.guestEmail;
  return (
    <Sheet isOpen={isOpen && isActive(phase)} onClose={onClose} title={getTitle(entry)}>
      <Text variant="secondary" className="-mt-3">
        {`${formatDay(entry.startsAt)}, ${formatTimeRange(entry.startsAt, entry.endsAt)}\n${audience}`}
      </Text>
      <RowGroup>
        {listMenuItems(entry, phase)
          .filter((item) => item.isAvailable)
          .map(({ labelKey, icon, isDestructive, runAction }) => (
            <ListRow
              key={labelKey}
              label={t(labelKey)}
              icon={icon}
              isDestructive={isDestructive}
              onPress={() => {
                onClose();
                runAction();
              }}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
}
