import { useSelector } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { LogEntryForm } from './LogEntryForm';
import { useOpenedEntry } from './useOpenedEntry';
import { Headline } from '../../../components/Headline';
import { UnavailableEntryScreen } from '../../../components/record/UnavailableEntryScreen';
import { DoseCheck } from '../../../components/reminders/DoseCheck';
import { LimitWarning } from '../../../components/reminders/LimitWarning';
import { ScrollIntoView } from '../../../components/ScrollArea';
import { describeAlternatives } from '../../../domain/record/alternatives';
import { textSchema } from '../../../domain/record/fieldSchemas';
import { formatMedicineName } from '../../../domain/record/fieldTexts';
import { getIntakeTimestamp } from '../../../domain/record/lastIntake';
import { checkDose, findAsNeededMedicine } from '../../../domain/reminders/asNeeded';
import { resolveInstant } from '../../../domain/reminders/logTime';
import { useAllEntries } from '../../../hooks/record/useRecord';
import { useCheckedLog } from '../../../hooks/reminders/useCareLog';
import { useDoseCheck } from '../../../hooks/reminders/useDoseSync';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import { toClockTime, toLocalDate } from '../../../utils/dates';
import { joinLabels } from '../../../utils/joinLabels';

const formSchema = z.object({ amount: textSchema });

function EnteredDoseWarning({ form, medicineId, intakeId, initialInstant }) {
  const entries = useAllEntries();
  const now = useCurrentTime();
  const today = useToday();
  const date = useSelector(form.store, (state) => state.values.date);
  const time = useSelector(form.store, (state) => state.values.time);
  const instant = resolveInstant({ date, time }, { initialInstant, now });
  useCheckedLog(date);
  const exceededLimits = checkDose(entries, { medicineId, intakeId, instant }, today);
  return (
    exceededLimits.length > 0 && (
      <ScrollIntoView trigger={`${date} ${time}`}>
        <LimitWarning exceededLimits={exceededLimits} />
      </ScrollIntoView>
    )
  );
}

function getInitialInstant(intake, date) {
  if (intake) return new Date(getIntakeTimestamp(intake));
  return date ? toLocalDate(date, toClockTime(new Date())) : new Date();
}

/** Route parameters: the `entryId` to correct, or the `medicineId` and any past `date` of a new dose. */
export function IntakeEditorScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { careLog } = useServices();
  const entries = useAllEntries();
  const today = useToday();
  const { entry, value } = useOpenedEntry('intake', params.entryId);
  const [initialInstant] = useState(() => getInitialInstant(value, params.date));
  const checkStatus = useDoseCheck(!entry);
  const { medicineId } = value ?? params;
  const medicine = entries.medicine.get(medicineId);
  if (!entry && !medicine) return <UnavailableEntryScreen />;

  const medicineName =
    value?.medicineName || !medicine
      ? formatMedicineName({ name: value.medicineName, strength: value.strength })
      : describeAlternatives(medicine, formatMedicineName, t);
  const amounts = findAsNeededMedicine(entries, medicineId, today)?.amounts ?? [];
  const saveValues = (values) =>
    entry ? careLog.correctIntake(entry, values) : careLog.addIntake({ ...values, medicineId });
  return (
    <LogEntryForm
      kind="intake"
      entry={entry}
      entryText={entry && joinLabels(medicineName, value.amount)}
      personId={(value ?? medicine.value).personId}
      schema={formSchema}
      initialValues={{ amount: value?.amount ?? (amounts.length === 1 ? amounts[0] : '') }}
      initialInstant={initialInstant}
      saveValues={saveValues}
    >
      {(form, { isSaving }) => (
        <>
          <Headline
            title={t(`careLog.intake.${entry ? 'correct' : 'log'}`)}
            subtitle={medicineName}
          />
          <DoseCheck status={checkStatus} />
          {!isSaving && (
            <EnteredDoseWarning
              form={form}
              medicineId={medicineId}
              intakeId={entry?.id}
              initialInstant={initialInstant}
            />
          )}
          <form.AppField name="amount">
            {(field) => <field.TextField label={t('careLog.fields.amount')} returnKeyType="done" />}
          </form.AppField>
        </>
      )}
    </LogEntryForm>
  );
}
