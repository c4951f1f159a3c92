import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { DeviceSettings } from '@/components/media/device-settings';
import { OfflineBanner } from '@/components/offline-banner';
import { Sheet } from '@/components/sheet';
import { showError } from '@/components/snackbar';
import { useTranslation } from '@/lib/i18n';
import { useMediaSession, useMediaState } from '@/lib/media';
import { useViewerId } from '@/lib/session';

import { type CallDetails, openCall } from './call-details';
import { DeviceCheck } from './device-check';
import { JoinButtons } from './join-buttons';
import { WaitingScreen } from './waiting-screen';

export interface Admission {
  isListener: boolean;
}

interface OpenLobbyProps {
  roomId: string;
  details: CallDetails;
  nowMs: number;
  onAdmit: (admission: Admission) => void;
}

/** The Lobby of a call that is live or can still be opened. */
export function OpenLobby({ roomId, details, nowMs, onAdmit }: OpenLobbyProps): ReactNode {
  const t = useTranslation();
  const session = useMediaSession();
  const isHost = useViewerId() === details.host.id;
  const isLive = details.status === 'live';
  const [isWaiting] = useState(!isLive && !isHost);
  const [areSettingsOpen, setAreSettingsOpen] = useState(false);
  const hasStarted = useMediaState((state) => state.phase !== 'idle');
  const isForeground = useMediaState((state) => state.isForeground);
  const canSendNothing = useMediaState(
    ({ permissions }) => permissions.camera === 'denied' && permissions.microphone === 'denied',
  );
  const opening = useMutation({
    mutationFn: (_admission: Admission) => openCall(details.kind, roomId),
    onError: showError,
  });

  function enterRoom(admission: Admission): void {
    if (admission.isListener) {
      void session.setMic(false);
      void session.setCamera(false);
    }
    session.prepareCall();
    onAdmit(admission);
  }

  const isStudent = !isHost && details.kind === 'lesson';
  useEffect(
    () => void session.startPreview({ isHost, isMicOn: !isStudent }),
    [session, isHost, isStudent],
  );

  // An admission waits for the app to be visible, so nothing is sent from a phone in a pocket.
  const isAdmitted = isForeground && (opening.isSuccess || (isWaiting && isLive));
  const handleAdmission = useEffectEvent(() =>
    enterRoom(opening.variables ?? { isListener: canSendNothing }),
  );
  useEffect(() => {
    if (isAdmitted) handleAdmission();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- an effect event is not a dependency.
  }, [isAdmitted]);

  if (!hasStarted) return null;
  const openSettings = (): void => setAreSettingsOpen(true);
  return (
    <>
      <OfflineBanner message={t('lobby.offline')} className="mx-4 mb-2" />
      {isWaiting ? (
        <WaitingScreen details={details} nowMs={nowMs} onOpenSettings={openSettings} />
      ) : (
        <DeviceCheck onOpenSettings={openSettings}>
          <JoinButtons
            details={details}
            isOpening={opening.isPending}
            onJoin={isLive ? enterRoom : opening.mutate}
          />
        </DeviceCheck>
      )}
      <Sheet
        isOpen={areSettingsOpen}
        onClose={() => setAreSettingsOpen(false)}
        title={t('lobby.settings')}
      >
        <DeviceSettings />
      </Sheet>
    </>
  );
}
