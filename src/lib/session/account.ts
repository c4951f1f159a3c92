import { api, type Schema } from '@/lib/api';

import { clearSavedInvitation, clearSession, saveSession, useSession } from './session-store';

interface SignOutHandler {
  countUnsentMessages?: () => number;
  hasUnsavedHomework?: () => boolean;
  clearData: () => Promise<void> | void;
}

const signOutHandlers = new Set<SignOutHandler>();

/** Registers data to erase when the user signs out. An expired session keeps that data. */
export function registerSignOutHandler(handler: SignOutHandler): () => void {
  signOutHandlers.add(handler);
  return () => void signOutHandlers.delete(handler);
}

export function countUnsentMessages(): number {
  return [...signOutHandlers].reduce(
    (total, handler) => total + (handler.countUnsentMessages?.() ?? 0),
    0,
  );
}

export function hasUnsavedHomework(): boolean {
  return [...signOutHandlers].some((handler) => handler.hasUnsavedHomework?.());
}

export async function signIn(credentials: Schema<'Credentials'>): Promise<void> {
  await saveSession(await api.post('/auth/sign-in', { body: credentials }));
}

/** Signs out locally even when the server cannot be told; the unused token then expires. */
export async function signOut(): Promise<void> {
  const { refreshToken } = useSession.getState();
  await Promise.allSettled([...signOutHandlers].map(async (handler) => handler.clearData()));
  clearSavedInvitation();
  await clearSession({ hasExpired: false });
  if (refreshToken) api.post('/auth/sign-out', { body: { refreshToken } }).catch(() => undefined);
}

/** Stores the server's copy of `user`, unless that user has signed out since the request. */
export async function saveUser(user: Schema<'User'>): Promise<void> {
  if (useSession.getState().user?.id === user.id) await saveSession({ user });
}

export async function updateProfile(changes: Schema<'ProfileUpdate'>): Promise<void> {
  await saveUser(await api.patch('/me', { body: changes }));
}
