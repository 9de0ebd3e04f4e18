export const MAILBOX_ROUTES = [];

export const NOTIFICATION_ROUTES = [];
