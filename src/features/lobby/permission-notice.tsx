import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useAdapters } from '@/lib/adapters';
import { useTranslation } from '@/lib/i18n';
import { type MediaState, useMediaState } from '@/lib/media';

function selectDenial({ permissions }: MediaState): 'camera' | 'microphone' | 'both' | null {
  if (permissions.camera === 'denied') {
    return permissions.microphone === 'denied' ? 'both' : 'camera';
  }
  return permissions.microphone === 'denied' ? 'microphone' : null;
}

/** Explains the refused permissions and links to the system settings. */
export function PermissionNotice({ variant }: { variant: 'panel' | 'card' }): ReactNode {
  const t = useTranslation();
  const { openSystemSettings } = useAdapters().media;
  const denial = useMediaState(selectDenial);
  if (!denial) return null;

  const icon = denial === 'microphone' ? 'mic-off-outline' : 'videocam-off-outline';
  const title = t(`lobby.denied.${denial}.title`);
  const message = t(`lobby.denied.${denial}.message`);
  const settingsButton = (
    <Button
      variant="secondary"
      size="small"
      icon="settings-outline"
      label={t('lobby.openSystemSettings')}
      onPress={() => void openSystemSettings()}
      className="mt-2"
    />
  );

  if (variant === 'card') {
    return (
      <Card className="gap-1 p-3">
        <View className="flex-row items-center gap-2">
          <Icon name={icon} color="warning" />
          <Text weight="semibold" className="flex-1">
            {title}
          </Text>
        </View>
        <Text variant="secondary">{message}</Text>
        {settingsButton}
      </Card>
    );
  }
  return (
    <View className="items-center gap-1.5">
      <View className="mb-1 h-16 w-16 items-center justify-center rounded-full bg-warning/15">
        <Icon name={icon} size={32} color="warning" />
      </View>
      <Text variant="title" role="heading" className="text-center">
        {title}
      </Text>
      <Text color="secondary" className="text-center">
        {message}
      </Text>
      {settingsButton}
    </View>
  );
}
