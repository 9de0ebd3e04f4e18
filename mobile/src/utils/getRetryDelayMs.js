const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 45_000;

/** Exponential backoff, with up to 25% jitter so that clients do not retry in step. */
export function getRetryDelayMs(failureCount) {
  const delayMs = Math.min(BASE_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return Math.round(delayMs * (1 - Math.random() / 4));
}
