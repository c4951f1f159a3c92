import { type ReactElement, useRef } from 'react';
import { Pressable, type View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTranslation } from '@/lib/i18n';

import { useParticipant } from '../presence';
import { type MemberBadge, MemberChip } from './group-card';
import type { MemberDrag } from './use-member-drag';

interface DraggableMemberProps {
  participantId: string;
  drag: MemberDrag;
  Badge: MemberBadge;
  onPress: () => void;
}

const LONG_PRESS_MS = 250;

export function DraggableMember({
  participantId,
  drag,
  Badge,
  onPress,
}: DraggableMemberProps): ReactElement {
  const t = useTranslation();
  const name = useParticipant(participantId)?.displayName;
  const chipRef = useRef<View>(null);
  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(() => drag.start(participantId, chipRef.current))
    .onUpdate(({ translationX, translationY }) => drag.move({ x: translationX, y: translationY }))
    .onEnd((_event, isSuccess) => drag.finish(isSuccess));

  return (
    <GestureDetector gesture={panGesture}>
      <Pressable
        ref={chipRef}
        role="button"
        aria-label={t('breakout.moveMember', { name })}
        onPress={onPress}
        className={`max-w-full ${drag.draggedId === participantId ? 'opacity-0 active:opacity-0' : 'opacity-100 active:opacity-60'}`}
      >
        <MemberChip participantId={participantId} Badge={Badge} />
      </Pressable>
    </GestureDetector>
  );
}

/** The copy of the dragged chip that follows the finger above the list. */
export function LiftedMember({ drag }: { drag: MemberDrag }): ReactElement | null {
  const { position, draggedId } = drag;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: position.get().x },
      { translateY: position.get().y },
      { rotate: '-4deg' },
      { scale: 1.06 },
    ],
  }));
  if (!draggedId) return null;

  return (
    <Animated.View
      testID="lifted-member"
      style={[{ position: 'absolute', left: 0, top: 0, pointerEvents: 'none' }, animatedStyle]}
    >
      <MemberChip participantId={draggedId} isLifted />
    </Animated.View>
  );
}
