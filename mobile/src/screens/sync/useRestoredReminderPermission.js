import { listEntries } from '../../domain/record/entries';
import { isSwitchedOn } from '../../domain/record/schedules';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useServices } from '../../hooks/useServices';

/** Restored reminders pass no editor, which otherwise requests the permission. */
export function useRestoredReminderPermission() {
  const { record } = useServices();
  const { request: permissionRequest } = useNotificationPermission();
  return function requestPermission() {
    const reminders = listEntries(record.store.getState().entries, ['reminder', 'schedule']);
    if (reminders.some(isSwitchedOn)) permissionRequest.mutate();
  };
}
