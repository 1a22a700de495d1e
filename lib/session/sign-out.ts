import { logOut } from '@/lib/api/generated/auth';
import { endSession, getTokens } from '@/lib/session/session-store';

/** Signs out at once, also offline. The server session then expires, with no token left to use it. */
export function signOut(): void {
  const tokens = getTokens();
  endSession();
  if (tokens) logOut({ refresh_token: tokens.refresh_token }).catch(() => undefined);
}
