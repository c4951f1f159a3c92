import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import type { Schema } from '@/lib/api';
import { playHaptic } from '@/lib/haptics';
import { useTranslation } from '@/lib/i18n';

import { closePanel, ControlButton, openPanel, runRoomCommand, useIsPanelOpen } from '../presence';
import { Emoji } from './emoji';

const EMOJI_OPTIONS = [
  { emoji: '👍', name: 'thumbsUp' },
  { emoji: '❤️', name: 'heart' },
  { emoji: '😂', name: 'laugh' },
  { emoji: '👏', name: 'clap' },
  { emoji: '😮', name: 'surprise' },
] as const;

function sendReaction(emoji: Schema<'Emoji'>): void {
  playHaptic();
  closePanel('reactions');
  void runRoomCommand('reaction', { emoji });
}

export function ReactionButton(): ReactElement {
  const t = useTranslation();
  const isOpen = useIsPanelOpen('reactions');
  return (
    <ControlButton
      icon="happy"
      label={t('room.reactions.title')}
      tone={isOpen ? 'selected' : 'default'}
      onPress={() => (isOpen ? closePanel('reactions') : openPanel('reactions'))}
    />
  );
}

/** The emoji row, at the bottom of the parent view. A press outside it closes it. */
export function ReactionPicker(): ReactElement | null {
  const t = useTranslation();
  if (!useIsPanelOpen('reactions')) return null;

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        className="absolute inset-0"
        onPress={() => closePanel('reactions')}
      />
      <Animated.View entering={FadeInDown.duration(140)} style={styles.popover}>
        <View className="flex-row rounded-full border border-control bg-popover px-2 py-1">
          {EMOJI_OPTIONS.map(({ emoji, name }) => (
            <Pressable
              key={name}
              role="button"
              aria-label={t(`room.reactions.${name}`)}
              className="h-12 w-14 items-center justify-center rounded-full active:bg-control"
              onPress={() => sendReaction(emoji)}
            >
              <Emoji emoji={emoji} size={28} />
            </Pressable>
          ))}
        </View>
      </Animated.View>
    </>
  );
}

/** Clears the grid's page indicator. */
const BOTTOM_OFFSET = 32;

const styles = StyleSheet.create({
  popover: { position: 'absolute', bottom: BOTTOM_OFFSET, alignSelf: 'center' },
});
