import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

const LOCALE_IDENTIFIERS = { en: 'en-GB', de: 'de-DE' };

// The library's component reopens the dialog on each render, which resets the user's selection.
function DialogPicker({ mode, value, minimumDate, maximumDate, onChange, onDismiss }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: true,
      onValueChange: (_event, date) => onChange(date),
      onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function WheelPicker({ mode, value, minimumDate, maximumDate, language, themeName, onChange }) {
  return (
    <DateTimePicker
      display="spinner"
      locale={LOCALE_IDENTIFIERS[language]}
      themeVariant={themeName}
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** On Android this opens a dialog and calls `onChange` once; on iOS it is an inline wheel. */
export const DatePicker = Platform.select({ android: DialogPicker, ios: WheelPicker });
