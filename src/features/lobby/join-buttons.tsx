import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { useMediaState } from '@/lib/media';
import { useIsOnline } from '@/lib/network';

import type { CallDetails } from './call-details';

interface JoinButtonsProps {
  details: CallDetails;
  isOpening: boolean;
  onJoin: (admission: { isListener: boolean }) => void;
}

/** The ways to enter that the permissions allow. Before a call is live, only its host sees them. */
export function JoinButtons({ details, isOpening, onJoin }: JoinButtonsProps): ReactNode {
  const t = useTranslation();
  const { kind, status, waitingCount } = details;
  const disabled = !useIsOnline();
  const isCameraDenied = useMediaState((state) => state.permissions.camera === 'denied');
  const isMicDenied = useMediaState((state) => state.permissions.microphone === 'denied');
  const canSendNothing = isCameraDenied && isMicDenied;
  const joinProps = { disabled, onPress: () => onJoin({ isListener: false }) };

  if (status === 'scheduled') {
    return (
      <>
        <View aria-live="polite" className="flex-row items-center justify-center gap-1.5">
          <Icon name="people" size={16} color={waitingCount > 0 ? 'success' : 'secondary'} />
          <Text variant="secondary" color={waitingCount > 0 ? 'white' : 'secondary'}>
            {waitingCount > 0
              ? t(`lobby.${kind}.waitingCount`, { count: waitingCount })
              : t('lobby.nobodyWaiting')}
          </Text>
        </View>
        <Button
          {...joinProps}
          testID="lobby-join"
          label={t(`lobby.${kind}.open`)}
          isLoading={isOpening}
        />
      </>
    );
  }

  return (
    <>
      {!canSendNothing && (
        <Button
          {...joinProps}
          testID="lobby-join"
          icon={isCameraDenied ? 'mic' : undefined}
          label={isCameraDenied ? t('lobby.joinAudioOnly') : t(`lobby.${kind}.join`)}
        />
      )}
      {(isCameraDenied || isMicDenied) && (
        <Button
          variant={canSendNothing ? 'primary' : 'secondary'}
          testID={canSendNothing ? 'lobby-join' : undefined}
          icon="headset-outline"
          label={t('lobby.joinAsListener')}
          disabled={disabled}
          onPress={() => onJoin({ isListener: true })}
        />
      )}
    </>
  );
}
