import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import { useLandscapeLock } from '@/components/video-player';

const CONTROLS_TIMEOUT_MS = 4000;

interface FullScreen {
  isActive: boolean;
  /** Always true outside full screen. */
  areControlsVisible: boolean;
  toggle: () => void;
  toggleControls: () => void;
  /** Restarts the timeout that hides the controls. */
  keepControls: () => void;
}

/** Android's back button leaves full screen. The controls hide by themselves while `canAutoHide`. */
export function useFullScreen(isLandscape: boolean, canAutoHide: boolean): FullScreen {
  const [isActive, setIsActive] = useState(false);
  const [controls, setControls] = useState({ isVisible: true });
  useLandscapeLock(isActive && isLandscape);

  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIsActive(false);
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
      setIsActive(!isActive);
      setControls({ isVisible: true });
    },
    toggleControls: () => setControls({ isVisible: !controls.isVisible }),
    keepControls: () => setControls({ isVisible: true }),
  };
}
