export { LessonRecordingLink } from './lesson-recording-link';
export { PlayerScreen } from './player/player-screen';
export { RecordingsScreen } from './recordings-screen';
