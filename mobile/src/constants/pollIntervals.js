// Live events update visits and prescriptions at once. Polling covers an event that was missed.
export const ACTIVE_POLL_INTERVAL_MS = 5000;
export const IDLE_POLL_INTERVAL_MS = 60_000;
