import type { ReactElement } from 'react';
import { Text } from 'react-native';

const EMOJI_PRESENTATION_SELECTOR = '\uFE0F';

/** Draws an emoji in colour, also where a text font has a monochrome glyph for it. */
export function Emoji({ emoji, size }: { emoji: string; size: number }): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      className="text-white"
      style={{ fontSize: size, lineHeight: Math.round(size * 1.3) }}
    >
      {emoji.endsWith(EMOJI_PRESENTATION_SELECTOR) ? emoji : emoji + EMOJI_PRESENTATION_SELECTOR}
    </Text>
  );
}
