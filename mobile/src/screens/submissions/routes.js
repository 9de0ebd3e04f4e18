export const SUBMISSION_ROUTES = [];
