import '@/global.css';

import { onlineManager } from '@tanstack/react-query';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AccountRoot } from '@/app/navigation/account-root';
import { ConfirmationHost } from '@/components/ui/confirmation-host';
import { ErrorBoundary } from '@/components/ui/error-boundary';
import { ThemeScope } from '@/components/ui/theme-scope';
import { ToastHost } from '@/components/ui/toast-host';
import { useAppStartup } from '@/hooks/session/use-app-startup';
import { type Services, ServicesContext } from '@/lib/device/services';
import { i18n } from '@/lib/i18n/i18n';
import { createQueryPersister } from '@/lib/query/query-persister';
import { useSessionStore } from '@/lib/session/session-store';

void preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const isReady = useAppStartup(services);
  const accountId = useSessionStore((session) => session.tokens?.account_id ?? null);

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  // Cached data that breaks a screen would break it again at each restart. Offline it is the only copy.
  async function discardCache(): Promise<void> {
    if (accountId && onlineManager.isOnline()) await createQueryPersister(accountId).removeClient();
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ServicesContext value={services}>
              <ThemeScope className="flex-1 bg-background">
                <StatusBar style="auto" />
                <ErrorBoundary onRestart={discardCache}>
                  {/* The key discards every screen and cache when the account changes. */}
                  {isReady && <AccountRoot key={accountId} accountId={accountId} />}
                </ErrorBoundary>
                <ToastHost />
                <ConfirmationHost />
              </ThemeScope>
            </ServicesContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
