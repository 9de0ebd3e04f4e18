import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { commitFieldValue } from './commitFieldValue';
import { DatePickerDialog } from './DatePickerDialog';
import { useFieldContext } from './formContext';
import { PickerInput } from './PickerInput';
import { useFormatters } from '../../hooks/useFormatters';
import { toCalendarDate, toLocalDate } from '../../utils/dates';

// Without explicit bounds, Android's picker does not go back before 1970.
const EARLIEST_DATE = '1900-01-01';
const LATEST_DATE = '2099-12-31';

function clampDate(date, minimumDate, maximumDate) {
  if (date < minimumDate) return minimumDate;
  return date > maximumDate ? maximumDate : date;
}

/** The platform's date picker, open while it is mounted. All dates are `YYYY-MM-DD` strings. */
export function CalendarDateDialog({ initialDate, minimumDate, maximumDate, onConfirm, ...props }) {
  const lowerBound = minimumDate ?? EARLIEST_DATE;
  const upperBound = maximumDate ?? LATEST_DATE;
  return (
    <DatePickerDialog
      mode="date"
      initialDate={toLocalDate(clampDate(initialDate, lowerBound, upperBound), '12:00')}
      minimumDate={toLocalDate(lowerBound)}
      maximumDate={toLocalDate(upperBound, '23:59')}
      onConfirm={(date) => onConfirm(toCalendarDate(date))}
      {...props}
    />
  );
}

/** The value, the bounds and `initialDate` are `YYYY-MM-DD` strings. An empty value is null. */
export function DateField({
  label,
  hint,
  minimumDate,
  maximumDate,
  initialDate,
  isClearable = false,
  isInitiallyOpen = false,
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const field = useFieldContext();
  const [isPickerOpen, setIsPickerOpen] = useState(isInitiallyOpen);
  const { value } = field.state;

  const changeValue = (nextValue) => commitFieldValue(field, nextValue);

  return (
    <>
      <PickerInput
        label={label}
        hint={hint}
        text={value && formatDate(value)}
        placeholder={t('common.chooseDate')}
        icon={Calendar}
        onPress={() => setIsPickerOpen(true)}
        onClear={isClearable ? () => changeValue(null) : undefined}
      />
      {isPickerOpen && (
        <CalendarDateDialog
          title={label}
          initialDate={value ?? initialDate ?? toCalendarDate(new Date())}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={changeValue}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
