import { useState } from 'react';
import { create } from 'zustand';

import type { SecureStorage } from '@/lib/adapters/storage';
import type { Schema } from '@/lib/api/api-error';

const STORAGE_KEY = 'session';
const INVITATION_STORAGE_KEY = 'invitation';

type User = Schema<'User'>;

export interface GuestSession {
  accessToken: string;
  guestId: string;
  displayName: string;
  consultationId: string;
}

/** What a guest needs to return to their consultation after a restart of the app. */
export interface SavedInvitation {
  token: string;
  expiresAt: string;
  guest: GuestSession;
}

interface SessionState {
  user: User | null;
  /** Used instead of the user's token while it is set. */
  guest: GuestSession | null;
  savedInvitation: SavedInvitation | null;
  accessToken: string | null;
  refreshToken: string | null;
  /** Whether the server, rather than the user, ended the last session. */
  hasExpired: boolean;
}

const signedOutState = { user: null, accessToken: null, refreshToken: null, hasExpired: false };

export const useSession = create<SessionState>(() => ({
  ...signedOutState,
  guest: null,
  savedInvitation: null,
}));

let secureStorage: SecureStorage | undefined;

async function readStoredValue<Value>(key: string): Promise<Value | null> {
  try {
    const storedJson = await secureStorage?.getItem(key);
    return storedJson ? (JSON.parse(storedJson) as Value) : null;
  } catch (error) {
    // The Keystore cannot decrypt an entry restored from another device's backup.
    console.warn(`The stored ${key} is unreadable; starting without it`, error);
    return null;
  }
}

/** Loads the stored session and invitation without a request, so the app starts offline. */
export async function restoreSession(storage: SecureStorage): Promise<void> {
  secureStorage = storage;
  const [session, savedInvitation] = await Promise.all([
    readStoredValue<Schema<'Session'>>(STORAGE_KEY),
    readStoredValue<SavedInvitation>(INVITATION_STORAGE_KEY),
  ]);
  if (session) useSession.setState({ user: session.user, refreshToken: session.refreshToken });
  useSession.setState({ savedInvitation });
}

/** Applies and stores new tokens, an updated user, or both. */
export async function saveSession(changes: Partial<Schema<'Session'>>): Promise<void> {
  useSession.setState({ ...changes, hasExpired: false });
  const { user, refreshToken } = useSession.getState();
  await secureStorage?.setItem(STORAGE_KEY, JSON.stringify({ user, refreshToken }));
}

export async function clearSession({ hasExpired }: { hasExpired: boolean }): Promise<void> {
  useSession.setState({ ...signedOutState, hasExpired });
  await secureStorage?.deleteItem(STORAGE_KEY);
}

export function startGuestSession(guest: GuestSession): void {
  useSession.setState({ guest });
}

export function endGuestSession(): void {
  useSession.setState({ guest: null });
  clearSavedInvitation();
}

/** A storage failure does not keep the guest out of the call: the emailed link still works. */
export async function saveInvitation(savedInvitation: SavedInvitation): Promise<void> {
  useSession.setState({ savedInvitation });
  await secureStorage
    ?.setItem(INVITATION_STORAGE_KEY, JSON.stringify(savedInvitation))
    .catch((error: unknown) => console.warn('Storing the invitation failed', error));
}

export function clearSavedInvitation(): void {
  if (!useSession.getState().savedInvitation) return;
  useSession.setState({ savedInvitation: null });
  secureStorage
    ?.deleteItem(INVITATION_STORAGE_KEY)
    .catch((error: unknown) => console.warn('Deleting the stored invitation failed', error));
}

/** Returns the session that this device got from `token` and has not ended, if there is one. */
export function findSavedGuestSession(token: string): GuestSession | undefined {
  const { savedInvitation } = useSession.getState();
  return savedInvitation?.token === token ? savedInvitation.guest : undefined;
}

/** Returns the signed-in user. During sign-out, a screen keeps its user until it unmounts. */
export function useCurrentUser(): User {
  const user = useSession((state) => state.user);
  const [initialUser] = useState(user);
  const currentUser = user ?? initialUser;
  if (!currentUser) throw new Error('useCurrentUser requires a signed-in user');
  return currentUser;
}

/** Returns the ID by which the server knows this client: the guest's, else the user's. */
export function getViewerId({ guest, user } = useSession.getState()): string | undefined {
  return guest?.guestId ?? user?.id;
}

export function useViewerId(): string | undefined {
  return useSession(getViewerId);
}
