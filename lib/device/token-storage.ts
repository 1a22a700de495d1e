import * as SecureStore from 'expo-secure-store';

export interface TokenStorage {
  readTokens: () => Promise<string | null>;
  writeTokens: (serializedTokens: string) => Promise<void>;
  deleteTokens: () => Promise<void>;
}

const KEY = 'tokens';
// The default accessibility fails when iOS launches the app while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  readTokens: () => SecureStore.getItemAsync(KEY, OPTIONS),
  writeTokens: (serializedTokens) => SecureStore.setItemAsync(KEY, serializedTokens, OPTIONS),
  deleteTokens: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
