import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '@/lib/api/generated/api.schemas';
import { getDeviceLanguage, i18n } from '@/lib/i18n/i18n';

export type LanguagePreference = Language | 'device';

/** Each name is in its own language, so that it is recognizable whatever the current one. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', fr: 'Français' };

/** A setting of the phone, not of an account, so it survives sign-out. */
export const useLanguageStore = create(
  persist<{ preference: LanguagePreference }>(() => ({ preference: 'device' }), {
    name: 'language',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export async function applyLanguagePreference(): Promise<void> {
  const { preference } = useLanguageStore.getState();
  const language = preference === 'device' ? getDeviceLanguage() : preference;
  if (language !== i18n.language) await i18n.changeLanguage(language);
}

export function setLanguagePreference(preference: LanguagePreference): void {
  useLanguageStore.setState({ preference });
  void applyLanguagePreference();
}

export async function restoreLanguagePreference(): Promise<void> {
  await useLanguageStore.persist.rehydrate();
  await applyLanguagePreference();
}
