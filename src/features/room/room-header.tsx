import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/chip';
import { setSnackbarOffset } from '@/components/snackbar';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { formatDuration, useServerNowMs } from '@/lib/time';

import { LeaveButton } from './connection';
import { PeopleButton } from './people-sheet';
import { useGroupNumber, usePresenceStore, useSpaceId } from './presence';
import { RecordingIndicator } from './recording';

function ElapsedTime(): ReactElement {
  const openedAt = usePresenceStore((state) => state.openedAt);
  const nowMs = useServerNowMs();
  return (
    <Text variant="secondary" style={{ fontVariant: ['tabular-nums'] }}>
      {formatDuration((nowMs - Date.parse(openedAt)) / 1000)}
    </Text>
  );
}

export function RoomHeader({ onExit }: { onExit: () => void }): ReactElement {
  const t = useTranslation();
  const title = usePresenceStore((state) => state.title);
  const groupNumber = useGroupNumber(useSpaceId());
  useEffect(() => () => setSnackbarOffset(0), []);

  return (
    <View
      className="flex-row items-center gap-2 py-2 pl-4 pr-3"
      onLayout={({ nativeEvent }) => setSnackbarOffset(nativeEvent.layout.height)}
    >
      <View className="flex-1">
        <Text variant="heading" role="heading" numberOfLines={1}>
          {title || t('room.consultation')}
        </Text>
        <View className="min-h-6 flex-row flex-wrap items-center gap-x-2" testID="room-status">
          <RecordingIndicator />
          {groupNumber !== undefined && (
            <Chip label={t('breakout.groupName', { number: groupNumber })} />
          )}
          <ElapsedTime />
        </View>
      </View>
      <PeopleButton />
      <LeaveButton onExit={onExit} />
    </View>
  );
}
