import { useNavigation } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { describeName } from '../../../domain/record/alternatives';
import { describeDosage } from '../../../domain/record/describeDosage';
import { resumeDosage } from '../../../domain/record/dosageEnds';
import { listLastSchedules } from '../../../domain/record/medication';
import { buildChangeSave } from '../../../domain/record/saves';
import { useTextContext } from '../../../hooks/record/useRecordViews';
import { useStopMedicine } from '../../../hooks/record/useStopMedicine';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useMutationWithErrorToast } from '../../../hooks/useMutationWithErrorToast';
import { useServices } from '../../../hooks/useServices';

/** The user checks one dosage in its editor, and several in a question that resumes them all. */
function ResumeButton({ medicine, pastSchedules }) {
  const navigation = useNavigation();
  const context = useTextContext();
  const { t, today } = context;
  const { record } = useServices();
  const requestConfirmation = useConfirmation();
  const saving = useMutationWithErrorToast((saves) => record.saveEntries(saves));
  const schedules = listLastSchedules(pastSchedules, today);
  // A course that ran out is not resumed: the next one is a new dosage.
  if (schedules.some(({ value }) => !value.dosage.stoppedOn)) return null;

  async function resumeSchedules() {
    const saves = schedules.map((schedule) =>
      buildChangeSave(schedule, { dosage: resumeDosage(schedule.value.dosage) }),
    );
    const dosageTexts = saves.map(({ value }) => describeDosage(value.dosage, context));
    const isConfirmed = await requestConfirmation({
      title: t('medicines.resumption.question', { name: describeName(medicine, t) }),
      message: [t('medicines.resumption.message'), ...dosageTexts].join('\n\n'),
      confirmLabel: t('medicines.resumption.confirm'),
      variant: 'primary',
    });
    if (isConfirmed) saving.mutate(saves);
  }

  function resumeMedicine() {
    if (schedules.length > 1) resumeSchedules();
    else if (schedules.length === 1)
      navigation.navigate('ScheduleEditor', { entryId: schedules[0].id });
    else saving.mutate([buildChangeSave(medicine, { stoppedOn: null })]);
  }

  return (
    <Button
      variant="link"
      icon={CirclePlay}
      label={t('medicines.resume')}
      onPress={resumeMedicine}
    />
  );
}

/** `medication` is the result of `getMedication`. */
export function StopOrResumeButton({ medicine, medication }) {
  const { t } = useTranslation();
  const stop = useStopMedicine();
  const { isCurrent, runningSchedules, pastSchedules } = medication;
  if (!isCurrent) return <ResumeButton medicine={medicine} pastSchedules={pastSchedules} />;
  // Stopping would reach only one of a disputed schedule's dosages.
  if (runningSchedules.some(({ isConflicted }) => isConflicted)) return null;
  return (
    <Button
      variant="link"
      icon={CirclePause}
      label={t('medicines.stop.action')}
      onPress={() => stop.mutate({ medicine, schedules: runningSchedules })}
    />
  );
}
