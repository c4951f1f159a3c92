import { VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Spinner } from '@/components/spinner';

import type { Playback } from './use-playback';

const FILL_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

/** The picture of a playback. It fills its parent. */
export function VideoSurface({ playback }: { playback: Playback }): ReactNode {
  const hasLoaded = playback.durationSec > 0;
  const isLoading = playback.status === 'loading' || (playback.status === 'idle' && !hasLoaded);
  return (
    <View className="absolute inset-0 items-center justify-center bg-black" testID="video-surface">
      <VideoView
        player={playback.player}
        style={FILL_STYLE}
        contentFit="contain"
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        // Android cannot clip a SurfaceView to rounded corners or layer it with the call's tiles.
        surfaceType="textureView"
      />
      {isLoading && <Spinner />}
    </View>
  );
}
