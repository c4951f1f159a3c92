import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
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

/** Redeems the link. A session saved before a restart is resumed instead, with the same identity. */
export function GuestNameForm({ token, expiresAt, onLinkInvalid }: GuestNameFormProps): ReactNode {
  const t = useTranslation();
  const isOnline = useIsOnline();
  const [guest, setGuest] = useState(() => findSavedGuestSession(token));
  const isGuestActive = useSession((state) => state.guest === guest);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(nameSchema),
    defaultValues: { name: guest?.displayName ?? '' },
  });
  const { mutate, error, isPending } = useMutation({
    mutationFn: (name: string) => api.post('/consultations/redeem', { body: { token, name } }),
    onSuccess: async (session) => {
      await saveInvitation({ token, expiresAt, guest: session });
      setGuest(session);
    },
    onError: (failure) => getErrorCode(failure) === 'link_invalid' && onLinkInvalid(),
  });
  const submitName = handleSubmit(({ name }) => mutate(name));

  useEffect(() => {
    if (guest) startGuestSession(guest);
  }, [guest]);

  // The call route exists only with a session, so navigation waits for the render that has one.
  useEffect(() => {
    if (guest && isGuestActive) router.push(`/call/${guest.consultationId}?kind=consultation`);
  }, [guest, isGuestActive]);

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
