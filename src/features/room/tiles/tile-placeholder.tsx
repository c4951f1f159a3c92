import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/avatar';
import { Text } from '@/components/text';

import type { Size } from './page-layout';

interface TilePlaceholderProps extends Size {
  name: string;
  /** Why the participant cannot be seen or heard now. */
  status?: string;
}

const MAX_AVATAR_SIZE = 96;
const MIN_HEIGHT_FOR_AVATAR_AND_STATUS = 120;

/** What a tile shows under the video, and instead of it when there is none. */
export function TilePlaceholder({
  name,
  status,
  width,
  height,
}: TilePlaceholderProps): ReactElement {
  const avatarSize = Math.round(Math.min(MAX_AVATAR_SIZE, Math.min(width, height) * 0.38));
  const isLow = height < MIN_HEIGHT_FOR_AVATAR_AND_STATUS;
  return (
    <View
      className={`absolute inset-0 items-center justify-center gap-2 px-2 ${isLow || status ? 'pb-7' : 'pb-2'}`}
    >
      {!(isLow && status) && (
        <View className={status ? 'opacity-60' : 'opacity-100'}>
          <Avatar name={name} size={avatarSize} />
        </View>
      )}
      {status && (
        <Text
          variant={isLow ? 'chip' : 'secondary'}
          weight="medium"
          color="secondary"
          numberOfLines={2}
          className="text-center"
        >
          {status}
        </Text>
      )}
    </View>
  );
}
