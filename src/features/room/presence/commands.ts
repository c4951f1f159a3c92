import { showError } from '@/components/snackbar';
import { ApiError } from '@/lib/api';
import {
  type ClientEventName,
  type ClientEventPayload,
  type ClientEventReply,
  sendCommand,
} from '@/lib/realtime';

import { usePresenceStore } from './presence-store';

export type RoomCommandPayload<Name extends ClientEventName> = Omit<
  ClientEventPayload<Name>,
  'roomId'
>;

/** Sends a command for the current room. Throws ApiError, at once if the room is not joined. */
export async function sendRoomCommand<Name extends ClientEventName>(
  name: Name,
  payload: RoomCommandPayload<Name>,
): Promise<ClientEventReply<Name>> {
  const { roomId, isJoined } = usePresenceStore.getState();
  if (!isJoined) throw new ApiError('offline', `${name}: room ${roomId} is not joined`);
  return sendCommand(name, { ...payload, roomId } as ClientEventPayload<Name>);
}

/** Shows `error` in the snackbar, unless the user is out of the room by the time that it arrives. */
export function showRoomError(error: unknown): void {
  const { hasSnapshot, exit } = usePresenceStore.getState();
  if (hasSnapshot && !exit) showError(error);
}

/** Sends a command, shows a failure in the snackbar, and resolves to whether it succeeded. */
export async function runRoomCommand<Name extends ClientEventName>(
  name: Name,
  payload: RoomCommandPayload<Name>,
): Promise<boolean> {
  try {
    await sendRoomCommand(name, payload);
    return true;
  } catch (error) {
    showRoomError(error);
    return false;
  }
}
