export const PIN_LENGTH = 6;
export const MAX_PIN_ATTEMPT_COUNT = 5;
export const IDLE_TIMEOUT_MS = 15 * 60_000;
