import { useShallow } from 'zustand/react/shallow';

import type { Schema } from '@/lib/api';

import { type Participant, type PresenceState, usePresenceStore } from './presence-store';

/** Where the host is, as seen from this viewer's space. */
export type HostStatus = 'present' | 'reconnecting' | 'in_other_space' | 'away' | 'not_joined';

/** A participant who is reconnecting still has a tile and counts as present. */
export function isPresent({ presence }: Participant): boolean {
  return presence === 'connected' || presence === 'reconnecting';
}

export function getFirstName(displayName: string): string {
  return displayName.trim().split(/\s+/)[0] ?? displayName;
}

export function findParticipant(state: PresenceState, id: string): Participant | undefined {
  return state.participants.find((participant) => participant.id === id);
}

/** Returns the first name, or the full name if another participant has the same first name. */
export function useShortName(participantId: string, name: string): string {
  const firstName = getFirstName(name);
  const hasNamesake = usePresenceStore(({ participants }) =>
    participants.some(
      ({ id, displayName }) => id !== participantId && getFirstName(displayName) === firstName,
    ),
  );
  return hasNamesake ? name : firstName;
}

export function selectIsHost(state: PresenceState): boolean {
  return state.hasSnapshot && state.selfId === state.host.id;
}

export function selectIsInGroup(state: PresenceState): boolean {
  return state.hasSnapshot && state.spaceId !== state.roomId;
}

/** Returns the number of the group whose ID is `spaceId`; undefined for the main room. */
function findGroupNumber(state: PresenceState, spaceId: string): number | undefined {
  return state.groups.find((group) => group.id === spaceId)?.number;
}

export function selectHostStatus(state: PresenceState): HostStatus {
  const host = findParticipant(state, state.host.id);
  if (!host) return 'not_joined';
  if (!isPresent(host)) return 'away';
  if (host.spaceId !== state.spaceId) return 'in_other_space';
  return host.presence === 'reconnecting' ? 'reconnecting' : 'present';
}

export function useIsHost(): boolean {
  return usePresenceStore(selectIsHost);
}

export function useSelfId(): string {
  return usePresenceStore((state) => state.selfId);
}

export function useSpaceId(): string {
  return usePresenceStore((state) => state.spaceId);
}

export function useRoomKind(): Schema<'RoomKind'> {
  return usePresenceStore((state) => state.kind);
}

export function useIsJoined(): boolean {
  return usePresenceStore((state) => state.isJoined);
}

export function useIsInGroup(): boolean {
  return usePresenceStore(selectIsInGroup);
}

export function useAreGroupsRunning(): boolean {
  return usePresenceStore((state) => state.groups.length > 0);
}

export function useGroupNumber(spaceId: string): number | undefined {
  return usePresenceStore((state) => findGroupNumber(state, spaceId));
}

export function useRestrictions(): Schema<'Restrictions'> {
  return usePresenceStore(useShallow((state) => state.moderation.restrictions));
}

export function useParticipant(id: string): Participant | undefined {
  return usePresenceStore((state) => findParticipant(state, id));
}

/** Returns the people who are invited to the room and are neither in it nor removed from it. */
export function selectAbsentAttendees(state: PresenceState): Schema<'Person'>[] {
  return state.expectedAttendees.filter(({ id }) => {
    const participant = findParticipant(state, id);
    return !participant || participant.presence === 'left';
  });
}

/** Whether the viewer's space has no other participant. */
export function selectIsAlone({ participants, selfId, spaceId }: PresenceState): boolean {
  return !participants.some(
    (other) => other.id !== selfId && other.spaceId === spaceId && isPresent(other),
  );
}
