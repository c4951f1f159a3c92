import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';

import { useHandPosition } from './hands-store';

/** The position of a participant's hand in the raise order; nothing if it is not raised. */
export function HandBadge({ participantId }: { participantId: string }): ReactElement | null {
  const t = useTranslation();
  const position = useHandPosition(participantId);
  if (position === 0) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={t('people.handPosition', { number: position })}
      testID="hand-badge"
      className="flex-row items-center gap-1 rounded-full bg-warning px-2 py-1"
    >
      <Icon name="hand-right" size={13} color="background" />
      <Text variant="chip" weight="bold" color="background">
        {position}
      </Text>
    </View>
  );
}
