import { create } from 'zustand';

import type { Schema } from '@/lib/api';

export type Participant = Schema<'Participant'>;
export type RoomSnapshot = Schema<'RoomSnapshot'>;

/** Why this device is out of the room: the server's reasons, and those that the app derives. */
export type ExitReason =
  Schema<'ExitReason'> | 'readmitted' | 'not_open' | 'full' | 'timeout' | 'failed';

export interface PresenceState {
  roomId: string;
  kind: Schema<'RoomKind'>;
  title: string;
  host: Schema<'Person'>;
  selfId: string;
  spaceId: string;
  openedAt: string;
  autoEndsAt?: string;
  recordingEnabled: boolean;
  expectedAttendees: Schema<'Person'>[];
  participants: Participant[];
  groups: Schema<'BreakoutGroup'>[];
  moderation: Schema<'ModerationState'>;
  /** False until the first snapshot; the fields above are empty until then. */
  hasSnapshot: boolean;
  /** Whether the current socket is in the room. False while reconnecting. */
  isJoined: boolean;
  exit: { reason: ExitReason; atMs: number } | null;
}

export const usePresenceStore = create<PresenceState>(() => ({
  roomId: '',
  kind: 'lesson',
  title: '',
  host: { id: '', displayName: '' },
  selfId: '',
  spaceId: '',
  openedAt: '',
  recordingEnabled: false,
  expectedAttendees: [],
  participants: [],
  groups: [],
  moderation: {
    roomId: '',
    locks: { microphone: false, chat: false, board: false },
    restrictions: { microphone: false, camera: false, chat: false, board: false },
    isHostAbsent: false,
    muteCount: 0,
  },
  hasSnapshot: false,
  isJoined: false,
  exit: null,
}));

export function resetPresence(room?: Pick<PresenceState, 'roomId' | 'kind'>): void {
  usePresenceStore.setState({ ...usePresenceStore.getInitialState(), ...room }, true);
}

export function applyPresenceSnapshot(snapshot: RoomSnapshot): void {
  usePresenceStore.setState({
    roomId: snapshot.roomId,
    kind: snapshot.kind,
    title: snapshot.title,
    host: snapshot.host,
    selfId: snapshot.selfId,
    spaceId: snapshot.spaceId,
    openedAt: snapshot.openedAt,
    autoEndsAt: snapshot.autoEndsAt,
    recordingEnabled: snapshot.recordingEnabled,
    expectedAttendees: snapshot.expectedAttendees,
    participants: snapshot.participants,
    groups: snapshot.groups,
    moderation: snapshot.moderation,
    hasSnapshot: true,
    isJoined: true,
  });
}

export function upsertParticipant(participant: Participant): void {
  usePresenceStore.setState(({ participants }) => ({
    participants: participants.some(({ id }) => id === participant.id)
      ? participants.map((current) => (current.id === participant.id ? participant : current))
      : [...participants, participant],
  }));
}
