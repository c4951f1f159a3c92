import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LessonHomeworkLink } from '@/features/homework';
import { CallFlow } from '@/features/lobby';
import { LessonRecordingLink } from '@/features/recordings';
import { RoomScreen } from '@/features/room';
import { returnHome } from '@/lib/navigation';

export default function CallRoute(): ReactNode {
  const params = useLocalSearchParams<{ id: string; kind?: string }>();
  const roomId = params.id;
  const kind = params.kind === 'consultation' ? 'consultation' : 'lesson';
  const endedLinks = kind === 'lesson' && (
    <>
      <LessonHomeworkLink lessonId={roomId} />
      <LessonRecordingLink lessonId={roomId} />
    </>
  );

  return (
    <CallFlow
      key={roomId}
      roomId={roomId}
      kind={kind}
      renderRoom={(props) => (
        <RoomScreen
          {...props}
          roomId={roomId}
          kind={kind}
          onExit={returnHome}
          endedLinks={endedLinks}
        />
      )}
    />
  );
}
