import { create } from 'zustand';

export type Panel =
  | 'chat'
  | 'people'
  | 'tools'
  | 'devices'
  | 'groups'
  | 'locks'
  | 'leave'
  | 'reactions'
  | 'poll'
  | 'video-picker';
export type Stage = 'board' | 'video';

interface LayoutState {
  panel: Panel | null;
  stage: Stage | null;
  isFullScreen: boolean;
}

/** What covers or displaces the tiles. The room shows one panel and one stage at a time. */
export const useLayoutStore = create<LayoutState>(() => ({
  panel: null,
  stage: null,
  isFullScreen: false,
}));

export function useIsPanelOpen(panel: Panel): boolean {
  return useLayoutStore((state) => state.panel === panel);
}

export function openPanel(panel: Panel): void {
  useLayoutStore.setState({ panel });
}

/** Does nothing if another panel has replaced `panel`. */
export function closePanel(panel: Panel): void {
  if (useLayoutStore.getState().panel === panel) useLayoutStore.setState({ panel: null });
}

export function showStage(stage: Stage): void {
  if (useLayoutStore.getState().stage === stage) return;
  useLayoutStore.setState({ stage, isFullScreen: false });
}

/** Does nothing if another stage has replaced `stage`. */
export function hideStage(stage: Stage): void {
  if (useLayoutStore.getState().stage !== stage) return;
  useLayoutStore.setState({ stage: null, isFullScreen: false });
}

export function setFullScreen(isFullScreen: boolean): void {
  useLayoutStore.setState(({ stage }) => ({ isFullScreen: isFullScreen && stage !== null }));
}

export function resetLayout(): void {
  useLayoutStore.setState(useLayoutStore.getInitialState());
}
