import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';

import { useHandPosition } from './hands-store';

interface HandBadgeProps {
  participantId: string;
  /** Fits beside the face on a small tile, at any font scale. */
  isCompact?: boolean;
}

/** The position of a participant's hand in the raise order; nothing if it is not raised. */
export function HandBadge({
  participantId,
  isCompact = false,
}: HandBadgeProps): ReactElement | null {
  const t = useTranslation();
  const position = useHandPosition(participantId);
  if (position === 0) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={t('people.handPosition', { number: position })}
      testID="hand-badge"
      className={`flex-row items-center rounded-full bg-warning ${isCompact ? 'gap-px px-1 py-px' : 'gap-1 px-2 py-1'}`}
    >
      <Icon name="hand-right" size={isCompact ? 11 : 13} color="background" />
      <Text variant="chip" weight="bold" color="background" allowFontScaling={!isCompact}>
        {position}
      </Text>
    </View>
  );
}
