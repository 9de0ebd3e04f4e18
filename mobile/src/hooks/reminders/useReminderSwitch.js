import { useSaveReminder } from './useSaveReminder';
import { useMutationWithErrorToast } from '../useMutationWithErrorToast';

/** Returns `setActive(isActive)` for a reminder entry. It ignores calls while one is saving. */
export function useReminderSwitch(reminder) {
  const saveReminder = useSaveReminder();
  const { mutate, isPending } = useMutationWithErrorToast((isActive) =>
    saveReminder({ ...reminder, value: { ...reminder.value, isActive } }),
  );
  return function setActive(isActive) {
    if (!isPending) mutate(isActive);
  };
}
