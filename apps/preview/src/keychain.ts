import type { Keychain } from '@tracker/client';

const STORAGE_KEY = 'solo-tracker.tokens';

export const keychain: Keychain = {
  getSecret: async () => localStorage.getItem(STORAGE_KEY),
  setSecret: async (secret) => localStorage.setItem(STORAGE_KEY, secret),
  removeSecret: async () => localStorage.removeItem(STORAGE_KEY),
};
