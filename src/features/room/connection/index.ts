export { AutoEndNotice, HostAbsentNotice } from './notices';
export { ExitScreen } from './exit-screen';
export { JoiningScreen } from './joining-screen';
export { LeaveButton, LeaveSheet, EndRoomButton, useBackButton } from './leave';
export { createMediaModule } from './media-module';
export { ReconnectingOverlay, ReconnectingNotice } from './reconnecting';
export { useConnectionTimeout } from './use-connection-timeout';
