import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

import { useMutationWithErrorToast } from '../useMutationWithErrorToast';
import { useServices } from '../useServices';

export function useDoseActions(dose) {
  const { reminders } = useServices();
  const taking = useMutationWithErrorToast(() => reminders.markDose(dose, 'taken'), {
    onSuccess() {
      notificationAsync(NotificationFeedbackType.Success);
    },
  });
  const skipping = useMutationWithErrorToast(() => reminders.markDose(dose, 'skipped'));
  const snoozing = useMutationWithErrorToast((untilDate) => reminders.snoozeDose(dose, untilDate));
  const undoing = useMutationWithErrorToast(() => reminders.undoMark(dose));

  return {
    takeDose: taking.mutate,
    skipDose: skipping.mutate,
    snoozeDose: snoozing.mutate,
    undoMark: undoing.mutate,
  };
}
