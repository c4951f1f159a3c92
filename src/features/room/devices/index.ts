export {
  CameraButton,
  FlipCameraTool,
  MicrophoneButton,
  useMediaIssueSnackbar,
} from './device-buttons';
export { DevicesRow, DevicesSheet } from './devices-sheet';
export { DataSaverRow, IncomingVideoRow, IncomingVideoShortcut } from './incoming-video';
