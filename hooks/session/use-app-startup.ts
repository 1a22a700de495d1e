import Ionicons from '@expo/vector-icons/Ionicons';
import { Archivo_700Bold } from '@expo-google-fonts/archivo/700Bold';
import { Archivo_800ExtraBold } from '@expo-google-fonts/archivo/800ExtraBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { setApiBaseUrl } from '@/lib/api/client';
import type { Services } from '@/lib/device/services';
import { restorePendingLink, subscribeToLinks } from '@/lib/navigation/pending-link-store';
import { connectSavedFiles } from '@/lib/offline/saved-files';
import { persistSessionChanges, restoreSession } from '@/lib/session/session-persistence';
import { subscribeToSessionEnd, useSessionStore } from '@/lib/session/session-store';
import { applyLanguagePreference, restoreLanguagePreference } from '@/lib/settings/language-store';

const FONTS = {
  ...Ionicons.font,
  Archivo_700Bold,
  Archivo_800ExtraBold,
  Inter_400Regular,
  Inter_600SemiBold,
};

function subscribeToAppState(): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    // Android does not restart the app when the phone's language changes.
    if (state === 'active') void applyLanguagePreference();
    focusManager.setFocused(state !== 'background');
  });
  return () => subscription.remove();
}

/** Connects the services to the app's stores. Returns true once the first screen can render. */
export function useAppStartup({
  apiBaseUrl,
  fileStorage,
  networkStatus,
  tokenStorage,
}: Services): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isRestoring = useSessionStore((session) => session.status === 'restoring');
  const [isLanguageRestored, setIsLanguageRestored] = useState(false);

  useEffect(() => {
    setApiBaseUrl(apiBaseUrl);
    const unsubscribers = [
      connectSavedFiles(fileStorage),
      networkStatus.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
      persistSessionChanges(tokenStorage),
      subscribeToAppState(),
      subscribeToLinks(),
      // The cache holds the covers of private shoots.
      subscribeToSessionEnd(() => void Image.clearDiskCache()),
    ];
    void restoreLanguagePreference().finally(() => setIsLanguageRestored(true));
    void restorePendingLink();
    void restoreSession(tokenStorage);
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [apiBaseUrl, fileStorage, networkStatus, tokenStorage]);

  return (areFontsLoaded || fontError !== null) && isLanguageRestored && !isRestoring;
}
