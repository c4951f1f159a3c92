import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { useTranslation } from '@/lib/i18n';

import { runRoomCommand, useIsHost, usePresenceStore, useSpaceId } from '../presence';
import type { Group } from './group-card';

/** Moves the host to a group, or to the main room if `spaceId` is the room's ID. */
export function moveHost(spaceId: string): void {
  const participantId = usePresenceStore.getState().selfId;
  void runRoomCommand('groups:move', { participantId, spaceId });
}

/** Marks the viewer's own group, and lets the host visit any other running group. */
export function VisitButton({ group }: { group: Group }): ReactElement | null {
  const t = useTranslation();
  const { spaceId, number } = group;
  const isHost = useIsHost();
  if (useSpaceId() === spaceId) {
    return <Chip label={t('breakout.youAreHere')} tone="success" className="pr-3" />;
  }
  if (!spaceId || !isHost) return null;

  return (
    <Button
      label={t('breakout.visit')}
      accessibilityLabel={t('breakout.visitGroup', { number })}
      variant="text"
      size="small"
      onPress={() => moveHost(spaceId)}
    />
  );
}
