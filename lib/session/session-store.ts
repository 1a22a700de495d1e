import { create } from 'zustand';

import type { TokenPair } from '@/lib/api/generated/api.schemas';

type Session =
  { status: 'restoring' | 'signedOut'; tokens: null } | { status: 'signedIn'; tokens: TokenPair };

export const useSessionStore = create<Session>(() => ({ status: 'restoring', tokens: null }));

export function getTokens(): TokenPair | null {
  return useSessionStore.getState().tokens;
}

export function storeTokens(tokens: TokenPair): void {
  useSessionStore.setState({ status: 'signedIn', tokens });
}

export function endSession(): void {
  useSessionStore.setState({ status: 'signedOut', tokens: null });
}

/** Calls `listener` after each sign-out, forced or chosen. Stores with account data reset here. */
export function subscribeToSessionEnd(listener: () => void): () => void {
  return useSessionStore.subscribe((session, previousSession) => {
    if (previousSession.tokens && !session.tokens) listener();
  });
}
