import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { BackgroundPicker } from '@/components/media/background-picker';
import { MicrophoneSettings } from '@/components/media/microphone-settings';
import { SelfView } from '@/components/media/self-view';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { useMediaSession, useMediaState } from '@/lib/media';

import { DeviceSwitch } from './device-switch';
import { IssueBanner } from './issue-banner';
import { OwnAvatar } from './own-avatar';
import { PermissionNotice } from './permission-notice';

const CONTROL_SIZE = 48;

interface DeviceCheckProps {
  onOpenSettings: () => void;
  /** The buttons, which stay below the scrolling content. */
  children: ReactNode;
}

export function DeviceCheck({ onOpenSettings, children }: DeviceCheckProps): ReactNode {
  const isCameraDenied = useMediaState((state) => state.permissions.camera === 'denied');
  const isMicDenied = useMediaState((state) => state.permissions.microphone === 'denied');

  return (
    <View testID="lobby-device-check" className="flex-1">
      <ScrollView className="flex-1" contentContainerClassName="grow gap-3 px-4">
        <IssueBanner />
        {isCameraDenied ? (
          <Card className="grow items-center justify-center p-4">
            <PermissionNotice variant="panel" />
          </Card>
        ) : (
          <CameraPreview onOpenSettings={onOpenSettings} />
        )}
        {!isMicDenied && <MicrophoneSettings />}
        {isMicDenied && !isCameraDenied && <PermissionNotice variant="card" />}
        {!isCameraDenied && <BackgroundPicker />}
      </ScrollView>
      <View className="gap-2.5 px-4 pb-4 pt-3">{children}</View>
    </View>
  );
}

function CameraPreview({ onOpenSettings }: { onOpenSettings: () => void }): ReactNode {
  const t = useTranslation();
  const session = useMediaSession();
  const isCameraOn = useMediaState((state) => state.isCameraOn);
  const buttonProps = { variant: isCameraOn ? 'overlay' : 'filled', size: CONTROL_SIZE } as const;

  return (
    <View className="min-h-44 grow overflow-hidden rounded-card bg-card">
      <View className="grow items-center justify-center gap-2 pt-4">
        <OwnAvatar size={72} />
        {!isCameraOn && <Text variant="secondary">{t('lobby.cameraOff')}</Text>}
      </View>
      <SelfView />
      <View className="flex-row justify-center gap-3 p-3">
        <DeviceSwitch device="microphone" size={CONTROL_SIZE} isOverVideo={isCameraOn} />
        <DeviceSwitch device="camera" size={CONTROL_SIZE} isOverVideo />
        <IconButton
          {...buttonProps}
          icon="camera-reverse"
          accessibilityLabel={t('media.flipCamera')}
          disabled={!isCameraOn}
          onPress={() => void session.flipCamera()}
        />
        <IconButton
          {...buttonProps}
          icon="options-outline"
          accessibilityLabel={t('lobby.settings')}
          onPress={onOpenSettings}
        />
      </View>
    </View>
  );
}
