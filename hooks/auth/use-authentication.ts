import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Credentials, Registration, TokenPair } from '@/lib/api/generated/api.schemas';
import { logIn, registerAccount } from '@/lib/api/generated/auth';
import { storeTokens } from '@/lib/session/session-store';

export function useSignIn(): UseMutationResult<TokenPair, Error, Credentials> {
  return useMutation({ mutationFn: (credentials) => logIn(credentials), onSuccess: storeTokens });
}

export function useRegistration(): UseMutationResult<TokenPair, Error, Registration> {
  return useMutation({
    mutationFn: (registration) => registerAccount(registration),
    onSuccess: storeTokens,
  });
}
