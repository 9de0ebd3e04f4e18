import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { commitFieldValue } from './commitFieldValue';
import { useFieldContext } from './formContext';
import { PickerInput } from './PickerInput';
import { TimePickerDialog } from './TimePickerDialog';

/** The value is an `HH:mm` string, or null while empty. */
export function TimeField({ label, hint }) {
  const { t } = useTranslation();
  const field = useFieldContext();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const changeValue = (nextValue) => commitFieldValue(field, nextValue);

  return (
    <>
      <PickerInput
        label={label}
        hint={hint}
        text={field.state.value}
        placeholder={t('common.chooseTime')}
        icon={Clock}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TimePickerDialog
          title={label}
          initialTime={field.state.value}
          onConfirm={changeValue}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
