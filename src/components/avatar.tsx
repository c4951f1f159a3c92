import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { avatarColors } from '@/lib/theme';

/** Returns the first letter or digit of each of the first two words of `name`. */
function getInitials(name: string): string {
  const firstLetters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return firstLetters.slice(0, 2).join('').toUpperCase();
}

function getAvatarColor(name: string): string {
  const checksum = [...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  return avatarColors[checksum % avatarColors.length];
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactNode {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: getAvatarColor(name) }}
    >
      <Text
        allowFontScaling={false}
        className="font-semibold text-white"
        style={{ fontSize: Math.round(size * 0.38) }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
