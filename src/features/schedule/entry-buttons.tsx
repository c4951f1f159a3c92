import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { useTranslation } from '@/lib/i18n';
import { formatTime } from '@/lib/time';

import { endEntry, enterLobby, openEntry } from './entry-actions';
import { type EntryPhase, getJoinWindow, type ScheduleEntry } from './schedule-entry';

interface EntryButtonsProps {
  entry: ScheduleEntry;
  phase: EntryPhase;
  isHost: boolean;
  variant: 'light' | 'primary';
}

/** Join, Open and End, as the entry's phase and the viewer's role allow. */
export function EntryButtons({ entry, phase, isHost, variant }: EntryButtonsProps): ReactNode {
  const t = useTranslation();
  const opening = useMutation({ mutationFn: openEntry });
  const isLesson = entry.kind === 'lesson';

  if (phase === 'upcoming') {
    const time = formatTime(getJoinWindow(entry).opensAtMs);
    return (
      <Button
        label={t(isHost ? 'schedule.openFrom' : 'schedule.joinFrom', { time })}
        icon="time-outline"
        size="small"
        disabled
        onPress={() => enterLobby(entry)}
      />
    );
  }
  if (phase === 'joinable' && isHost) {
    return (
      <Button
        label={t(isLesson ? 'schedule.lesson.open' : 'consultation.open')}
        icon="radio-outline"
        variant={variant}
        isLoading={opening.isPending}
        onPress={() => opening.mutate(entry)}
      />
    );
  }
  return (
    <>
      <Button
        label={t('schedule.join')}
        icon="videocam"
        variant={variant}
        onPress={() => enterLobby(entry)}
      />
      {isHost && (
        <Button
          label={t(isLesson ? 'schedule.lesson.end' : 'consultation.end')}
          variant="secondary"
          size="small"
          onPress={() => endEntry(entry)}
        />
      )}
    </>
  );
}
