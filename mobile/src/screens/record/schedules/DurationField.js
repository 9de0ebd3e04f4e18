import { useSelector } from '@tanstack/react-form';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { setFieldValues } from './setFieldValues';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/Chip';
import { CalendarDateDialog } from '../../../components/form/DateField';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { useFieldContext } from '../../../components/form/formContext';
import { useFieldError } from '../../../components/form/useFieldError';
import { Section } from '../../../components/Section';
import { formatDay } from '../../../domain/record/describeDosage';
import {
  COURSE_DAY_COUNTS,
  getCourseDates,
  getFirstDoseChoice,
} from '../../../domain/record/dosageForm';
import { useTextContext } from '../../../hooks/record/useRecordViews';
import { addCalendarDays, getLatestDate } from '../../../utils/calendar';

/** The time at which a dosage begins. It is no choice once the saved first day has passed. */
function FirstDoseField({ initialValues }) {
  const { t, today } = useTextContext();
  const { form } = useFieldContext();
  const values = useSelector(form.store, (state) => state.values);
  const { times, index } = getFirstDoseChoice(values);
  const hasBegun = values.startDate === initialValues.startDate && values.startDate < today;
  if (times.length < 2 || hasBegun) return null;
  const label = t('medicines.editor.duration.firstDose');
  return (
    <FieldFrame label={label}>
      <ChipGroup
        label={label}
        options={times.map((time) => ({ value: time, label: time }))}
        value={times[index]}
        onChange={(firstDoseTime) => setFieldValues(form, { firstDoseTime })}
      />
    </FieldFrame>
  );
}

/** The first and the last day. Steps have their own lengths, and so no last day to choose. */
export function DurationField({ frequency, initialValues }) {
  const context = useTextContext();
  const { t, today } = context;
  const field = useFieldContext();
  const { form } = field;
  const error = useFieldError();
  const startDate = useSelector(form.store, (state) => state.values.startDate);
  const courseDayCount = useSelector(form.store, (state) => state.values.courseDayCount);
  const [openPicker, setOpenPicker] = useState(null);
  const endDate = field.state.value;
  const dayCounts = frequency === 'daily' || frequency === 'asNeeded' ? COURSE_DAY_COUNTS : [];
  const dayCount = dayCounts.find((count) => count === courseDayCount);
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

  function changeDates(changes) {
    const isStartMoved = changes.startDate && changes.startDate !== startDate;
    setFieldValues(form, { ...changes, ...(isStartMoved && { firstDoseTime: null }) });
    field.handleBlur();
  }

  const changeEnd = (date) => changeDates({ endDate: date, courseDayCount: null });

  const changeStart = (date) =>
    changeDates({
      startDate: date,
      endDate: dayCount ? addCalendarDays(date, dayCount - 1) : endDate,
      courseDayCount: dayCount ?? null,
    });

  function chooseEnd(nextChoice) {
    // The keyboard would leave no room for the sentence above Save.
    Keyboard.dismiss();
    if (nextChoice === 'date') setOpenPicker('endDate');
    else if (nextChoice === 'none') changeEnd(null);
    else
      changeDates({ ...getCourseDates(startDate, nextChoice, today), courseDayCount: nextChoice });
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
      <FirstDoseField initialValues={initialValues} />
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
          onConfirm={changeEnd}
          onClose={() => setOpenPicker(null)}
        />
      )}
    </Section>
  );
}
