import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/button';
import { FieldError } from '@/components/field';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { playHaptic } from '@/lib/haptics';
import { translateError, useTranslation } from '@/lib/i18n';

import { sendRoomCommand } from '../presence';
import { updatePoll, usePollStore, type Poll } from './poll-store';

/** A vote is final, so choosing and voting are separate taps. */
export function PollBallot({ poll }: { poll: Poll }): ReactElement {
  const t = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const [isSending, setIsSending] = useState(false);
  const [failure, setFailure] = useState<unknown>();

  async function castVote(): Promise<void> {
    if (selectedIndex === undefined) return;
    setIsSending(true);
    setFailure(undefined);
    try {
      const reply = await sendRoomCommand('poll:vote', {
        pollId: poll.id,
        optionIndex: selectedIndex,
      });
      // Counts from a poll:vote event can be newer than the reply's.
      const voteCounts = usePollStore.getState().poll?.voteCounts ?? reply.voteCounts;
      updatePoll(poll.id, { ownOptionIndex: reply.ownOptionIndex, voteCounts });
      playHaptic();
    } catch (error) {
      setFailure(error);
    }
    setIsSending(false);
  }

  return (
    <>
      <View role="radiogroup" aria-label={poll.question} className="gap-2">
        {poll.options.map((option, index) => {
          const isSelected = index === selectedIndex;
          return (
            <Pressable
              key={option}
              role="radio"
              aria-label={option}
              aria-checked={isSelected}
              disabled={isSending}
              onPress={() => setSelectedIndex(index)}
              className={`min-h-control flex-row items-center gap-3 rounded-control border px-3.5 py-2 active:opacity-70 ${
                isSelected ? 'border-accent bg-primary/30' : 'border-line bg-card'
              }`}
            >
              <Icon
                name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                size={22}
                color={isSelected ? 'accent' : 'secondary'}
              />
              <Text weight="semibold" className="flex-1">
                {option}
              </Text>
            </Pressable>
          );
        })}
      </View>
      {failure !== undefined && <FieldError message={translateError(failure)} />}
      <Button
        label={t('polls.vote')}
        disabled={selectedIndex === undefined}
        isLoading={isSending}
        onPress={() => void castVote()}
      />
      <Text variant="secondary" className="text-center">
        {t('polls.voteHint')}
      </Text>
    </>
  );
}
