import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import { useLandscapeLock } from '@/components/video-player';

const CONTROLS_TIMEOUT_MS = 4000;

interface FullScreenOptions {
  isAvailable: boolean;
  isLandscape: boolean;
  /** Lets the controls hide, by a tap or after a timeout. */
  canAutoHide: boolean;
}

interface FullScreen {
  isActive: boolean;
  /** Always true outside full screen. */
  areControlsVisible: boolean;
  toggle: () => void;
  toggleControls: () => void;
  /** Restarts the timeout that hides the controls. */
  keepControls: () => void;
}

/** Android's back button leaves full screen. */
export function useFullScreen({
  isAvailable,
  isLandscape,
  canAutoHide,
}: FullScreenOptions): FullScreen {
  const [isRequested, setIsRequested] = useState(false);
  const isActive = isRequested && isAvailable;
  const [controls, setControls] = useState({ isVisible: true });
  useLandscapeLock(isActive && isLandscape);

  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIsRequested(false);
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);

  useEffect(() => {
    if (!isActive || !canAutoHide || !controls.isVisible) return undefined;
    const timer = setTimeout(() => setControls({ isVisible: false }), CONTROLS_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isActive, canAutoHide, controls]);

  return {
    isActive,
    areControlsVisible: !isActive || !canAutoHide || controls.isVisible,
    toggle: () => {
      setIsRequested(!isActive);
      setControls({ isVisible: true });
    },
    toggleControls: () => setControls({ isVisible: !controls.isVisible }),
    keepControls: () => setControls({ isVisible: true }),
  };
}
