export * from './account';
export {
  clearSavedInvitation,
  endGuestSession,
  findSavedGuestSession,
  getViewerId,
  type GuestSession,
  saveInvitation,
  startGuestSession,
  useCurrentUser,
  useSession,
  useViewerId,
} from './session-store';
