export { RecordingIndicator } from './recording-indicator';
export { recordingModule } from './recording-store';
export { RecordingTool } from './recording-tool';
