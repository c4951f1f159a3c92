import { type ReactElement, useEffect, useState } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { useMediaState } from '@/lib/media';

import { getFirstName, useParticipant, useSelfId } from '../presence';
import { findPageIndex, type TilePage } from './page-layout';

interface SpeakerChipProps {
  pages: TilePage[];
  pageIndex: number;
  onSelectPage: (pageIndex: number) => void;
}

/** The chip outlasts a pause between words, so that it does not flicker and can be pressed. */
const SPEAKER_HOLD_MS = 2000;

/** Names the loudest speaker whose tile is on another page. A press shows that page. */
export function SpeakerChip({
  pages,
  pageIndex,
  onSelectPage,
}: SpeakerChipProps): ReactElement | null {
  const t = useTranslation();
  const selfId = useSelfId();
  const isOffPage = (id: string): boolean => ![-1, pageIndex].includes(findPageIndex(pages, id));
  const activeId = useMediaState(({ speakerIds }) =>
    speakerIds.find((id) => id !== selfId && isOffPage(id)),
  );
  const [heldId, setHeldId] = useState(activeId);
  if (activeId && activeId !== heldId) setHeldId(activeId);
  const speaker = useParticipant(heldId ?? '');

  useEffect(() => {
    if (activeId) return;
    const timer = setTimeout(() => setHeldId(undefined), SPEAKER_HOLD_MS);
    return () => clearTimeout(timer);
  }, [activeId]);

  if (!speaker || !isOffPage(speaker.id)) return null;
  return (
    <Pressable
      role="button"
      hitSlop={8}
      onPress={() => onSelectPage(findPageIndex(pages, speaker.id))}
      className="absolute top-2 max-w-[64%] flex-row items-center gap-1.5 self-center rounded-full border border-success bg-background/90 px-3 py-1.5 active:opacity-70"
    >
      <Icon name="volume-high" size={15} color="success" />
      <Text variant="chip" numberOfLines={1} className="shrink">
        {t('room.speaking', { name: getFirstName(speaker.displayName) })}
      </Text>
    </Pressable>
  );
}
