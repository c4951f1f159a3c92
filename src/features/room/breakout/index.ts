export { breakoutModule } from './breakout-store';
export { GroupsShortcuts, GroupsTool } from './groups-controls';
export { GroupsSheet } from './groups-sheet';
export { GroupsOverview } from './running-groups';
