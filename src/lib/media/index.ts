export { type Background, PRESET_IDS, PRESET_PICTURES } from './backgrounds';
export { AUDIO_ROUTES, type IncomingVideo } from './device-settings';
export { useMediaSession, useMediaSessionOwner, useMediaState, useParticipantMedia } from './hooks';
export type { MediaSession } from './media-session';
export type { MediaState } from './media-store';
