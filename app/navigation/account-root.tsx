import { PortalProvider } from '@gorhom/portal';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';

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
        <PortalProvider>{accountId === null ? <AuthNavigator /> : <SignedInRoot />}</PortalProvider>
      </NavigationContainer>
    </QueryClientProvider>
  );
}
