import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFieldContext } from './formContext';
import { PickerInput } from './PickerInput';
import { BottomSheet } from '../BottomSheet';
import { CardList } from '../Card';
import { RadioRow } from '../RadioRow';
import { commitFieldValue } from './commitFieldValue';

/** A choice in a bottom sheet among `options`, each `{ value, label, subtitle? }`. */
export function SelectField({ label, hint, options }) {
  const { t } = useTranslation();
  const field = useFieldContext();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === field.state.value);

  function selectOption(option) {
    setIsSheetOpen(false);
    commitFieldValue(field, option.value);
  }

  return (
    <>
      <PickerInput
        label={label}
        hint={hint}
        text={selectedOption?.label}
        placeholder={t('common.choose')}
        icon={ChevronDown}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet isOpen={isSheetOpen} title={label} onClose={() => setIsSheetOpen(false)}>
        <CardList role="radiogroup" aria-label={label}>
          {options.map((option) => (
            <RadioRow
              key={option.value}
              title={option.label}
              subtitle={option.subtitle}
              isSelected={option === selectedOption}
              onPress={() => selectOption(option)}
            />
          ))}
        </CardList>
      </BottomSheet>
    </>
  );
}
