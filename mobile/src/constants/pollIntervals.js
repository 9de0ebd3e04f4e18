// Live events update visits and prescriptions. A visit that is under way also polls, because
// `liveUpdates` needs up to a minute to notice a dead WebSocket.
export const ACTIVE_POLL_INTERVAL_MS = 5000;
// No second event follows a refetch that failed.
export const RETRY_POLL_INTERVAL_MS = 60_000;
