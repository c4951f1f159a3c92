import { type ReactElement, useState } from 'react';

import { Button } from '@/components/button';
import { confirmAction } from '@/components/confirm-dialog';
import { IconButton } from '@/components/icon-button';
import { ListRow, RowGroup } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { showSnackbar } from '@/components/snackbar';
import { useTranslation } from '@/lib/i18n';

import { type Participant, runRoomCommand, useIsHost, useRoomKind } from '../presence';

interface ParticipantActionsProps {
  participant: Participant;
}

function ActionsMenu({ participant }: ParticipantActionsProps): ReactElement {
  const t = useTranslation();
  const { id: participantId, displayName: name } = participant;
  const isLesson = useRoomKind() === 'lesson';
  const [isOpen, setIsOpen] = useState(false);

  async function muteParticipant(): Promise<void> {
    setIsOpen(false);
    if (await runRoomCommand('moderation:mute', { participantId })) {
      showSnackbar(t('moderation.muted', { name }));
    }
  }

  async function removeParticipant(): Promise<void> {
    setIsOpen(false);
    const isConfirmed = await confirmAction({
      title: t('moderation.removeTitle'),
      message: t('moderation.removeMessage', { name }),
      confirmLabel: t('moderation.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await runRoomCommand('moderation:remove', { participantId });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        color="secondary"
        accessibilityLabel={t('moderation.actionsFor', { name })}
        onPress={() => setIsOpen(true)}
        className="-mr-2"
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={name}>
        <RowGroup>
          <ListRow icon="mic-off-outline" label={t('moderation.mute')} onPress={muteParticipant} />
          {isLesson && (
            <ListRow
              icon="person-remove-outline"
              label={t('moderation.remove')}
              isDestructive
              onPress={removeParticipant}
            />
          )}
        </RowGroup>
      </Sheet>
    </>
  );
}

/** The host's controls in a participant's row: a menu, or readmission after a removal. */
export function ParticipantActions({ participant }: ParticipantActionsProps): ReactElement | null {
  const t = useTranslation();
  if (!useIsHost() || participant.role === 'host') return null;
  if (participant.presence !== 'removed') return <ActionsMenu participant={participant} />;

  return (
    <Button
      label={t('moderation.readmit')}
      accessibilityLabel={t('moderation.readmitPerson', { name: participant.displayName })}
      variant="secondary"
      size="small"
      onPress={() => runRoomCommand('moderation:readmit', { participantId: participant.id })}
    />
  );
}
