export { CameraButton, FlipCameraTool, MicrophoneButton } from './device-buttons';
export { DevicesRow, DevicesSheet } from './devices-sheet';
export { DataSaverRow, IncomingVideoRow, IncomingVideoShortcut } from './incoming-video';
export { useMediaIssueSnackbar } from './use-media-issue-snackbar';
