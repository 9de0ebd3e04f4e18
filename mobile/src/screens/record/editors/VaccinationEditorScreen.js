import { useSelector } from '@tanstack/react-form';
import { addMonths } from 'date-fns/addMonths';
import { useTranslation } from 'react-i18next';

import { EntryEditor } from './EntryEditor';
import { DateField } from '../../../components/form/DateField';
import { useFormContext } from '../../../components/form/formContext';
import { SuggestedTextField } from '../../../components/record/SuggestedTextField';
import { SuggestionChips } from '../../../components/record/SuggestionChips';
import { useToday } from '../../../hooks/useToday';
import { toCalendarDate, toLocalDate } from '../../../utils/dates';

const MONTHS_PER_YEAR = 12;
const INTERVAL_MONTH_COUNTS = [1, 6, 12, 36, 60, 120];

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

export function VaccinationEditorScreen({ route }) {
  const { t } = useTranslation();
  const today = useToday();
  const { personId } = route.params;
  return (
    <EntryEditor
      section="vaccination"
      emptyValues={{ personId, vaccine: '', dose: '', date: today, nextDue: null, attachments: [] }}
    >
      {(form) => (
        <>
          <form.AppField name="vaccine">
            {() => <SuggestedTextField label={t('record.fields.vaccine')} />}
          </form.AppField>
          <form.AppField name="dose">
            {() => <SuggestedTextField label={t('record.optionalFields.dose')} />}
          </form.AppField>
          <form.AppField name="date">
            {(field) => <field.DateField label={t('record.fields.date')} maximumDate={today} />}
          </form.AppField>
          <form.AppField name="nextDue">{() => <NextDueField />}</form.AppField>
        </>
      )}
    </EntryEditor>
  );
}
