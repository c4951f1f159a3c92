import { type ReactNode, useEffect } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { LevelMeter } from '@/components/media/level-meter';
import { SelfView } from '@/components/media/self-view';
import { Text } from '@/components/text';
import { type Translate, useTranslation } from '@/lib/i18n';
import { type MediaState, useMediaState } from '@/lib/media';
import { sizes } from '@/lib/theme';
import { formatDayTime } from '@/lib/time';

import type { CallDetails } from './call-details';
import { DeviceSwitch } from './device-switch';
import { IssueBanner } from './issue-banner';
import { OwnAvatar } from './own-avatar';
import { PermissionNotice } from './permission-notice';

const MAX_COUNTDOWN_MINUTES = 60;
const PULSE_DURATION_MS = 2400;
const MAX_PULSE_SIZE = 208;

interface WaitingScreenProps {
  details: CallDetails;
  nowMs: number;
  onOpenSettings: () => void;
}

function formatCountdown(t: Translate, startsAt: string, nowMs: number): string {
  const minuteCount = Math.ceil((Date.parse(startsAt) - nowMs) / 60_000);
  if (minuteCount > MAX_COUNTDOWN_MINUTES) return formatDayTime(startsAt);
  return minuteCount > 0 ? t('lobby.startsIn', { count: minuteCount }) : t('lobby.startingSoon');
}

export function WaitingScreen({ details, nowMs, onOpenSettings }: WaitingScreenProps): ReactNode {
  const t = useTranslation();
  const { height } = useWindowDimensions();
  const hasDenial = useMediaState((state) => Object.values(state.permissions).includes('denied'));
  const pulseSize = Math.min(MAX_PULSE_SIZE, height * (hasDenial ? 0.16 : 0.28));

  return (
    <ScrollView testID="lobby-waiting" contentContainerClassName="grow gap-3 px-4 pb-4">
      <View className="grow items-center justify-center gap-2 px-2">
        <HostPulse name={details.host.displayName} size={pulseSize} />
        <Text variant="title" role="heading" className="mt-2 text-center">
          {formatCountdown(t, details.startsAt, nowMs)}
        </Text>
        <Text color="secondary" className="max-w-xs text-center">
          {t(`lobby.${details.kind}.waiting`)}
        </Text>
      </View>
      <IssueBanner />
      <PermissionNotice variant="card" />
      <SelfCard onOpenSettings={onOpenSettings} />
    </ScrollView>
  );
}

function HostPulse({ name, size }: { name: string; size: number }): ReactNode {
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(
    () => scale.set(withRepeat(withTiming(0.9, { duration: PULSE_DURATION_MS }), -1, true)),
    [scale],
  );

  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Animated.View style={[StyleSheet.absoluteFill, pulseStyle]}>
        <View className="absolute inset-0 rounded-full bg-indicator/10" />
        <View className="absolute inset-[12%] rounded-full bg-indicator/10" />
        <View className="absolute inset-[23%] rounded-full bg-indicator/20" />
      </Animated.View>
      <Avatar name={name} size={Math.round(size * 0.38)} />
    </View>
  );
}

function selectEntryState({
  isCameraOn,
  isMicOn,
}: MediaState): 'both' | 'camera' | 'microphone' | 'none' {
  if (isCameraOn) return isMicOn ? 'both' : 'camera';
  return isMicOn ? 'microphone' : 'none';
}

function SelfCard({ onOpenSettings }: { onOpenSettings: () => void }): ReactNode {
  const t = useTranslation();
  const entryState = useMediaState(selectEntryState);
  const hasMicrophone = useMediaState((state) => state.permissions.microphone === 'granted');

  return (
    <Card className="flex-row gap-3 p-3">
      <View className="min-h-32 w-[100px] items-center justify-center overflow-hidden rounded-control bg-well">
        <OwnAvatar size={52} />
        <SelfView />
      </View>
      <View className="flex-1 justify-between gap-2.5">
        <View>
          <Text weight="semibold">{t('lobby.privatePreview')}</Text>
          <Text variant="secondary" aria-live="polite">
            {t(`lobby.entryState.${entryState}`)}
          </Text>
        </View>
        {hasMicrophone && <LevelMeter />}
        <View className="flex-row gap-2.5">
          <DeviceSwitch device="microphone" size={sizes.touch} />
          <DeviceSwitch device="camera" size={sizes.touch} />
          <IconButton
            variant="filled"
            icon="options-outline"
            accessibilityLabel={t('lobby.settings')}
            onPress={onOpenSettings}
          />
        </View>
      </View>
    </Card>
  );
}
