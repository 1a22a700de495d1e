import AsyncStorage from '@react-native-async-storage/async-storage';
import { addEventListener, getInitialURL } from 'expo-linking';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { buildNavigationAction, extractAppPath } from '@/lib/navigation/linking';

/** A link waiting for the signed-in navigator. It survives registration and an app restart. */
export const usePendingLinkStore = create(
  persist<{ path: string | null }>(() => ({ path: null }), {
    name: 'pending-link',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function openAppPath(path: string): void {
  if (buildNavigationAction(path)) usePendingLinkStore.setState({ path });
}

/** Loads the stored link, then lets the link that launched the app replace it. */
export async function restorePendingLink(): Promise<void> {
  await usePendingLinkStore.persist.rehydrate();
  const url = await getInitialURL();
  if (url) openAppPath(extractAppPath(url));
}

export function subscribeToLinks(): () => void {
  const subscription = addEventListener('url', ({ url }) => openAppPath(extractAppPath(url)));
  return () => subscription.remove();
}
