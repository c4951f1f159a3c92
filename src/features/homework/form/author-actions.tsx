import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { confirmAction } from '@/components/confirm-dialog';
import { IconButton } from '@/components/icon-button';
import { showError, showSnackbar } from '@/components/snackbar';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';

import { refreshLists } from '../queries';

export function AuthorActions({ homeworkId }: { homeworkId: string }): ReactNode {
  const t = useTranslation();
  const deletion = useMutation({
    mutationFn: () => api.delete('/homework/{id}', { path: { id: homeworkId } }),
    onSuccess() {
      refreshLists();
      showSnackbar(t('homework.form.deleted'));
      goBack();
    },
    onError: (error) => showError(error),
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('homework.form.deleteTitle'),
      message: t('homework.form.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <>
      <IconButton
        icon="create-outline"
        accessibilityLabel={t('homework.form.editTitle')}
        onPress={() => router.push(`/homework/edit/${homeworkId}`)}
      />
      <IconButton
        icon="trash-outline"
        accessibilityLabel={t('homework.form.delete')}
        disabled={deletion.isPending}
        onPress={confirmDeletion}
      />
    </>
  );
}
