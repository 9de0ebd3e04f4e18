import { usePermission } from './usePermission';
import { useServices } from './useServices';

/** Returns `{ permission, request }` as `usePermission` does. */
export function useNotificationPermission() {
  const { notifications } = useServices().adapters;
  return usePermission({
    name: 'notification',
    getPermission: notifications.getPermission,
    requestPermission: notifications.requestPermission,
  });
}
