import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Polls `getResult` and returns its first truthy result. */
export async function waitUntil(getResult, { description, timeoutMs }) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const result = await getResult();
    if (result) return result;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Exceeded timeoutMs=${timeoutMs} waiting for ${description}`);
}
