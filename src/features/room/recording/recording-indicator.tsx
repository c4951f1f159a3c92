import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';

import { useRecordingStore } from './recording-store';

export function RecordingIndicator({ className = '' }: { className?: string }): ReactNode {
  const t = useTranslation();
  const isRecording = useRecordingStore((state) => state.isRecording);
  if (!isRecording) return null;
  return (
    <View
      accessible
      role="status"
      aria-label={t('recordings.room.indicator')}
      className={`flex-row items-center gap-1 rounded-full bg-live px-2 py-px ${className}`}
    >
      <View className="h-1.5 w-1.5 rounded-full bg-white" />
      <Text variant="chip" weight="bold">
        {t('recordings.room.badge')}
      </Text>
    </View>
  );
}
