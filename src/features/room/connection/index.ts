export { AutoEndNotice, HostAbsentNotice } from './notices';
export { EndRoomButton } from './end-room-button';
export { ExitScreen } from './exit-screen';
export { JoiningScreen } from './joining-screen';
export { LeaveButton, LeaveSheet, useBackButton } from './leave';
export { createMediaModule } from './media-module';
export { ReconnectingOverlay, ReconnectingNotice } from './reconnecting';
export { useConnectionTimeout } from './use-connection-timeout';
