import AsyncStorage from '@react-native-async-storage/async-storage';

import { tokenStorage } from '@/lib/device/token-storage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => keychain.set(key, value),
    deleteItemAsync: async (key: string) => keychain.delete(key),
  };
});

beforeEach(async () => {
  await tokenStorage.readTokens();
  await tokenStorage.writeTokens('stored tokens');
});

test('tokens are read at the next launch', async () => {
  expect(await tokenStorage.readTokens()).toBe('stored tokens');
});

test('deleted tokens are not read', async () => {
  await tokenStorage.deleteTokens();

  expect(await tokenStorage.readTokens()).toBeNull();
});

test('tokens of a previous installation are discarded', async () => {
  await AsyncStorage.clear();

  expect(await tokenStorage.readTokens()).toBeNull();
});
