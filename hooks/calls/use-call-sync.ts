import { useCallDays, useUpcomingCalls } from '@/hooks/calls/use-calls';

/** Keeps the queries behind the call cards loaded, so that they can be read offline. */
export function useCallSync(shootId: string): void {
  useUpcomingCalls();
  useCallDays(shootId);
}
