import { PortalProvider } from '@gorhom/portal';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { View } from 'react-native';

import { AuthNavigator } from '@/app/navigation/auth-navigator';
import { SignedInRoot } from '@/app/navigation/signed-in-root';
import { useAccountQueryClient } from '@/hooks/session/use-account-query-client';
import { useColors } from '@/hooks/theme/use-colors';

export function AccountRoot({ accountId }: { accountId: string | null }) {
  const { background } = useColors();
  const queryClient = useAccountQueryClient(accountId);
  if (!queryClient) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer
        theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      >
        {/* A sheet hides its siblings from screen readers, so toasts must not be among them. */}
        <View collapsable={false} className="flex-1">
          <PortalProvider>
            {accountId === null ? <AuthNavigator /> : <SignedInRoot />}
          </PortalProvider>
        </View>
      </NavigationContainer>
    </QueryClientProvider>
  );
}
