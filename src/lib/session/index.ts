export * from './account';
export {
  clearSavedInvitation,
  endGuestSession,
  findSavedGuestSession,
  saveInvitation,
  startGuestSession,
  useCurrentUser,
  useSession,
  useViewerId,
} from './session-store';
