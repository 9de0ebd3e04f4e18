import CirclePause from 'lucide-react-native/icons/circle-pause';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { describeName } from '../../../domain/record/alternatives';
import { isRunning } from '../../../domain/record/medication';
import { useEntry } from '../../../hooks/record/useRecord';
import { useStopMedicine } from '../../../hooks/record/useStopMedicine';
import { useConfirmedDeletion } from '../../../hooks/useConfirmedDeletion';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';

/** Deletes a schedule that was entered by mistake. */
export function DeleteScheduleButton({ schedule, onDeleted }) {
  const { t } = useTranslation();
  const { recordDrafts } = useServices();
  const name = describeName(useEntry('medicine', schedule.value.medicineId), t);
  const { confirmDeletion, isPending } = useConfirmedDeletion({
    deleteEntry: () => recordDrafts.deleteEntryWithDrafts(schedule),
    successMessage: t('medicines.deletion.done'),
    onDeleted,
  });
  const question = {
    title: t('medicines.deletion.question', { name }),
    message: t('medicines.deletion.message'),
  };
  return (
    <IconButton
      icon={Trash}
      label={t('medicines.deletion.action')}
      isBusy={isPending}
      onPress={() => confirmDeletion(question)}
    />
  );
}

export function StopScheduleButton({ schedule, onStopped }) {
  const { t } = useTranslation();
  const today = useToday();
  const medicine = useEntry('medicine', schedule.value.medicineId);
  const stop = useStopMedicine({ onStopped });
  const stopSchedule = (isLeavingPlan) =>
    stop.mutate({ medicine, schedules: [schedule], isLeavingPlan });
  return (
    <>
      {isRunning(schedule, today) && (
        <Button
          variant="link"
          icon={CirclePause}
          label={t('medicines.stop.action')}
          onPress={() => stopSchedule(false)}
        />
      )}
      {schedule.value.planId && (
        <Button
          variant="dangerLink"
          label={t('medicines.removal.action')}
          onPress={() => stopSchedule(true)}
        />
      )}
    </>
  );
}
