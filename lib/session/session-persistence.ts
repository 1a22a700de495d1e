import type { TokenPair } from '@/lib/api/generated/api.schemas';
import type { TokenStorage } from '@/lib/device/token-storage';
import { endSession, storeTokens, useSessionStore } from '@/lib/session/session-store';

export async function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  // Android rejects the read if its keystore was reset; the user then signs in again.
  const serializedTokens = await tokenStorage.readTokens().catch(() => null);
  if (serializedTokens) storeTokens(JSON.parse(serializedTokens) as TokenPair);
  else endSession();
}

export function persistSessionChanges(tokenStorage: TokenStorage): () => void {
  return useSessionStore.subscribe(({ tokens }) => {
    void (tokens ? tokenStorage.writeTokens(JSON.stringify(tokens)) : tokenStorage.deleteTokens());
  });
}
