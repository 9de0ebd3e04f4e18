import { useNavigation } from '@react-navigation/native';
import { useSelector } from '@tanstack/react-form';
import { addMonths } from 'date-fns/addMonths';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { EntryEditor } from './EntryEditor';
import { DateField } from '../../../components/form/DateField';
import { useFormContext } from '../../../components/form/formContext';
import { SuggestedTextField } from '../../../components/record/SuggestedTextField';
import { SuggestionChips } from '../../../components/record/SuggestionChips';
import { Text } from '../../../components/Text';
import { requiredTextSchema } from '../../../domain/record/fieldSchemas';
import { KINDS } from '../../../domain/record/kinds';
import { useEntry } from '../../../hooks/record/useRecord';
import { showToast } from '../../../hooks/toasts';
import { useToday } from '../../../hooks/useToday';
import { toCalendarDate, toLocalDate } from '../../../utils/dates';
import { SeparateSeriesButton } from '../vaccinations/SeriesActions';
import { listEnteredVaccines, useNewVaccinationSave } from '../vaccinations/useNewVaccinationSave';
import { OtherVaccinesField, VaccineField } from '../vaccinations/VaccineFields';

const MONTHS_PER_YEAR = 12;
const INTERVAL_MONTH_COUNTS = [1, 6, 12, 36, 60, 120];

const newVaccinationsSchema = KINDS.vaccination.schema.safeExtend({
  otherVaccines: z.array(requiredTextSchema),
});

function NextDueField() {
  const { t } = useTranslation();
  const date = useSelector(useFormContext().store, (state) => state.values.date);
  const suggestions = INTERVAL_MONTH_COUNTS.map((monthCount) => ({
    value: toCalendarDate(addMonths(toLocalDate(date), monthCount)),
    label:
      monthCount < MONTHS_PER_YEAR
        ? t('record.vaccination.afterMonths', { count: monthCount })
        : t('record.vaccination.afterYears', { count: monthCount / MONTHS_PER_YEAR }),
  }));
  return (
    <>
      <DateField label={t('record.optionalFields.nextDue')} minimumDate={date} isClearable />
      <SuggestionChips suggestions={suggestions} />
    </>
  );
}

/** Says that the dose and the due date do not apply to the other vaccines of the date. */
function DoseField() {
  const { t } = useTranslation();
  const vaccine = useSelector(useFormContext().store, ({ values }) =>
    values.otherVaccines?.length > 0 ? values.vaccine : '',
  );
  return (
    <>
      {vaccine !== '' && (
        <Text variant="caption">{t('record.vaccination.detailsScope', { vaccine })}</Text>
      )}
      <SuggestedTextField label={t('record.optionalFields.dose')} />
    </>
  );
}

function VaccinationFields({ form, isDatePickerInitiallyOpen, children }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      <form.AppField name="vaccine">{() => <VaccineField />}</form.AppField>
      <form.AppField name="date">
        {() => (
          <DateField
            label={t('record.fields.date')}
            maximumDate={today}
            isInitiallyOpen={isDatePickerInitiallyOpen}
          />
        )}
      </form.AppField>
      {children}
      <form.AppField name="dose">{() => <DoseField />}</form.AppField>
      <form.AppField name="nextDue">{() => <NextDueField />}</form.AppField>
    </>
  );
}

function NewVaccinationEditor({ emptyValues }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveValues = useNewVaccinationSave();
  const [hasContinued, setHasContinued] = useState(false);

  function showSavedCount(values) {
    const count = listEnteredVaccines(values).length;
    showToast({ title: t('record.vaccination.savedCount', { count }) });
  }

  function startNextDate(values) {
    showSavedCount(values);
    setHasContinued(true);
    return { personId: values.personId, date: values.date };
  }

  function openSavedDoses(entryId, values) {
    if (hasContinued || listEnteredVaccines(values).length > 1) {
      showSavedCount(values);
      navigation.popTo('EntryList', { personId: values.personId, section: 'vaccination' });
    } else {
      navigation.replace('Entry', { kind: 'vaccination', entryId });
    }
  }

  return (
    <EntryEditor
      section="vaccination"
      schema={newVaccinationsSchema}
      emptyValues={{ ...emptyValues, otherVaccines: [] }}
      saveValues={saveValues}
      continuation={{ label: t('record.vaccination.saveAndContinue'), onContinue: startNextDate }}
      onSaved={openSavedDoses}
    >
      {(form) => (
        <VaccinationFields form={form} isDatePickerInitiallyOpen={hasContinued}>
          <form.AppField name="otherVaccines">{() => <OtherVaccinesField />}</form.AppField>
        </VaccinationFields>
      )}
    </EntryEditor>
  );
}

export function VaccinationEditorScreen({ route }) {
  const { personId, entryId } = route.params;
  const entry = useEntry('vaccination', entryId);
  const date = useToday();
  const emptyValues = { personId, vaccine: '', dose: '', date, nextDue: null, attachments: [] };
  if (!entryId) return <NewVaccinationEditor emptyValues={emptyValues} />;
  return (
    <EntryEditor section="vaccination" emptyValues={emptyValues}>
      {(form) => (
        <VaccinationFields form={form}>
          {entry && <SeparateSeriesButton entry={entry} />}
        </VaccinationFields>
      )}
    </EntryEditor>
  );
}
