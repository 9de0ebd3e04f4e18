import { usePermission } from './usePermission';
import { useServices } from './useServices';

/** Returns `{ permission, request }` as `usePermission` does. */
export function useNotificationPermission() {
  const { adapters, notificationScheduler } = useServices();
  return usePermission({
    name: 'notification',
    getPermission: adapters.notifications.getPermission,
    requestPermission: notificationScheduler.requestPermission,
  });
}
