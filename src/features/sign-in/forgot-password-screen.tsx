import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { EMAIL_INPUT_PROPS } from '@/components/email-input-props';
import { EmptyState } from '@/components/empty-state';
import { FormScrollView } from '@/components/form-scroll-view';
import { FormTextField } from '@/components/form-text-field';
import { OfflineBanner } from '@/components/offline-banner';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Text } from '@/components/text';
import { api } from '@/lib/api';
import { translateError, useTranslation } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';
import { useIsOnline } from '@/lib/network';
import { emailSchema } from '@/lib/validation';

const resetSchema = object({ email: emailSchema });

export function ForgotPasswordScreen(): ReactNode {
  const t = useTranslation();
  const isOnline = useIsOnline();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(resetSchema),
    defaultValues: { email },
  });
  const request = useMutation({
    mutationFn: (body: { email: string }) => api.post('/auth/password-reset', { body }),
  });
  const submitEmail = handleSubmit((values) => request.mutate(values));

  return (
    <Screen>
      <ScreenHeader title={t('signIn.reset.title')} />
      {request.isSuccess ? (
        <FormScrollView footer={<Button label={t('signIn.reset.backToSignIn')} onPress={goBack} />}>
          <EmptyState
            icon="mail-unread-outline"
            title={t('signIn.reset.sentTitle')}
            message={t('signIn.reset.sentMessage', request.variables)}
          />
        </FormScrollView>
      ) : (
        <FormScrollView>
          <Text color="secondary">{t('signIn.reset.message')}</Text>
          <OfflineBanner />
          <Card className="gap-4 p-4">
            <FormTextField
              control={control}
              name="email"
              label={t('signIn.email')}
              {...EMAIL_INPUT_PROPS}
              autoComplete="email"
              returnKeyType="send"
              onSubmitEditing={() => submitEmail()}
              error={request.error ? translateError(request.error) : undefined}
            />
            <Button
              label={t('signIn.reset.submit')}
              disabled={!isOnline}
              isLoading={request.isPending}
              onPress={submitEmail}
            />
          </Card>
        </FormScrollView>
      )}
    </Screen>
  );
}
