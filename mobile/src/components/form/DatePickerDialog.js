import { useThemeName } from '@tamagui/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Center } from '../layout';

/** The platform's picker, open while it is mounted. `mode` is 'date' or 'time'; values are Dates. */
export function DatePickerDialog({ title, initialDate, onConfirm, onClose, ...props }) {
  const { t, i18n } = useTranslation();
  const { DatePicker } = useServices().adapters;
  const themeName = useThemeName();
  const [date, setDate] = useState(initialDate);

  function confirmDate(confirmedDate) {
    onClose();
    onConfirm(confirmedDate);
  }

  if (Platform.OS === 'android') {
    return <DatePicker {...props} value={date} onChange={confirmDate} onDismiss={onClose} />;
  }
  return (
    <BottomSheet isOpen title={title} onClose={onClose}>
      <Center>
        <DatePicker
          {...props}
          value={date}
          language={i18n.language}
          themeName={themeName}
          onChange={setDate}
        />
      </Center>
      <Button label={t('common.done')} onPress={() => confirmDate(date)} />
    </BottomSheet>
  );
}
