import { TextInput } from 'react-native';

import { toCalendarDate, toClockTime, toLocalDate } from '../../src/utils/dates';

/** An input labelled "Picker" that takes `YYYY-MM-DD` or `HH:mm` in one change. */
export function DatePicker({ mode, value, onChange }) {
  const parseText = (text) =>
    mode === 'date'
      ? toLocalDate(text, toClockTime(value))
      : toLocalDate(toCalendarDate(value), text);
  return <TextInput aria-label="Picker" onChangeText={(text) => onChange(parseText(text))} />;
}
