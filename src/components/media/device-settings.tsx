import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/list-row';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { AUDIO_ROUTES, useMediaSession, useMediaState } from '@/lib/media';

import { BackgroundPicker } from './background-picker';
import { MicrophoneSettings } from './microphone-settings';

/** The body of the "Camera and sound" sheet, in the Lobby and in the room. */
export function DeviceSettings(): ReactNode {
  const t = useTranslation();
  const session = useMediaSession();
  const { facing, audioRoute } = useMediaState((state) => state.settings);
  const hasCamera = useMediaState((state) => state.permissions.camera !== 'denied');

  return (
    <View className="gap-3">
      {hasCamera && <BackgroundPicker />}
      <MicrophoneSettings>
        {hasCamera && (
          <ListRow
            icon="camera-reverse-outline"
            label={t('media.flipCamera')}
            value={t(`media.facing.${facing}`)}
            onPress={() => void session.flipCamera()}
          />
        )}
      </MicrophoneSettings>
      <View className="gap-2">
        <Text variant="secondary" weight="medium">
          {t('media.audioRoute')}
        </Text>
        <SegmentedControl
          accessibilityLabel={t('media.audioRoute')}
          options={AUDIO_ROUTES.map((value) => ({ value, label: t(`media.audioRoutes.${value}`) }))}
          value={audioRoute}
          onChange={(route) => void session.setAudioRoute(route)}
        />
        <Text variant="secondary">{t(`media.audioRouteHints.${audioRoute}`)}</Text>
      </View>
    </View>
  );
}
