export const RECORD_ROUTES = [];
