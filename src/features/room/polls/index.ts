export { PollShortcut, PollTool } from './poll-buttons';
export { PollSheet } from './poll-sheet';
export { pollsModule } from './poll-store';
