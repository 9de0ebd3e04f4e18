import { useTranslation } from 'react-i18next';

import { describeName } from '../../domain/record/alternatives';
import { stopDosage } from '../../domain/record/dosageEnds';
import { buildChangeSave } from '../../domain/record/saves';
import { toCalendarDate } from '../../utils/dates';
import { showToast } from '../toasts';
import { useConfirmation } from '../useConfirmation';
import { useMutationWithErrorToast } from '../useMutationWithErrorToast';
import { useServices } from '../useServices';

/**
 * A mutation that asks, and then stops `{ medicine, schedules }`, or the medicine itself if
 * `schedules` is empty. With `isLeavingPlan` they also leave their plan.
 */
export function useStopMedicine({ onStopped } = {}) {
  const { t } = useTranslation();
  const { record } = useServices();
  const requestConfirmation = useConfirmation();

  return useMutationWithErrorToast(async ({ medicine, schedules, isLeavingPlan = false }) => {
    const name = describeName(medicine, t);
    const textKey = isLeavingPlan ? 'medicines.removal' : 'medicines.stop';
    const isConfirmed = await requestConfirmation({
      title: t(`${textKey}.question`, { name }),
      message: t(`${textKey}.message`),
      confirmLabel: t(`${textKey}.confirm`),
    });
    if (!isConfirmed) return;

    const today = toCalendarDate(new Date());
    const buildStop = (schedule) =>
      buildChangeSave(schedule, {
        dosage: stopDosage(schedule.value.dosage, today),
        ...(isLeavingPlan && { planId: null }),
      });
    await record.saveEntries(
      schedules.length > 0
        ? schedules.map(buildStop)
        : [buildChangeSave(medicine, { stoppedOn: today })],
    );
    showToast({ title: t(`${textKey}.done`, { name }) });
    onStopped?.();
  });
}
