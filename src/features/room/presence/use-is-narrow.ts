import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 340;

/** Whether the window is too narrow, at the user's font scale, for long labels side by side. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
