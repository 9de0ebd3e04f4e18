// Controls the preview's stand-in, dev/preview/adapters/notifications.js.

/** Sets the system's permission to 'granted' or 'denied'. The app sees it after a restart. */
export function setNotificationPermission(page, status) {
  return page.evaluate(
    (value) => localStorage.setItem('preview.notifications.permission', value),
    status,
  );
}

/** Returns the scheduled requests, each `{ id, title, body, data, trigger }`. */
export function listScheduledNotifications(page) {
  return page.evaluate(
    () => JSON.parse(localStorage.getItem('preview.notifications.requests')) ?? [],
  );
}
