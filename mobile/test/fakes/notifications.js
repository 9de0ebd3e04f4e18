export const NOTIFICATION_PERMISSIONS = {
  undetermined: { granted: false, canAskAgain: true },
  granted: { granted: true, canAskAgain: true },
  denied: { granted: false, canAskAgain: false },
};

/**
 * `requests` holds what is scheduled. A test may set `permission`, and `permissionAnswer` for the
 * user's answer to the system dialog.
 */
export function createFakeNotifications() {
  let tapListener = null;
  let launchTap = null;

  const notifications = {
    requests: [],
    permission: NOTIFICATION_PERMISSIONS.granted,
    permissionAnswer: NOTIFICATION_PERMISSIONS.granted,
    needsExactAlarmPermission: false,

    getPermission: async () => notifications.permission,
    async requestPermission() {
      if (notifications.permission === NOTIFICATION_PERMISSIONS.undetermined) {
        notifications.permission = notifications.permissionAnswer;
      }
      return notifications.permission;
    },
    async replaceRequests(requests) {
      notifications.requests = requests;
    },
    async removeAll() {
      notifications.requests = [];
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchTap) listener(launchTap);
      launchTap = null;
      return () => {
        tapListener = null;
      };
    },

    /** Taps a notification with `data`. While the app is not running, the tap waits for its launch. */
    emitTap(data) {
      if (tapListener) tapListener(data);
      else launchTap = data;
    },
  };
  return notifications;
}
