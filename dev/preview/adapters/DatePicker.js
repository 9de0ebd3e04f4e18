import { toCalendarDate, toClockTime, toLocalDate } from '@tilia/mobile/src/utils/dates';

export function DatePicker({ mode, value, minimumDate, maximumDate, themeName, onChange }) {
  const isDate = mode === 'date';

  function handleChange({ target }) {
    if (!target.validity.valid) return;
    onChange(
      isDate
        ? toLocalDate(target.value, toClockTime(value))
        : toLocalDate(toCalendarDate(value), target.value),
    );
  }

  return (
    <input
      required
      aria-label="Picker"
      type={mode}
      defaultValue={isDate ? toCalendarDate(value) : toClockTime(value)}
      min={minimumDate && toCalendarDate(minimumDate)}
      max={maximumDate && toCalendarDate(maximumDate)}
      style={{
        margin: 16,
        padding: 12,
        font: '22px system-ui',
        borderRadius: 12,
        border: 'none',
        colorScheme: themeName,
      }}
      onChange={handleChange}
    />
  );
}
