import type { ReactElement } from 'react';

import { showSnackbar } from '@/components/snackbar';
import { playHaptic } from '@/lib/haptics';
import { translate, useTranslation } from '@/lib/i18n';
import { useMediaSession, useMediaState } from '@/lib/media';

import { ControlButton, ToolButton, usePresenceStore, useRestrictions } from '../presence';

function explainRestriction(): void {
  const { isHostAbsent } = usePresenceStore.getState().moderation;
  showSnackbar(translate(isHostAbsent ? 'room.hostAbsent' : 'moderation.microphoneLocked'));
}

export function MicrophoneButton(): ReactElement {
  const t = useTranslation();
  const media = useMediaSession();
  const isOn = useMediaState((state) => state.isMicOn);
  const isLocked = useRestrictions().microphone;

  function toggleMicrophone(): void {
    playHaptic();
    void media.setMic(!isOn);
  }

  const action = t(isOn ? 'room.mute' : 'room.unmute');
  return (
    <ControlButton
      icon={isOn ? 'mic' : 'mic-off'}
      label={isLocked ? t('room.microphoneLocked') : action}
      tone={isOn ? 'default' : 'off'}
      isLocked={isLocked}
      onPress={isLocked ? explainRestriction : toggleMicrophone}
      testID="microphone-button"
    />
  );
}

export function CameraButton(): ReactElement {
  const t = useTranslation();
  const media = useMediaSession();
  const isOn = useMediaState((state) => state.isCameraOn);
  const isLocked = useRestrictions().camera;

  const action = t(isOn ? 'room.cameraOff' : 'room.cameraOn');
  return (
    <ControlButton
      icon={isOn ? 'videocam' : 'videocam-off'}
      label={isLocked ? t('room.cameraLocked') : action}
      tone={isOn ? 'default' : 'off'}
      isLocked={isLocked}
      onPress={isLocked ? explainRestriction : () => media.setCamera(!isOn)}
      testID="camera-button"
    />
  );
}

export function FlipCameraTool(): ReactElement {
  const t = useTranslation();
  const media = useMediaSession();
  const isCameraOn = useMediaState((state) => state.isCameraOn);
  return (
    <ToolButton
      icon="camera-reverse"
      label={t('media.flipCamera')}
      isDisabled={!isCameraOn}
      onPress={() => media.flipCamera()}
    />
  );
}
