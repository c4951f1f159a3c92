import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FormTextField } from '@/components/form-text-field';
import { api, getErrorCode } from '@/lib/api';
import { translateError, useTranslation } from '@/lib/i18n';
import { useIsOnline } from '@/lib/network';
import {
  findSavedGuestSession,
  type GuestSession,
  saveInvitation,
  startGuestSession,
  useSession,
} from '@/lib/session';
import { createTextSchema } from '@/lib/validation';

const nameSchema = object({
  name: createTextSchema({ min: 2, max: 60 }, 'consultation.errors.invalid_guest_name'),
});

interface GuestNameFormProps {
  token: string;
  expiresAt: string;
  onLinkInvalid: () => void;
}

/** Redeems the link, unless this device has saved a session for it under the same name. */
async function requestGuestSession(token: string, name: string): Promise<GuestSession> {
  const savedSession = findSavedGuestSession(token);
  if (savedSession?.displayName === name) return savedSession;
  return api.post('/consultations/redeem', { body: { token, name } });
}

/** A saved session also waits for Continue, because another person may have opened the app. */
export function GuestNameForm({ token, expiresAt, onLinkInvalid }: GuestNameFormProps): ReactNode {
  const t = useTranslation();
  const isOnline = useIsOnline();
  const guest = useSession((state) => state.guest);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(nameSchema),
    defaultValues: { name: findSavedGuestSession(token)?.displayName ?? '' },
  });
  const { mutate, data, error, isPending } = useMutation({
    mutationFn: (name: string) => requestGuestSession(token, name),
    onError: (failure) => getErrorCode(failure) === 'link_invalid' && onLinkInvalid(),
  });

  function enterConsultation(session: GuestSession): void {
    void saveInvitation({ token, expiresAt, guest: session });
    startGuestSession(session);
  }

  // Unlike the hook's onSuccess, this one is not called after the screen has closed.
  const submitName = handleSubmit(({ name }) => mutate(name, { onSuccess: enterConsultation }));

  // The call route exists only with a session, so navigation waits for the render that has one.
  useEffect(() => {
    if (guest && guest === data) router.push(`/call/${guest.consultationId}?kind=consultation`);
  }, [guest, data]);

  return (
    <Card className="gap-4 p-4">
      <FormTextField
        control={control}
        name="name"
        label={t('consultation.entry.name')}
        hint={t('consultation.entry.nameHint')}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="go"
        onSubmitEditing={() => submitName()}
        error={error ? translateError(error) : undefined}
      />
      <Button
        label={t('common.continue')}
        trailingIcon="arrow-forward"
        disabled={!isOnline}
        isLoading={isPending}
        onPress={submitName}
      />
    </Card>
  );
}
