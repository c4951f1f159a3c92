import { getStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FormScrollView } from '@/components/form-scroll-view';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { useTranslation } from '@/lib/i18n';

import { extractInvitationToken } from './invitation-link';

/** For a guest who installed the app after opening the link, which the store does not pass on. */
export function PasteLinkScreen(): ReactNode {
  const t = useTranslation();
  const [link, setLink] = useState('');
  const [isMalformed, setIsMalformed] = useState(false);

  function openLink(text: string): void {
    const token = extractInvitationToken(text);
    setLink(text);
    setIsMalformed(!token);
    if (token) router.replace(`/invitation/${token}`);
  }

  return (
    <Screen>
      <ScreenHeader title={t('consultation.link.title')} />
      <FormScrollView>
        <Text color="secondary">{t('consultation.link.message')}</Text>
        <Card className="gap-4 p-4">
          <TextField
            label={t('consultation.link.label')}
            icon="link-outline"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="go"
            value={link}
            onChangeText={(text) => {
              setLink(text);
              setIsMalformed(false);
            }}
            onSubmitEditing={() => openLink(link)}
            error={isMalformed ? t('consultation.link.malformed') : undefined}
            right={
              <IconButton
                icon="clipboard-outline"
                color="accent"
                accessibilityLabel={t('consultation.link.paste')}
                onPress={() => getStringAsync().then(openLink, () => openLink(link))}
                className="mr-1"
              />
            }
          />
          <Button
            label={t('common.continue')}
            trailingIcon="arrow-forward"
            onPress={() => openLink(link)}
          />
        </Card>
      </FormScrollView>
    </Screen>
  );
}
