import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { confirmAction } from '@/components/confirm-dialog';
import { ListRow } from '@/components/list-row';
import { showError, showSnackbar } from '@/components/snackbar';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { saveUser } from '@/lib/session';
import { formatDate } from '@/lib/time';

export function DeletionRequestRow({ requestedAt }: { requestedAt?: string }): ReactNode {
  const t = useTranslation();
  const request = useMutation({
    mutationFn: async () => saveUser(await api.post('/me/deletion-request')),
    onSuccess: () => showSnackbar(t('profile.deletion.requested')),
    onError: showError,
  });

  async function confirmRequest(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('profile.deletion.title'),
      message: t('profile.deletion.message'),
      confirmLabel: t('profile.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) request.mutate();
  }

  if (requestedAt) {
    return (
      <ListRow
        icon="checkmark-circle-outline"
        label={t('profile.deletion.requested')}
        description={t('profile.deletion.requestedOn', { date: formatDate(requestedAt) })}
      />
    );
  }
  return (
    <ListRow
      icon="trash-outline"
      label={t('profile.deletion.request')}
      isDestructive
      disabled={request.isPending}
      onPress={confirmRequest}
    />
  );
}
