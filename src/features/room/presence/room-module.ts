import type { ServerEventName, ServerEventPayload } from '@/lib/realtime';

import type { RoomSnapshot } from './presence-store';

/** How the room connection feeds the store of one module. */
export interface RoomModule {
  /** Called on a join, a reconnect and a space change, after presence has the same snapshot. */
  applySnapshot?(snapshot: RoomSnapshot): void;
  /** Events with another room's `roomId` are not delivered. */
  events?: { [Name in ServerEventName]?: (payload: ServerEventPayload<Name>) => void };
  /** Called after each `room:join` acknowledgement, to send the commands queued while offline. */
  flushQueue?(): void;
  /** Called when this device is out of the room. */
  reset(): void;
}
