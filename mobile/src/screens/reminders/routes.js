export const REMINDER_ROUTES = [];
