import type { ReactElement } from 'react';

import { playHaptic } from '@/lib/haptics';
import { useTranslation } from '@/lib/i18n';

import { ControlButton, openPanel, runRoomCommand, useIsHost, useSelfId } from '../presence';
import { useHandPosition, useHandsStore } from './hands-store';

function OwnHandButton(): ReactElement {
  const t = useTranslation();
  const isRaised = useHandPosition(useSelfId()) > 0;

  function toggleHand(): void {
    playHaptic();
    void runRoomCommand('hand', { isRaised: !isRaised });
  }

  return (
    <ControlButton
      icon="hand-right"
      label={t(isRaised ? 'people.lowerOwnHand' : 'people.raiseHand')}
      tone={isRaised ? 'warning' : 'default'}
      onPress={toggleHand}
      testID="hand-button"
    />
  );
}

function RaisedHandsButton(): ReactElement {
  const t = useTranslation();
  const handCount = useHandsStore(({ hands }) => hands.length);
  return (
    <ControlButton
      icon="hand-right"
      label={t('people.raisedHandCount', { number: handCount })}
      tone={handCount > 0 ? 'warning' : 'default'}
      badgeCount={handCount}
      onPress={() => openPanel('people')}
      testID="hand-button"
    />
  );
}

/** Raises the viewer's hand. For the host it counts the raised hands and opens their list. */
export function HandButton(): ReactElement {
  return useIsHost() ? <RaisedHandsButton /> : <OwnHandButton />;
}
