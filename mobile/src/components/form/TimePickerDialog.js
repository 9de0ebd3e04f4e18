import { DatePickerDialog } from './DatePickerDialog';
import { toClockTime, toLocalDate } from '../../utils/dates';

// Any date without a daylight-saving change, on which every time of day exists.
const REFERENCE_DATE = '2026-01-15';
const DEFAULT_TIME = '08:00';

/** The platform's time picker, open while it is mounted. Values are `HH:mm` strings. */
export function TimePickerDialog({ title, initialTime, onConfirm, onClose }) {
  return (
    <DatePickerDialog
      mode="time"
      title={title}
      initialDate={toLocalDate(REFERENCE_DATE, initialTime ?? DEFAULT_TIME)}
      onConfirm={(date) => onConfirm(toClockTime(date))}
      onClose={onClose}
    />
  );
}
