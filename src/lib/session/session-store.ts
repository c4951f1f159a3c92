import { useState } from 'react';
import { create } from 'zustand';

import type { SecureStorage } from '@/lib/adapters/storage';
import type { Schema } from '@/lib/api/api-error';

const STORAGE_KEY = 'session';

type User = Schema<'User'>;

export interface GuestSession {
  accessToken: string;
  guestId: string;
  displayName: string;
  consultationId: string;
}

interface SessionState {
  user: User | null;
  /** Kept in memory only, and used instead of the user's token while it is set. */
  guest: GuestSession | null;
  accessToken: string | null;
  refreshToken: string | null;
  /** Whether the server, rather than the user, ended the last session. */
  hasExpired: boolean;
}

const signedOutState = { user: null, accessToken: null, refreshToken: null, hasExpired: false };

export const useSession = create<SessionState>(() => ({ ...signedOutState, guest: null }));

let secureStorage: SecureStorage | undefined;

/** Loads the stored session without a request, so the app starts offline. */
export async function restoreSession(storage: SecureStorage): Promise<void> {
  secureStorage = storage;
  try {
    const storedJson = await storage.getItem(STORAGE_KEY);
    if (!storedJson) return;
    const { user, refreshToken } = JSON.parse(storedJson) as Schema<'Session'>;
    useSession.setState({ user, refreshToken });
  } catch (error) {
    // The Keystore cannot decrypt an entry restored from another device's backup.
    console.warn('The stored session is unreadable; starting signed out', error);
  }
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
export function useViewerId(): string | undefined {
  return useSession((state) => state.guest?.guestId ?? state.user?.id);
}
