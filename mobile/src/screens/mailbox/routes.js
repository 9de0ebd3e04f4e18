export const MAILBOX_ROUTES = [];
