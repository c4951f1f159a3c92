import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { colors, radii, withOpacity } from '@/lib/theme';

import { closePanel, useGroupNumber, useIsPanelOpen, useSpaceId } from '../presence';
import { ChatConversation } from './chat-conversation';

const BOTTOM_MARGIN = 12;

function closeChat(): void {
  closePanel('chat');
}

function ChatHeader(): ReactElement {
  const t = useTranslation();
  const groupNumber = useGroupNumber(useSpaceId());
  const swipeDown = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onEnd(closeChat);

  return (
    <GestureDetector gesture={swipeDown}>
      <View collapsable={false} className="pl-4 pr-2 pt-2.5">
        <View className="h-1 w-10 self-center rounded-full bg-white/25" />
        <View className="flex-row items-center justify-between">
          <Text variant="title" role="heading" numberOfLines={1} className="shrink">
            {groupNumber ? t('roomChat.groupTitle', { number: groupNumber }) : t('roomChat.title')}
          </Text>
          <IconButton
            icon="close"
            variant="plain"
            color="secondary"
            accessibilityLabel={t('common.close')}
            onPress={closeChat}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

/** Covers the lower part of the room without a backdrop, so that the teacher stays in view. */
export function ChatPanel(): ReactElement | null {
  const isOpen = useIsPanelOpen('chat');
  const insets = useSafeAreaInsets();
  if (!isOpen) return null;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top }]}
    >
      <View className="pointer-events-none flex-[38]" />
      <Animated.View
        entering={FadeInDown.duration(180)}
        testID="chat-panel"
        style={[styles.panel, { paddingBottom: insets.bottom + BOTTOM_MARGIN }]}
      >
        <ChatHeader />
        <ChatConversation />
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFillObject, pointerEvents: 'box-none' },
  panel: {
    flex: 62,
    minHeight: 280,
    backgroundColor: colors.sheet,
    // A tile without video has the same colour.
    borderTopWidth: 1,
    borderColor: withOpacity(colors.white, 0.15),
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
