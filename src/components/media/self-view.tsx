import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAdapters } from '@/lib/adapters';
import { useMediaState } from '@/lib/media';

/** Fills its parent with the user's own camera while it runs. */
export function SelfView(): ReactNode {
  const { VideoView } = useAdapters().media;
  const stream = useMediaState((state) => state.selfView);
  const isMirrored = useMediaState((state) => state.settings.facing === 'user');
  if (!stream) return null;
  return (
    <View testID="self-view" className="pointer-events-none absolute inset-0">
      <VideoView stream={stream} isMirrored={isMirrored} />
    </View>
  );
}
