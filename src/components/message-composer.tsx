import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { colors } from '@/lib/theme';
import { countCodePoints } from '@/lib/validation';

/** In code points after trimming, as the server counts. */
const MESSAGE_MAX_LENGTH = 1000;
const COUNTER_THRESHOLD = 900;

interface MessageComposerProps {
  value: string;
  onChangeText: (value: string) => void;
  /** Receives the trimmed text. The caller clears `value`. */
  onSend: (text: string) => void;
  placeholder: string;
  /** Shown instead of the input, whose text is kept. */
  disabledReason?: string;
}

export function MessageComposer({
  value,
  onChangeText,
  onSend,
  placeholder,
  disabledReason,
}: MessageComposerProps): ReactElement {
  const t = useTranslation();
  const text = value.trim();
  const length = countCodePoints(text);
  const excessLength = length - MESSAGE_MAX_LENGTH;

  if (disabledReason) {
    return (
      <View className="mx-4 mt-2 min-h-12 flex-row items-center justify-center gap-2 rounded-3xl bg-card px-4 py-2">
        <Icon name="lock-closed" size={16} color="secondary" />
        <Text variant="secondary" className="shrink">
          {disabledReason}
        </Text>
      </View>
    );
  }
  return (
    <View className="gap-1 px-4 pt-2">
      {length >= COUNTER_THRESHOLD && (
        <Text
          variant="chip"
          color={excessLength > 0 ? 'error' : 'secondary'}
          className="self-end"
          aria-live="polite"
        >
          {excessLength > 0
            ? t('messages.tooLong', { count: excessLength })
            : `${length} / ${MESSAGE_MAX_LENGTH}`}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        <TextInput
          multiline
          value={value}
          onChangeText={onChangeText}
          aria-label={placeholder}
          placeholder={placeholder}
          placeholderTextColor={colors.secondary}
          selectionColor={colors.indicator}
          keyboardAppearance="dark"
          testID="message-input"
          className="max-h-32 min-h-12 flex-1 rounded-3xl border border-white/15 bg-card px-4 py-3 font-regular text-body text-white outline-none focus:border-indicator"
        />
        <IconButton
          icon="arrow-up"
          variant="primary"
          size={48}
          accessibilityLabel={t('messages.send')}
          disabled={length === 0 || excessLength > 0}
          onPress={() => onSend(text)}
        />
      </View>
    </View>
  );
}
