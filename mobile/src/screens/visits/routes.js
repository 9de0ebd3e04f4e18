export const VISIT_ROUTES = [];
