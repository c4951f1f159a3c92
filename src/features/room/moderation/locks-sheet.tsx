import type { ReactElement } from 'react';

import { ListRow, RowGroup } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { SwitchRow } from '@/components/switch-row';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';

import {
  closePanel,
  openPanel,
  runRoomCommand,
  ShortcutChip,
  useIsHost,
  useIsPanelOpen,
  usePresenceStore,
} from '../presence';

const LOCK_OPTIONS = [
  { target: 'microphone', icon: 'mic-off-outline' },
  { target: 'chat', icon: 'chatbubble-outline' },
  { target: 'board', icon: 'easel-outline' },
] as const;

export function LocksRow(): ReactElement {
  const t = useTranslation();
  return (
    <ListRow
      icon="lock-closed-outline"
      label={t('moderation.locksTitle')}
      hasChevron
      onPress={() => openPanel('locks')}
    />
  );
}

/** Reminds the host that a lock is on, so that it is not left on by accident. */
export function LocksShortcut(): ReactElement | null {
  const t = useTranslation();
  const locks = usePresenceStore((state) => state.moderation.locks);
  const lockedOptions = LOCK_OPTIONS.filter(({ target }) => locks[target]);
  if (!useIsHost() || lockedOptions.length === 0) return null;

  const names = lockedOptions.map(({ target }) => t(`moderation.lockName.${target}`)).join(', ');
  return (
    <ShortcutChip
      icon="lock-closed"
      label={t('moderation.locked', { names })}
      onPress={() => openPanel('locks')}
    />
  );
}

export function LocksSheet(): ReactElement {
  const t = useTranslation();
  const isOpen = useIsPanelOpen('locks');
  const locks = usePresenceStore((state) => state.moderation.locks);

  return (
    <Sheet isOpen={isOpen} onClose={() => closePanel('locks')} title={t('moderation.locksTitle')}>
      <RowGroup>
        {LOCK_OPTIONS.map(({ target, icon }) => (
          <SwitchRow
            key={target}
            icon={icon}
            label={t(`moderation.lock.${target}`)}
            description={t(`moderation.lockEffect.${target}`)}
            value={locks[target]}
            onValueChange={(isLocked) => runRoomCommand('moderation:lock', { target, isLocked })}
          />
        ))}
      </RowGroup>
      <Text variant="secondary" className="text-center">
        {t('moderation.locksScope')}
      </Text>
    </Sheet>
  );
}
