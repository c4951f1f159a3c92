export { FullScreenButton } from './full-screen-button';
export { SeekBar } from './seek-bar';
export { TransportControls } from './transport-controls';
export { useLandscapeLock } from './use-landscape-lock';
export { type Playback, usePlayback } from './use-playback';
export { VideoSurface } from './video-surface';
