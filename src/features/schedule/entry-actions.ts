import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';

import { confirmAction } from '@/components/confirm-dialog';
import { showError, showSnackbar } from '@/components/snackbar';
import { api, type Schema } from '@/lib/api';
import { translate, type TranslationKey } from '@/lib/i18n';

import type { ConsultationEntry, LessonEntry, ScheduleEntry } from './schedule-entry';
import { invalidateSchedule } from './use-schedule';

/** Runs a host's request and shows its failure. A refusal means that the list is stale too. */
async function runAction(action: () => Promise<unknown>): Promise<void> {
  await action().catch(showError);
  void invalidateSchedule();
}

async function runConfirmedAction(
  keys: { title: TranslationKey; message: TranslationKey; confirm: TranslationKey },
  action: () => Promise<unknown>,
): Promise<void> {
  const isConfirmed = await confirmAction({
    title: translate(keys.title),
    message: translate(keys.message),
    confirmLabel: translate(keys.confirm),
    cancelLabel: translate('schedule.keep'),
    isDestructive: true,
  });
  if (isConfirmed) await runAction(action);
}

export function enterLobby({ id, kind }: ScheduleEntry): void {
  router.navigate(kind === 'lesson' ? `/call/${id}` : `/call/${id}?kind=consultation`);
}

/** Makes the entry live at once, then shows the host the device check. */
export function openEntry(entry: ScheduleEntry): Promise<void> {
  const url = entry.kind === 'lesson' ? '/lessons/{id}/open' : '/consultations/{id}/open';
  return runAction(async () => {
    await api.post(url, { path: { id: entry.id } });
    enterLobby(entry);
  });
}

export function endEntry({ id, kind }: ScheduleEntry): Promise<void> {
  if (kind === 'lesson') {
    return runConfirmedAction(
      {
        title: 'schedule.lesson.endTitle',
        message: 'schedule.lesson.endMessage',
        confirm: 'schedule.lesson.end',
      },
      () => api.post('/lessons/{id}/end', { path: { id } }),
    );
  }
  return runConfirmedAction(
    {
      title: 'consultation.endTitle',
      message: 'consultation.endMessage',
      confirm: 'consultation.end',
    },
    () => api.post('/consultations/{id}/end', { path: { id } }),
  );
}

export function cancelLesson({ id }: LessonEntry, scope: Schema<'SeriesScope'>): Promise<void> {
  const isSingle = scope === 'this';
  return runConfirmedAction(
    {
      title: isSingle ? 'schedule.lesson.cancelTitle' : 'schedule.lesson.cancelFollowingTitle',
      message: 'schedule.lesson.cancelMessage',
      confirm: isSingle ? 'schedule.lesson.cancel' : 'schedule.lesson.cancelFollowing',
    },
    () => api.post('/lessons/{id}/cancel', { path: { id }, query: { scope } }),
  );
}

export function cancelConsultation({ id }: ConsultationEntry): Promise<void> {
  return runConfirmedAction(
    {
      title: 'consultation.cancelTitle',
      message: 'consultation.cancelMessage',
      confirm: 'consultation.cancel',
    },
    () => api.post('/consultations/{id}/cancel', { path: { id } }),
  );
}

export function resendInvitation({ id, guestEmail }: ConsultationEntry): Promise<void> {
  return runConfirmedAction(
    {
      title: 'consultation.resendTitle',
      message: 'consultation.resendMessage',
      confirm: 'consultation.resend',
    },
    async () => {
      await api.post('/consultations/{id}/resend', { path: { id } });
      showSnackbar(translate('consultation.sent', { email: guestEmail }));
    },
  );
}

export function copyInvitationLink({ id }: ConsultationEntry): Promise<void> {
  return runAction(async () => {
    const { url } = await api.get('/consultations/{id}/link', { path: { id } });
    await setStringAsync(url);
    showSnackbar(translate('consultation.linkCopied'));
  });
}
