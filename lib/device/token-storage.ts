import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

export interface TokenStorage {
  readTokens: () => Promise<string | null>;
  writeTokens: (serializedTokens: string) => Promise<void>;
  deleteTokens: () => Promise<void>;
}

const TOKENS_KEY = 'tokens';
// Deleting the app on iOS erases AsyncStorage but not the Keychain.
const HAS_LAUNCHED_KEY = 'has-launched';
// The default accessibility fails when iOS launches the app while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function deleteTokens(): Promise<void> {
  return SecureStore.deleteItemAsync(TOKENS_KEY, OPTIONS);
}

/** Discards the tokens of a previous installation. */
async function readTokens(): Promise<string | null> {
  if ((await AsyncStorage.getItem(HAS_LAUNCHED_KEY)) === null) {
    await deleteTokens();
    await AsyncStorage.setItem(HAS_LAUNCHED_KEY, 'true');
  }
  return SecureStore.getItemAsync(TOKENS_KEY, OPTIONS);
}

export const tokenStorage: TokenStorage = {
  readTokens,
  writeTokens: (serializedTokens) =>
    SecureStore.setItemAsync(TOKENS_KEY, serializedTokens, OPTIONS),
  deleteTokens,
};
