import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useState } from 'react';

import { Screen } from '@/components/screen';
import { useMediaSessionOwner } from '@/lib/media';

import type { CallKind } from './call-details';
import { LobbyScreen } from './lobby-screen';
import type { Admission } from './open-lobby';

interface CallFlowProps {
  roomId: string;
  kind: CallKind;
  renderRoom: (props: Admission & { onReturnToLobby: () => void }) => ReactNode;
}

/** Shows the Lobby, then the room, with one media session so that the camera never restarts. */
export function CallFlow({ roomId, kind, renderRoom }: CallFlowProps): ReactNode {
  const isMediaReady = useMediaSessionOwner(roomId);
  const [admission, setAdmission] = useState<Admission | null>(null);

  if (!isMediaReady) return <Screen>{null}</Screen>;
  if (admission) return renderRoom({ ...admission, onReturnToLobby: () => setAdmission(null) });
  return (
    <>
      <KeepAwake />
      <LobbyScreen roomId={roomId} kind={kind} onAdmit={setAdmission} />
    </>
  );
}

/** A locked phone cannot be admitted, so the screen stays on while the user waits. */
function KeepAwake(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
