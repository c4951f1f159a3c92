import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { useAdapters } from '@/lib/adapters';
import { useMediaSession, useMediaState } from '@/lib/media';

import { SelfView } from './self-view';

interface ParticipantVideoProps {
  participantId: string;
  isHost: boolean;
  isVisible?: boolean;
}

/** Fills its parent with a participant's camera, and receives that camera only while visible. */
export function ParticipantVideo({
  participantId,
  isHost,
  isVisible = true,
}: ParticipantVideoProps): ReactNode {
  const isSelf = useMediaState((state) => state.selfId === participantId);
  if (!isVisible) return null;
  return isSelf ? <SelfView /> : <RemoteVideo participantId={participantId} isHost={isHost} />;
}

function RemoteVideo({ participantId, isHost }: ParticipantVideoProps): ReactNode {
  const { VideoView } = useAdapters().media;
  const session = useMediaSession();
  const stream = useMediaState(
    (state): MediaStream | undefined => state.remoteVideos[participantId],
  );
  const [longestSide, setLongestSide] = useState(0);

  useEffect(
    () => session.requestVideo({ participantId, isHost, longestSide }),
    [session, participantId, isHost, longestSide],
  );

  return (
    <View
      className="pointer-events-none absolute inset-0"
      onLayout={({ nativeEvent: { layout } }) =>
        setLongestSide(Math.round(Math.max(layout.width, layout.height)))
      }
    >
      {stream && <VideoView stream={stream} isMirrored={false} />}
    </View>
  );
}
