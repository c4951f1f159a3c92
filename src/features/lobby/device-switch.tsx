import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/icon';
import type { CaptureDevice } from '@/lib/adapters/media';
import { playHaptic } from '@/lib/haptics';
import { useTranslation } from '@/lib/i18n';
import { useMediaSession, useMediaState } from '@/lib/media';

const ICONS = {
  camera: { on: 'videocam', off: 'videocam-off' },
  microphone: { on: 'mic', off: 'mic-off' },
} as const;

interface DeviceSwitchProps {
  device: CaptureDevice;
  size: number;
  isOverVideo?: boolean;
}

/** A round on/off control, white while its device is off. */
export function DeviceSwitch({ device, size, isOverVideo = false }: DeviceSwitchProps): ReactNode {
  const t = useTranslation();
  const session = useMediaSession();
  const isOn = useMediaState((state) => (device === 'camera' ? state.isCameraOn : state.isMicOn));
  const onFillClass = isOverVideo ? 'bg-scrim' : 'bg-control';

  function handlePress(): void {
    playHaptic();
    void (device === 'camera' ? session.setCamera(!isOn) : session.setMic(!isOn));
  }

  return (
    <Pressable
      role="switch"
      aria-label={t(`lobby.devices.${device}`)}
      aria-checked={isOn}
      testID={`lobby-${device}`}
      onPress={handlePress}
      className={`items-center justify-center rounded-full active:opacity-60 ${isOn ? onFillClass : 'bg-white'}`}
      style={{ width: size, height: size }}
    >
      <Icon
        name={ICONS[device][isOn ? 'on' : 'off']}
        size={22}
        color={isOn ? 'white' : 'background'}
      />
    </Pressable>
  );
}
