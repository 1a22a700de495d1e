import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';

import { AuthNavigator } from '@/app/navigation/auth-navigator';
import { SignedInRoot } from '@/app/navigation/signed-in-root';
import { OverlayHost } from '@/components/ui/overlay';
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
        <OverlayHost>{accountId === null ? <AuthNavigator /> : <SignedInRoot />}</OverlayHost>
      </NavigationContainer>
    </QueryClientProvider>
  );
}
