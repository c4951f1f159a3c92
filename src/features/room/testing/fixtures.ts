import type { Schema } from '@/lib/api';
import { getTimestampIn } from '@/testing';

export const ROOM_ID = 'room-1';

export function buildParticipant(
  id: string,
  displayName: string,
  overrides: Partial<Schema<'Participant'>> = {},
): Schema<'Participant'> {
  return {
    id,
    displayName,
    role: 'student',
    presence: 'connected',
    spaceId: ROOM_ID,
    isListener: false,
    joinedAt: getTimestampIn(0),
    ...overrides,
  };
}

export const TEACHER = buildParticipant('teacher', 'Olena Marchenko', { role: 'host' });
export const SOFIA = buildParticipant('sofia', 'Sofia Kravets');
export const MAKSYM = buildParticipant('maksym', 'Maksym Hrytsenko');

export function buildModeration(
  overrides: Partial<Schema<'ModerationState'>> = {},
): Schema<'ModerationState'> {
  return {
    roomId: ROOM_ID,
    locks: { microphone: false, chat: false, board: false },
    restrictions: { microphone: false, camera: false, chat: false, board: false },
    isHostAbsent: false,
    muteCount: 0,
    ...overrides,
  };
}

/** Sofia's snapshot of a lesson with the teacher and Maksym. */
export function buildSnapshot(
  overrides: Partial<Schema<'RoomSnapshot'>> = {},
): Schema<'RoomSnapshot'> {
  const spaceId = overrides.spaceId ?? ROOM_ID;
  return {
    roomId: ROOM_ID,
    kind: 'lesson',
    title: 'Geometry: triangles',
    host: TEACHER,
    selfId: SOFIA.id,
    spaceId,
    openedAt: getTimestampIn(-44),
    recordingEnabled: false,
    expectedAttendees: [SOFIA, MAKSYM],
    participants: [TEACHER, SOFIA, MAKSYM],
    media: { url: 'ws://media.test', token: 'media-token', spaceId },
    chat: { messages: [], hasEarlier: false },
    groups: [],
    hands: [],
    moderation: buildModeration(),
    ...overrides,
  };
}

export function buildMessage(
  sequence: number,
  overrides: Partial<Schema<'ChatMessage'>> = {},
): Schema<'ChatMessage'> {
  return {
    id: `message-${sequence}`,
    threadId: ROOM_ID,
    sequence,
    clientId: `client-${sequence}`,
    senderId: MAKSYM.id,
    senderName: MAKSYM.displayName,
    text: `Message ${sequence}`,
    sentAt: getTimestampIn(0),
    ...overrides,
  };
}
