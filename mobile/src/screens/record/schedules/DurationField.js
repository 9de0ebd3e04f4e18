import { useSelector } from '@tanstack/react-form';
import { useState } from 'react';

import { setFieldValues } from './setFieldValues';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/Chip';
import { commitFieldValue } from '../../../components/form/commitFieldValue';
import { CalendarDateDialog } from '../../../components/form/DateField';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { useFieldContext } from '../../../components/form/formContext';
import { useFieldError } from '../../../components/form/useFieldError';
import { Section } from '../../../components/Section';
import { formatDay } from '../../../domain/record/describeDosage';
import { getCourseDates } from '../../../domain/record/dosageForm';
import { useTextContext } from '../../../hooks/record/useRecordViews';
import { addCalendarDays, getDayDifference, getLatestDate } from '../../../utils/calendar';

const COURSE_DAY_COUNTS = [5, 7];

/** The first and the last day. Steps have their own lengths, and so no last day to choose. */
export function DurationField({ frequency }) {
  const context = useTextContext();
  const { t, today } = context;
  const field = useFieldContext();
  const { form } = field;
  const error = useFieldError();
  const startDate = useSelector(form.store, (state) => state.values.startDate);
  const [openPicker, setOpenPicker] = useState(null);
  const endDate = field.state.value;
  const dayCounts = frequency === 'daily' || frequency === 'asNeeded' ? COURSE_DAY_COUNTS : [];
  const dayCount = dayCounts.find((count) => getDayDifference(endDate, startDate) + 1 === count);
  const choice = dayCount ?? (endDate ? 'date' : 'none');
  const title = t(`medicines.editor.duration.${frequency === 'steps' ? 'start' : 'title'}`);
  const options = [
    { value: 'none', label: t('medicines.editor.duration.none') },
    ...dayCounts.map((count) => ({
      value: count,
      label: t('medicines.editor.duration.days', { count }),
    })),
    {
      value: 'date',
      label: t('medicines.editor.duration.until', {
        day: choice === 'date' ? formatDay(endDate, context) : '…',
      }),
    },
  ];

  function chooseEnd(nextChoice) {
    if (nextChoice === 'date') setOpenPicker('endDate');
    else if (nextChoice === 'none') commitFieldValue(field, null);
    else setFieldValues(form, getCourseDates(startDate, nextChoice, today));
  }

  function changeStart(date) {
    const nextEndDate = dayCount ? addCalendarDays(date, dayCount - 1) : endDate;
    setFieldValues(form, { startDate: date, endDate: nextEndDate });
    field.handleBlur();
  }

  return (
    <Section
      title={title}
      accessory={
        <Button
          variant="link"
          label={t('medicines.editor.duration.from', { day: formatDay(startDate, context) })}
          onPress={() => setOpenPicker('startDate')}
        />
      }
    >
      {frequency !== 'steps' && (
        <FieldFrame error={error}>
          <ChipGroup label={title} options={options} value={choice} onChange={chooseEnd} />
        </FieldFrame>
      )}
      {openPicker === 'startDate' && (
        <CalendarDateDialog
          title={t('reminders.fields.startDate')}
          initialDate={startDate}
          onConfirm={changeStart}
          onClose={() => setOpenPicker(null)}
        />
      )}
      {openPicker === 'endDate' && (
        <CalendarDateDialog
          title={t('reminders.fields.endDate')}
          initialDate={endDate ?? getLatestDate([startDate, today])}
          onConfirm={(date) => commitFieldValue(field, date)}
          onClose={() => setOpenPicker(null)}
        />
      )}
    </Section>
  );
}
