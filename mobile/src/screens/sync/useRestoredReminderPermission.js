import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useServices } from '../../hooks/useServices';

/** Restored reminders bypass `useSaveReminder`, which otherwise requests the permission. */
export function useRestoredReminderPermission() {
  const { record } = useServices();
  const { request: permissionRequest } = useNotificationPermission();
  return function requestPermission() {
    const reminders = [...record.store.getState().entries.reminder.values()];
    if (reminders.some(({ value }) => value.isActive)) permissionRequest.mutate();
  };
}
