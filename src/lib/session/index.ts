export * from './account';
export {
  endGuestSession,
  startGuestSession,
  useCurrentUser,
  useSession,
  useViewerId,
} from './session-store';
