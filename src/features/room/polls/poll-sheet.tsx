import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';

import {
  closePanel,
  isPresent,
  runRoomCommand,
  useIsHost,
  useIsPanelOpen,
  usePresenceStore,
} from '../presence';
import { PollBallot } from './poll-ballot';
import { PollForm } from './poll-form';
import { countVotes, PollResults } from './poll-results';
import { EMPTY_POLL_FORM, pollSchema } from './poll-schema';
import { usePollStore, type Poll } from './poll-store';

/** A longer question in the title size would push the options off a small screen. */
const MAX_TITLE_LENGTH = 80;

export function PollSheet(): ReactElement {
  const t = useTranslation();
  const isOpen = useIsPanelOpen('poll');
  const isHost = useIsHost();
  const poll = usePollStore((state) => (state.isComposing ? undefined : state.poll));
  const form = useForm({ resolver: yupResolver(pollSchema), defaultValues: EMPTY_POLL_FORM });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => closePanel('poll')}
      title={poll ? t('polls.title') : t('polls.newPoll')}
      isBackdropTransparent
      headerLeft={poll && <PollStatus poll={poll} />}
    >
      {poll && <PollDetails key={poll.id} poll={poll} />}
      {!poll && isHost && <PollForm form={form} />}
    </Sheet>
  );
}

function PollDetails({ poll }: { poll: Poll }): ReactElement {
  const t = useTranslation();
  const isHost = useIsHost();
  const isOpen = poll.status === 'open';
  // The server sends counts only after a vote, so they confirm one whose acknowledgement was lost.
  const canVote = isOpen && !isHost && !poll.voteCounts;

  return (
    <>
      <Text
        variant={poll.question.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
        role="heading"
        className="-mt-2 mb-1"
      >
        {poll.question}
      </Text>
      {canVote ? <PollBallot poll={poll} /> : <PollResults poll={poll} />}
      {isHost && <HostAction poll={poll} />}
      {!isHost && !canVote && (
        <Text variant="secondary" className="py-1 text-center">
          {t(isOpen ? 'polls.votedHint' : 'polls.closedHint')}
        </Text>
      )}
    </>
  );
}

function PollStatus({ poll }: { poll: Poll }): ReactElement {
  const t = useTranslation();
  const tone = poll.status === 'open' ? 'success' : 'neutral';
  return (
    <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
      <Chip label={t(`polls.status.${poll.status}`)} tone={tone} />
      {poll.voteCounts && <Turnout poll={poll} />}
    </View>
  );
}

function Turnout({ poll }: { poll: Poll }): ReactElement {
  const t = useTranslation();
  const presentCount = usePresenceStore(
    ({ participants }) =>
      participants.filter((participant) => participant.role !== 'host' && isPresent(participant))
        .length,
  );
  const count = countVotes(poll);
  return (
    <Text variant="secondary">
      {poll.status === 'open'
        ? t('polls.turnout', { voted: count, total: Math.max(count, presentCount) })
        : t('polls.voteCount', { count })}
    </Text>
  );
}

function HostAction({ poll }: { poll: Poll }): ReactElement {
  const t = useTranslation();
  const [isClosing, setIsClosing] = useState(false);

  async function closePoll(): Promise<void> {
    setIsClosing(true);
    await runRoomCommand('poll:close', { pollId: poll.id });
    setIsClosing(false);
  }

  return poll.status === 'open' ? (
    <Button label={t('polls.close')} isLoading={isClosing} onPress={() => void closePoll()} />
  ) : (
    <Button
      label={t('polls.newPoll')}
      icon="add"
      variant="secondary"
      onPress={() => usePollStore.setState({ isComposing: true })}
    />
  );
}
