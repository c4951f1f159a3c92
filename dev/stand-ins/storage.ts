import type { SecureStorage } from '@/lib/adapters/storage';

export const SECURE_STORAGE_PREFIX = 'klasno.dev.secure.';

/** Unencrypted localStorage in place of the Keychain and the Keystore. */
export const storageStandIn: SecureStorage = {
  getItem: async (key) => localStorage.getItem(SECURE_STORAGE_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(SECURE_STORAGE_PREFIX + key, value),
  deleteItem: async (key) => localStorage.removeItem(SECURE_STORAGE_PREFIX + key),
};
