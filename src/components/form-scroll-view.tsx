import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** Room below the focused field for its error message and the button that follows it. */
const KEYBOARD_OFFSET = 96;

interface FormScrollViewProps {
  children: ReactNode;
  /** Stays at the bottom of the screen while the fields scroll. */
  footer?: ReactNode;
}

export function FormScrollView({ children, footer }: FormScrollViewProps): ReactNode {
  return (
    <View className="flex-1">
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        // The keyboard covers the footer, and on iOS a multiline field has no key that closes it.
        keyboardDismissMode="interactive"
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className="grow gap-4 px-4 pb-4 pt-2">{children}</View>
      </KeyboardAwareScrollView>
      {footer ? <View className="gap-3 px-4 pb-4 pt-2">{footer}</View> : null}
    </View>
  );
}
