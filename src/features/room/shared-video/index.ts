export { SharedVideoShortcut, SharedVideoTool } from './shared-video-buttons';
export { SharedVideoSheet } from './shared-video-sheet';
export { SharedVideoStage } from './shared-video-stage';
export { sharedVideoModule } from './video-store';
