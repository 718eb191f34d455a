const INITIAL_RETRY_DELAY_MS = 1_000;
export const MAX_RETRY_DELAY_MS = 30_000;

/** Doubles from 1 s, for `retryCount` 0, up to `MAX_RETRY_DELAY_MS`. */
export function computeRetryDelayMs(retryCount: number): number {
  return Math.min(INITIAL_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
}
