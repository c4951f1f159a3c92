import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { colors, withOpacity } from '@/lib/theme';

import type { Poll } from './poll-store';

const HIGHLIGHT_COLOR = withOpacity(colors.primary, 0.6);
/** Beside a longer option, the count goes under the percentage to leave the text more width. */
const MAX_SHORT_OPTION_LENGTH = 40;

export function countVotes({ voteCounts = [] }: Poll): number {
  return voteCounts.reduce((total, count) => total + count, 0);
}

/** Highlights the viewer's vote or, for a viewer without one, the leading options. */
export function PollResults({ poll }: { poll: Poll }): ReactElement {
  const { options, ownOptionIndex, voteCounts = [] } = poll;
  const totalCount = countVotes(poll);
  const leadingCount = Math.max(1, ...voteCounts);
  return (
    <View className="gap-2">
      {options.map((option, index) => {
        const count = voteCounts[index] ?? 0;
        return (
          <ResultRow
            key={option}
            option={option}
            count={count}
            percent={Math.round((100 * count) / Math.max(1, totalCount))}
            isOwn={index === ownOptionIndex}
            isLeading={ownOptionIndex === undefined && count === leadingCount}
          />
        );
      })}
    </View>
  );
}

interface ResultRowProps {
  option: string;
  count: number;
  percent: number;
  isOwn: boolean;
  isLeading: boolean;
}

function ResultRow({ option, count, percent, isOwn, isLeading }: ResultRowProps): ReactElement {
  const t = useTranslation();
  const shownPercent = useSharedValue(0);
  useEffect(() => shownPercent.set(withTiming(percent)), [percent, shownPercent]);
  const barStyle = useAnimatedStyle(() => ({ width: `${shownPercent.value}%` }));
  const backgroundColor = isOwn || isLeading ? HIGHLIGHT_COLOR : colors.control;
  const votes = t('polls.voteCount', { count });

  return (
    <View
      accessible
      role="group"
      aria-label={t(isOwn ? 'polls.ownResult' : 'polls.result', { option, votes, percent })}
      className={`overflow-hidden rounded-control border bg-card ${
        isOwn ? 'border-accent' : 'border-transparent'
      }`}
    >
      <Animated.View style={[styles.bar, { backgroundColor }, barStyle]} />
      <View className="min-h-control flex-row items-center gap-2 px-3.5 py-2">
        <View className="flex-1 flex-row items-center gap-2">
          <Text weight="semibold" className="shrink">
            {option}
          </Text>
          {isOwn && <Icon name="checkmark-circle" size={18} />}
        </View>
        <View
          className={
            option.length > MAX_SHORT_OPTION_LENGTH
              ? 'flex-col-reverse items-end gap-0'
              : 'flex-row items-center gap-2'
          }
        >
          <Text variant="secondary" color={isOwn || isLeading ? 'white' : 'secondary'}>
            {votes}
          </Text>
          <Text weight="bold" className="min-w-11 text-right">
            {`${percent}%`}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { position: 'absolute', top: 0, bottom: 0, left: 0 } });
