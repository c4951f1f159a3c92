import { useEffect, useState } from 'react';

import { useMediaState } from '@/lib/media';

import { exitRoom, usePresenceStore } from '../presence';

export const RECONNECT_TIMEOUT_MS = 60_000;

/** Returns whether `isActive` has been true without a break for `durationMs`. */
export function useHasLasted(isActive: boolean, durationMs: number): boolean {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (!isActive) return;
    const timer = setTimeout(() => setHasLasted(true), durationMs);
    return () => {
      clearTimeout(timer);
      setHasLasted(false);
    };
  }, [isActive, durationMs]);
  return isActive && hasLasted;
}

/**
 * Returns whether the socket or the media has been down for RECONNECT_TIMEOUT_MS. If both are down
 * by then it exits the room, so that a camera cannot resume long after its user has walked away.
 * While one of them works the call goes on, and the caller offers the Lobby.
 */
export function useConnectionTimeout(): boolean {
  const isSocketDown = usePresenceStore(({ isJoined }) => !isJoined);
  const hasExited = usePresenceStore(({ exit }) => exit !== null);
  const mediaConnection = useMediaState((state) => state.connection);
  const isMediaDown = mediaConnection !== 'connected';
  const hasTimedOut = useHasLasted(
    !hasExited && (isSocketDown || isMediaDown),
    RECONNECT_TIMEOUT_MS,
  );

  useEffect(() => {
    if (hasExited) return;
    if (mediaConnection === 'replaced') exitRoom('replaced');
    else if (hasTimedOut && isSocketDown && isMediaDown) exitRoom('timeout');
  }, [hasExited, hasTimedOut, isSocketDown, isMediaDown, mediaConnection]);

  return hasTimedOut;
}
