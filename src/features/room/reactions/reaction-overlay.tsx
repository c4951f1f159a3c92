import { memo, type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';

import { getFirstName, useSelfId } from '../presence';
import { Emoji } from './emoji';
import { type Reaction, REACTION_DURATION_MS, useReactionsStore } from './reactions-store';

const RISE_DISTANCE = 220;
const BASE_OFFSET = 76;
// Consecutive reactions use different lanes, so that their names do not cover each other.
const LANE_OFFSETS = [0, 136, 68, 204];

const FloatingReaction = memo(function FloatingReaction({
  reaction,
}: {
  reaction: Reaction;
}): ReactElement {
  const t = useTranslation();
  const isOwn = useSelfId() === reaction.senderId;
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  useEffect(() => {
    // With reduced motion the reaction still fades in and out, without moving.
    const easing = Easing.out(Easing.quad);
    progress.set(
      withTiming(1, { duration: REACTION_DURATION_MS, easing, reduceMotion: ReduceMotion.Never }),
    );
  }, [progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.08, 0.93, 1], [0, 1, 1, 0]),
    transform: isMotionReduced
      ? []
      : [
          { translateY: -RISE_DISTANCE * progress.get() },
          { scale: interpolate(progress.get(), [0, 0.12, 0.2, 1], [0.5, 1.15, 1, 1]) },
        ],
  }));

  const right = LANE_OFFSETS[reaction.id % LANE_OFFSETS.length];
  return (
    <Animated.View testID="reaction" style={[styles.reaction, { right }, animatedStyle]}>
      <Emoji emoji={reaction.emoji} size={36} />
      <View className="max-w-full rounded-full bg-background/80 px-2 py-0.5">
        <Text variant="chip" color="white" numberOfLines={1}>
          {isOwn ? t('room.you') : getFirstName(reaction.senderName)}
        </Text>
      </View>
    </Animated.View>
  );
});

/** Reactions that rise over the parent view with their senders' names. */
export function ReactionOverlay(): ReactElement {
  const reactions = useReactionsStore((state) => state.reactions);
  return (
    <View className="pointer-events-none absolute inset-0 overflow-hidden">
      {reactions.map((reaction) => (
        <FloatingReaction key={reaction.id} reaction={reaction} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  reaction: { position: 'absolute', bottom: BASE_OFFSET, width: 92, alignItems: 'center' },
});
