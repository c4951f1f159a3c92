import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import { SectionHeader } from '@/components/section-header';
import { useTranslation } from '@/lib/i18n';

import { useRecordingList } from '../queries';
import { RecordingCard } from '../recording-card';

/** Replaces the screen, so that two players never run at once. */
function switchToRecording(id: string): void {
  router.replace(`/recordings/${id}`);
}

export function MoreRecordings({ currentId }: { currentId: string }): ReactNode {
  const t = useTranslation();
  const recordings = useRecordingList().data?.filter(
    ({ id, status }) => id !== currentId && status === 'ready',
  );
  if (!recordings?.length) return null;
  return (
    <FlatList
      className="flex-1"
      data={recordings}
      keyExtractor={(recording) => recording.id}
      ListHeaderComponent={<SectionHeader title={t('recordings.more')} />}
      renderItem={({ item }) => <RecordingCard recording={item} onOpen={switchToRecording} />}
    />
  );
}
