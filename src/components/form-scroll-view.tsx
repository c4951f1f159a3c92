import { type ReactNode, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardAnimation,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes } from '@/lib/theme';

/** The space below the caret for the rest of its field and one line of an error message. */
const FIELD_CLEARANCE = 48;
/** The space for the button that follows the last field in a form without a footer. */
const INLINE_BUTTON_CLEARANCE = sizes.gutter + sizes.control;

interface FormScrollViewProps {
  children: ReactNode;
  /** The main action. It stays at the bottom of the screen, or above the open keyboard. */
  footer?: ReactNode;
}

/** Keeps the focused field and the footer visible. Its bottom edge must be the safe area's. */
export function FormScrollView({ children, footer }: FormScrollViewProps): ReactNode {
  const bottomInset = useSafeAreaInsets().bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View className="flex-1">
      <KeyboardAwareScrollView
        bottomOffset={FIELD_CLEARANCE + (footer ? footerHeight : INLINE_BUTTON_CLEARANCE)}
        keyboardShouldPersistTaps="handled"
        // On iOS a multiline field has no key that closes the keyboard.
        keyboardDismissMode="interactive"
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className="grow gap-4 px-4 pb-4 pt-2">{children}</View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          // The keyboard's height includes the inset, which the footer already clears.
          offset={{ opened: bottomInset }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          <FooterBackground />
          <View className="gap-3 px-4 pb-4 pt-2">{footer}</View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** Fades in with the keyboard, which lifts the footer over the fields. */
function FooterBackground(): ReactNode {
  const { progress } = useKeyboardAnimation();
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.sheet, opacity: progress }]}
    />
  );
}
