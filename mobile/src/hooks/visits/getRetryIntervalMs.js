import { RETRY_POLL_INTERVAL_MS } from '../../constants/pollIntervals';

/** A `refetchInterval` that repeats a query only while it fails with a transient error. */
export function getRetryIntervalMs({ state: { error } }) {
  return error && !error.isPermanent ? RETRY_POLL_INTERVAL_MS : false;
}
