import { useEffect, useState } from 'react';
import { create, useStore } from 'zustand';

import { useAdapters } from '@/lib/adapters';
import { api, getErrorCode } from '@/lib/api';
import { translate } from '@/lib/i18n';

import type { MediaAccess } from './connection';
import { loadDeviceSettings } from './device-settings';
import { MediaSession } from './media-session';
import type { MediaState, ParticipantMedia } from './media-store';
import { ABSENT_PARTICIPANT } from './participant-state';

/** Shorter than the API's own timeout: a request sent during an outage must not delay recovery. */
const ACCESS_TIMEOUT_MS = 4000;

// A store and not a context, because sheets render in a portal outside the call's route.
const useLatestSession = create<MediaSession | null>(() => null);

async function fetchMediaAccess(roomId: string, deviceId: string): Promise<MediaAccess | null> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), ACCESS_TIMEOUT_MS);
  try {
    return await api.post('/rooms/{id}/media-access', {
      path: { id: roomId },
      body: { deviceId },
      signal: controller.signal,
    });
  } catch (error) {
    if (getErrorCode(error) === 'replaced') return null;
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

/** Makes `session` the one that the hooks return. A device has one call, so the last one ends. */
export function activateMediaSession(session: MediaSession): void {
  useLatestSession.getState()?.leave();
  useLatestSession.setState(session, true);
}

/** Owns a media session for `roomId` while mounted. Returns whether the other hooks can be used. */
export function useMediaSessionOwner(roomId: string): boolean {
  const { media: adapter } = useAdapters();
  const [readyRoomId, setReadyRoomId] = useState<string | null>(null);

  useEffect(() => {
    let session: MediaSession | undefined;
    let isMounted = true;
    void loadDeviceSettings().then((settings) => {
      if (!isMounted) return;
      session = new MediaSession({
        adapter,
        settings,
        fetchAccess: (deviceId) => fetchMediaAccess(roomId, deviceId),
        getNotification: () => ({
          channelName: translate('media.notification.channelName'),
          title: translate('media.notification.title'),
          body: translate('media.notification.body'),
        }),
      });
      activateMediaSession(session);
      setReadyRoomId(roomId);
    });
    return () => {
      isMounted = false;
      session?.leave();
    };
  }, [adapter, roomId]);

  return readyRoomId === roomId;
}

export function useMediaSession(): MediaSession {
  const session = useLatestSession();
  if (!session) throw new Error('useMediaSession requires a ready useMediaSessionOwner');
  return session;
}

export function useMediaState<Value>(selector: (state: MediaState) => Value): Value {
  return useStore(useMediaSession().store, selector);
}

/** Re-renders its caller only when this participant's state changes. */
export function useParticipantMedia(participantId: string): ParticipantMedia {
  return useMediaState((state) => state.participants[participantId] ?? ABSENT_PARTICIPANT);
}
