import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

export function useDoseActions(dose) {
  const { reminders } = useServices();
  const taking = useAction(() => reminders.markDose(dose, 'taken'), {
    onSuccess() {
      notificationAsync(NotificationFeedbackType.Success);
    },
  });
  const skipping = useAction(() => reminders.markDose(dose, 'skipped'));
  const snoozing = useAction((untilDate) => reminders.snoozeDose(dose, untilDate));
  const undoing = useAction(() => reminders.undoMark(dose));

  return {
    takeDose: taking.mutate,
    skipDose: skipping.mutate,
    snoozeDose: snoozing.mutate,
    undoMark: undoing.mutate,
  };
}
