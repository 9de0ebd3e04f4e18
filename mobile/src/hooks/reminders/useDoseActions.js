import { useNavigation } from '@react-navigation/native';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { useMarkDevices } from './useDoseSync';
import { isTakenOrSkipped } from '../../domain/reminders/marks';
import { useConfirmation } from '../useConfirmation';
import { useFormatters } from '../useFormatters';
import { useMutationWithErrorToast } from '../useMutationWithErrorToast';
import { useServices } from '../useServices';

/** Resolves to true without a question only for the dose's sole mark, if this phone made it. */
function useRemovalConfirmation(dose) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { isOwnMark, getDeviceLabel } = useMarkDevices();
  const requestConfirmation = useConfirmation();

  return async function confirmRemoval(mark) {
    if (isOwnMark(mark) && (dose.marks.length === 1 || !isTakenOrSkipped(dose))) return true;
    return requestConfirmation({
      title: t(mark.deviceName ? 'reminders.marks.removal.title' : 'reminders.marks.remove', {
        deviceName: getDeviceLabel(mark),
      }),
      message: t('reminders.marks.removal.message', { time: formatDateTime(mark.markedAt) }),
      confirmLabel: t('reminders.marks.removal.confirm'),
    });
  };
}

export function useDoseActions(dose) {
  const navigation = useNavigation();
  const { reminders } = useServices();
  const confirmRemoval = useRemovalConfirmation(dose);
  const takeMutation = useMutationWithErrorToast(
    (option) => reminders.markDose({ ...dose, ...option }, 'taken'),
    {
      onSuccess() {
        notificationAsync(NotificationFeedbackType.Success);
      },
    },
  );
  const skipMutation = useMutationWithErrorToast(() => reminders.markDose(dose, 'skipped'));
  const snoozeMutation = useMutationWithErrorToast((untilDate) =>
    reminders.snoozeDose(dose, untilDate),
  );
  const undoMutation = useMutationWithErrorToast(async (mark) => {
    if (await confirmRemoval(mark)) await reminders.undoMark(dose, mark);
  });

  return {
    /** `option` is one of a disputed dose's `options`. A second mark would read as a second dose. */
    takeDose(option) {
      if (!takeMutation.isPending) takeMutation.mutate(option);
    },
    skipDose: skipMutation.mutate,
    snoozeDose: snoozeMutation.mutate,
    correctMark: ({ id }) => navigation.navigate('IntakeEditor', { entryId: id }),
    undoMark: undoMutation.mutate,
  };
}
