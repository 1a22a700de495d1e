import AsyncStorage from '@react-native-async-storage/async-storage';

const ACCOUNT_KEY_PREFIX = 'account:';

/** The AsyncStorage key of a value that belongs to one account and is deleted at sign-out. */
export function buildAccountStorageKey(accountId: string, name: string): string {
  return `${ACCOUNT_KEY_PREFIX}${accountId}:${name}`;
}

export async function deleteOtherAccountsStorage(accountId: string | null): Promise<void> {
  const isOwnKey = (key: string) =>
    accountId !== null && key.startsWith(buildAccountStorageKey(accountId, ''));
  const keys = await AsyncStorage.getAllKeys();
  const otherKeys = keys.filter((key) => key.startsWith(ACCOUNT_KEY_PREFIX) && !isOwnKey(key));
  await Promise.all(otherKeys.map((key) => AsyncStorage.removeItem(key)));
}
