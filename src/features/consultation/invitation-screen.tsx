import { useQuery } from '@tanstack/react-query';
import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback, useEffect } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/avatar';
import { BrandHeader } from '@/components/brand-header';
import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { FormScrollView } from '@/components/form-scroll-view';
import { IconButton } from '@/components/icon-button';
import { IconTile } from '@/components/icon-tile';
import { LanguagePicker } from '@/components/language-picker';
import { OfflineBanner } from '@/components/offline-banner';
import { Screen } from '@/components/screen';
import { Skeleton, SkeletonList } from '@/components/skeleton';
import { Text } from '@/components/text';
import { api, getErrorCode, type Schema } from '@/lib/api';
import { translateError, useTranslation } from '@/lib/i18n';
import { returnHome } from '@/lib/navigation';
import {
  clearSavedInvitation,
  endGuestSession,
  findSavedGuestSession,
  useSession,
} from '@/lib/session';
import { formatDayTime, useServerNowMs } from '@/lib/time';

import { GuestNameForm } from './guest-name-form';

/** Notices a cancellation or a new link while the guest waits for the window to open. */
const POLL_INTERVAL_MS = 60_000;
/** A longer name in the display size would push the form off a small screen. */
const MAX_DISPLAY_NAME_LENGTH = 24;

/** The screen that a consultation link opens: too early, valid or no longer valid. */
export function InvitationScreen(): ReactNode {
  const t = useTranslation();
  const { token } = useLocalSearchParams<{ token: string }>();
  const nowMs = useServerNowMs();
  const { data, error, refetch } = useQuery({
    queryKey: ['invitation', token],
    queryFn: ({ signal }) => api.post('/consultations/invitation', { body: { token }, signal }),
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
    meta: { persist: false },
  });

  // Coming back from the call ends the guest's session, and the link may have ended with the call.
  useFocusEffect(
    useCallback(() => {
      if (useSession.getState().guest) endGuestSession();
      void refetch({ cancelRefetch: false });
    }, [refetch]),
  );

  const isLinkInvalid = getErrorCode(error) === 'link_invalid';
  useEffect(() => {
    if (isLinkInvalid && findSavedGuestSession(token)) clearSavedInvitation();
  }, [isLinkInvalid, token]);

  function renderContent(): ReactNode {
    if (isLinkInvalid) {
      return (
        <EmptyState
          icon="unlink-outline"
          iconColor="warning"
          title={translateError(error)}
          message={t('consultation.entry.invalidMessage')}
        />
      );
    }
    if (!data)
      return error ? <ErrorState error={error} onRetry={refetch} /> : <InvitationSkeleton />;
    return (
      <View className="grow gap-4">
        <InvitationSummary invitation={data} />
        <OfflineBanner />
        {nowMs < Date.parse(data.opensAt) ? (
          <EarlyNotice />
        ) : (
          <GuestNameForm token={token} expiresAt={data.expiresAt} onLinkInvalid={refetch} />
        )}
      </View>
    );
  }

  return (
    <Screen>
      <BrandHeader
        right={
          <IconButton
            icon="close"
            color="secondary"
            accessibilityLabel={t('common.close')}
            onPress={returnHome}
          />
        }
      />
      <FormScrollView>
        {renderContent()}
        <LanguagePicker />
      </FormScrollView>
    </Screen>
  );
}

function InvitationSummary({ invitation }: { invitation: Schema<'Invitation'> }): ReactNode {
  const t = useTranslation();
  return (
    <View className="items-center gap-4 pb-2 pt-2">
      <Avatar name={invitation.hostName} size={84} />
      <Text
        variant={invitation.hostName.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'}
        role="heading"
        className="text-center"
      >
        {t('consultation.entry.title', { name: invitation.hostName })}
      </Text>
      <Chip icon="calendar-outline" label={formatDayTime(invitation.startsAt)} />
    </View>
  );
}

function EarlyNotice(): ReactNode {
  const t = useTranslation();
  return (
    <Card className="flex-row gap-3 p-4">
      <IconTile icon="time-outline" />
      <View className="flex-1 gap-1">
        <Text variant="heading">{t('consultation.entry.earlyTitle')}</Text>
        <Text color="secondary">{t('consultation.entry.earlyMessage')}</Text>
      </View>
    </Card>
  );
}

function InvitationSkeleton(): ReactNode {
  return (
    <View className="grow">
      <SkeletonList rowCount={2}>
        <View className="items-center gap-4 pb-6">
          <View className="h-[84px] w-[84px] rounded-full bg-control" />
          <Skeleton className="h-7 w-2/3" />
          <Skeleton className="h-6 w-1/3" />
        </View>
      </SkeletonList>
    </View>
  );
}
