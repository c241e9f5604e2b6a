import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../deviceInterfaces';

const TOKEN_KEY = 'sessionToken';

// Background sync runs while an iPhone is locked, when the default accessibility denies reads.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  // A value restored from an Android backup cannot be decrypted, which is equivalent to being signed out.
  loadToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS).catch(() => null),
  saveToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
