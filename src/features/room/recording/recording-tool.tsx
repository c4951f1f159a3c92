import type { ReactNode } from 'react';

import { confirmAction } from '@/components/confirm-dialog';
import { translate, useTranslation } from '@/lib/i18n';

import { runRoomCommand, ToolButton, useIsHost, usePresenceStore } from '../presence';
import { useRecordingStore } from './recording-store';

async function startRecording(): Promise<void> {
  await runRoomCommand('recording:state', { isRecording: true });
}

async function stopRecording(): Promise<void> {
  const isConfirmed = await confirmAction({
    title: translate('recordings.room.stopTitle'),
    message: translate('recordings.room.stopMessage'),
    confirmLabel: translate('recordings.room.stop'),
  });
  if (isConfirmed) await runRoomCommand('recording:state', { isRecording: false });
}

export function RecordingTool(): ReactNode {
  const t = useTranslation();
  const isHost = useIsHost();
  const isEnabled = usePresenceStore((state) => state.recordingEnabled);
  const isRecording = useRecordingStore((state) => state.isRecording);
  if (!isHost || !(isEnabled || isRecording)) return null;
  return isRecording ? (
    <ToolButton
      icon="stop-circle"
      tone="danger"
      label={t('recordings.room.stop')}
      onPress={() => void stopRecording()}
    />
  ) : (
    <ToolButton
      icon="radio-button-on"
      label={t('recordings.room.start')}
      onPress={() => void startRecording()}
    />
  );
}
