import AsyncStorage from '@react-native-async-storage/async-storage';

import type { ProfileFormValues } from '@/lib/profiles/profile-form';
import { buildAccountStorageKey } from '@/lib/session/account-storage';

/** Only the edited fields, so that an old draft never reverts a change made on another phone. */
export type ProfileDraft = Partial<ProfileFormValues>;

const STORAGE_NAME = 'profile-draft';

export function isDraftEmpty(draft: ProfileDraft): boolean {
  return Object.keys(draft).length === 0;
}

export async function readDraft(accountId: string): Promise<ProfileDraft> {
  const json = await AsyncStorage.getItem(buildAccountStorageKey(accountId, STORAGE_NAME));
  return JSON.parse(json ?? '{}') as ProfileDraft;
}

export function writeDraft(accountId: string, draft: ProfileDraft): Promise<void> {
  return AsyncStorage.setItem(
    buildAccountStorageKey(accountId, STORAGE_NAME),
    JSON.stringify(draft),
  );
}
