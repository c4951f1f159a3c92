import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { FormScrollView } from '@/components/form-scroll-view';
import { LanguagePicker } from '@/components/language-picker';
import { Logo } from '@/components/logo';
import { OfflineBanner } from '@/components/offline-banner';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { translateError, useTranslation } from '@/lib/i18n';
import { useSession } from '@/lib/session';

import { SignInForm } from './sign-in-form';

export function SignInScreen(): ReactNode {
  const t = useTranslation();
  const hasExpired = useSession((state) => state.hasExpired);
  return (
    <Screen>
      <FormScrollView>
        <View className="max-h-8 grow" />
        <Logo size={56} />
        <View className="gap-1.5">
          <Text variant="display" role="heading">
            {t('signIn.title')}
          </Text>
          <Text color="secondary">{t('signIn.subtitle')}</Text>
        </View>
        <OfflineBanner message={t('signIn.offline')} />
        {hasExpired && (
          <Banner icon="time-outline" tone="accent" message={translateError('session_expired')} />
        )}
        <SignInForm />
        <View className="grow justify-end gap-2">
          <Button
            label={t('signIn.invitation')}
            icon="link-outline"
            variant="text"
            size="small"
            onPress={() => router.push('/invitation')}
          />
          <LanguagePicker />
        </View>
      </FormScrollView>
    </Screen>
  );
}
