import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { setStatusBarHidden } from 'expo-status-bar';
import { useEffect } from 'react';

function applyLandscape(isLandscape: boolean): void {
  setStatusBarHidden(isLandscape, 'fade');
  // Split screen and some tablets refuse a lock. The layout then fits the current orientation.
  lockAsync(isLandscape ? OrientationLock.LANDSCAPE : OrientationLock.PORTRAIT_UP).catch(
    () => undefined,
  );
}

/** Turns the screen to landscape, without the status bar, while `isLocked` and mounted. */
export function useLandscapeLock(isLocked: boolean): void {
  useEffect(() => {
    if (!isLocked) return undefined;
    applyLandscape(true);
    return () => applyLandscape(false);
  }, [isLocked]);
}
