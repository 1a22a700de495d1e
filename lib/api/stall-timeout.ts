import { createClientError } from '@/lib/api/api-error';

/**
 * Runs `transfer`, and aborts it after `timeoutMs` without a call to `reportProgress`.
 * The request timeout covers a whole call, which a large file exceeds.
 */
export async function runWithStallTimeout<Result>(
  { timeoutMs, signal }: { timeoutMs: number; signal?: AbortSignal },
  transfer: (signal: AbortSignal, reportProgress: () => void) => Promise<Result>,
): Promise<Result> {
  if (signal?.aborted) throw createClientError('cancelled');
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  signal?.addEventListener('abort', abortTransfer);
  let stallTimer = setTimeout(abortTransfer, timeoutMs);
  try {
    return await transfer(controller.signal, () => {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(abortTransfer, timeoutMs);
    });
  } catch (error) {
    if (!controller.signal.aborted) throw error;
    throw createClientError(signal?.aborted ? 'cancelled' : 'timeout');
  } finally {
    clearTimeout(stallTimer);
  }
}
