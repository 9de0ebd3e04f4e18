export const SYNC_ROUTES = [];
