import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { OfflineBanner } from '@/components/offline-banner';
import { Screen } from '@/components/screen';
import { Skeleton } from '@/components/skeleton';
import { Spinner } from '@/components/spinner';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';

/** The shape of the room, until its first snapshot arrives. */
export function JoiningScreen({ onCancel }: { onCancel: () => void }): ReactElement {
  const t = useTranslation();
  return (
    <Screen variant="flat">
      <View testID="room-joining" className="flex-1 gap-2 p-3">
        <View className="h-11 justify-center gap-2 pl-1">
          <Skeleton className="h-4 w-44 rounded-chip" />
          <Skeleton className="h-3 w-16 rounded-chip" />
        </View>
        <OfflineBanner />
        <View className="flex-[3] items-center justify-center gap-3 rounded-card bg-sheet">
          <Spinner size="large" />
          <Text variant="heading">{t('roomExit.joining')}</Text>
        </View>
        {[0, 1].map((rowIndex) => (
          <View key={rowIndex} className="flex-[2] flex-row gap-2">
            <View className="flex-1 rounded-card bg-card" />
            <View className="flex-1 rounded-card bg-card" />
          </View>
        ))}
        <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
      </View>
    </Screen>
  );
}
