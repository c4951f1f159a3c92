import { type MediaStream as NativeStream, RTCView } from '@livekit/react-native-webrtc';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoViewProps } from '@/lib/adapters/media';

export function VideoView({ stream, isMirrored }: VideoViewProps): ReactElement {
  const streamUrl = (stream as unknown as NativeStream).toURL();
  return (
    // The key gives each stream its own Android surface, which otherwise keeps the last frame.
    <RTCView
      key={streamUrl}
      streamURL={streamUrl}
      mirror={isMirrored}
      objectFit="cover"
      zOrder={0}
      style={StyleSheet.absoluteFill}
    />
  );
}
