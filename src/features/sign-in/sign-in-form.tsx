import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { EMAIL_INPUT_PROPS } from '@/components/email-input-props';
import { FieldError } from '@/components/field';
import { FormTextField } from '@/components/form-text-field';
import { IconButton } from '@/components/icon-button';
import { getErrorCode } from '@/lib/api';
import { translateError, useTranslation } from '@/lib/i18n';
import { useIsOnline } from '@/lib/network';
import { signIn } from '@/lib/session';
import { emailSchema, toMessage } from '@/lib/validation';

const credentialsSchema = object({
  email: emailSchema,
  password: string().required(toMessage('common.required')),
});

export function SignInForm(): ReactNode {
  const t = useTranslation();
  const isOnline = useIsOnline();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { control, handleSubmit, setFocus, getValues } = useForm({
    resolver: yupResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });
  const { mutate, error, isPending, reset } = useMutation({ mutationFn: signIn, gcTime: 0 });
  const submitCredentials = handleSubmit((credentials) => mutate(credentials));
  const isRejected = error !== null && getErrorCode(error) === 'invalid_credentials';

  return (
    <Card className="gap-4 p-4 pb-2">
      <FormTextField
        control={control}
        name="email"
        label={t('signIn.email')}
        {...EMAIL_INPUT_PROPS}
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
        onChangeText={reset}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('signIn.password')}
        icon="lock-closed-outline"
        secureTextEntry={!isPasswordVisible}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submitCredentials()}
        onChangeText={reset}
        error={isRejected ? translateError(error) : undefined}
        right={
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            color="secondary"
            accessibilityLabel={t(
              isPasswordVisible ? 'signIn.hidePassword' : 'signIn.showPassword',
            )}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            className="mr-1"
          />
        }
      />
      {error && !isRejected && <FieldError message={translateError(error)} />}
      <Button
        label={t('signIn.submit')}
        trailingIcon="arrow-forward"
        disabled={!isOnline}
        isLoading={isPending}
        onPress={submitCredentials}
      />
      <Button
        label={t('signIn.forgotPassword')}
        variant="text"
        size="small"
        className="-mt-2"
        onPress={() =>
          router.push({ pathname: '/forgot-password', params: { email: getValues('email') } })
        }
      />
    </Card>
  );
}
