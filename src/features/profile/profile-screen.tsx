import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Avatar } from '@/components/avatar';
import { Chip } from '@/components/chip';
import { confirmAction } from '@/components/confirm-dialog';
import { LanguagePicker } from '@/components/language-picker';
import { ListRow, RowGroup } from '@/components/list-row';
import { OfflineBanner } from '@/components/offline-banner';
import { useBottomPadding } from '@/components/screen';
import { showError } from '@/components/snackbar';
import { SwitchRow } from '@/components/switch-row';
import { Text } from '@/components/text';
import { api } from '@/lib/api';
import { translate, useTranslation } from '@/lib/i18n';
import {
  countUnsentMessages,
  hasUnsavedHomework,
  saveUser,
  signOut,
  updateProfile,
  useCurrentUser,
} from '@/lib/session';

import { DeletionRequestRow } from './deletion-request-row';

/** Picks up roster changes. On failure the stored profile stays on screen. */
function reloadProfile(): void {
  api.get('/me').then(saveUser, () => undefined);
}

async function confirmSignOut(): Promise<void> {
  const unsentCount = countUnsentMessages();
  const warnings = [
    unsentCount > 0 && translate('profile.unsentWarning', { count: unsentCount }),
    hasUnsavedHomework() && translate('profile.unsavedHomeworkWarning'),
  ].filter(Boolean);
  const isConfirmed = await confirmAction({
    title: translate('profile.signOutTitle'),
    message: warnings.join(' ') || translate('profile.signOutMessage'),
    confirmLabel: translate('profile.signOut'),
    isDestructive: warnings.length > 0,
  });
  if (isConfirmed) await signOut();
}

export function ProfileScreen(): ReactNode {
  const t = useTranslation();
  const user = useCurrentUser();
  const paddingBottom = useBottomPadding();
  const reminders = useMutation({
    mutationFn: (remindersEnabled: boolean) => updateProfile({ remindersEnabled }),
    scope: { id: 'profile' },
    onError: showError,
  });
  useFocusEffect(reloadProfile);

  return (
    <ScrollView>
      <View className="gap-3 px-4 pt-3" style={{ paddingBottom }}>
        <OfflineBanner />
        <View className="items-center gap-1 pb-1 pt-2">
          <View className="mb-2 rounded-full border-2 border-indicator p-1">
            <Avatar name={user.displayName} size={84} />
          </View>
          <Text variant="title" role="heading" className="text-center">
            {user.displayName}
          </Text>
          <Text variant="secondary" className="text-center">
            {user.email}
          </Text>
          <Chip label={t(`common.roles.${user.role}`)} className="mt-1" />
        </View>
        <Text variant="secondary" weight="medium">
          {t('common.language')}
        </Text>
        <LanguagePicker />
        {user.role !== 'mentor' && (
          <RowGroup>
            <SwitchRow
              icon="notifications-outline"
              label={t('profile.reminders')}
              description={t('profile.remindersHint')}
              value={reminders.isPending ? reminders.variables : user.remindersEnabled}
              onValueChange={reminders.mutate}
            />
          </RowGroup>
        )}
        <RowGroup>
          <ListRow icon="log-out-outline" label={t('profile.signOut')} onPress={confirmSignOut} />
          <DeletionRequestRow requestedAt={user.deletionRequestedAt} />
        </RowGroup>
        <Text variant="secondary" className="text-center">
          {t('profile.nameHint')}
        </Text>
      </View>
    </ScrollView>
  );
}
