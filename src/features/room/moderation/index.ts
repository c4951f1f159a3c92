export { LocksRow, LocksSheet, LocksShortcut } from './locks-sheet';
export { MuteAllButton, MuteAllTool } from './mute-all';
export { ParticipantActions } from './participant-actions';
