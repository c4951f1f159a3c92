import type { MessagePath } from './define-namespace';
import { board } from './namespaces/board';
import { breakout } from './namespaces/breakout';
import { common } from './namespaces/common';
import { consultation } from './namespaces/consultation';
import { homework } from './namespaces/homework';
import { lobby } from './namespaces/lobby';
import { media } from './namespaces/media';
import { mentorChat } from './namespaces/mentor-chat';
import { messages } from './namespaces/messages';
import { moderation } from './namespaces/moderation';
import { people } from './namespaces/people';
import { polls } from './namespaces/polls';
import { profile } from './namespaces/profile';
import { recordings } from './namespaces/recordings';
import { room } from './namespaces/room';
import { roomChat } from './namespaces/room-chat';
import { roomExit } from './namespaces/room-exit';
import { schedule } from './namespaces/schedule';
import { sharedVideo } from './namespaces/shared-video';
import { signIn } from './namespaces/sign-in';

const namespaces = {
  board,
  breakout,
  common,
  consultation,
  homework,
  lobby,
  media,
  mentorChat,
  messages,
  moderation,
  people,
  polls,
  profile,
  recordings,
  room,
  roomChat,
  roomExit,
  schedule,
  sharedVideo,
  signIn,
};

type Namespaces = typeof namespaces;

export type TranslationKey = MessagePath<{ [Name in keyof Namespaces]: Namespaces[Name]['en'] }>;

export const LOCALES = ['uk', 'ru', 'en'] as const;

export type Locale = (typeof LOCALES)[number];

/** Returns the messages of `locale` by namespace, with all error messages merged under `errors`. */
export function collectMessages(locale: Locale): Record<string, object> {
  const messages: Record<string, object> = { errors: {} };
  for (const [name, namespace] of Object.entries(namespaces)) {
    const namespaceMessages: object = namespace[locale];
    messages[name] = namespaceMessages;
    if ('errors' in namespaceMessages) Object.assign(messages.errors, namespaceMessages.errors);
  }
  return messages;
}
