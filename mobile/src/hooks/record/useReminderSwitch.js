import { buildChangeSave } from '../../domain/record/saves';
import { useMutationWithErrorToast } from '../useMutationWithErrorToast';
import { useNotificationRequest } from '../useNotificationRequest';
import { useServices } from '../useServices';

/** The notification switch of an appointment or a schedule. It ignores changes while one is saving. */
export function useReminderSwitch(entry) {
  const { record } = useServices();
  const permissionRequest = useNotificationRequest();
  const fieldName = entry.kind === 'schedule' ? 'isNotifying' : 'isActive';
  const { mutate, isPending } = useMutationWithErrorToast(async (isOn) => {
    await record.saveEntry(buildChangeSave(entry, { [fieldName]: isOn }));
    if (isOn) permissionRequest.mutate();
  });
  return {
    isOn: entry.value[fieldName],
    setIsOn(isOn) {
      if (!isPending) mutate(isOn);
    },
  };
}
