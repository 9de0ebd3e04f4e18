import { useSelector } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { useVaccineSeries } from './useVaccineSeries';
import { Chip } from '../../../components/Chip';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { useFieldContext, useFormContext } from '../../../components/form/formContext';
import { TextField } from '../../../components/form/TextField';
import { ChipLine, SuggestionChips } from '../../../components/record/SuggestionChips';
import { findSeries } from '../../../domain/record/vaccinations';
import {
  getVaccineKey,
  isVaccineMatch,
  listDistinctVaccines,
} from '../../../domain/record/vaccineNames';

/** Returns one name for each of the person's series, then the common vaccines that they lack. */
function useVaccineOptions() {
  const { t } = useTranslation();
  const personId = useSelector(useFormContext().store, (state) => state.values.personId);
  const seriesList = useVaccineSeries(personId);
  const commonNames = Object.values(t('record.suggestions.vaccine', { returnObjects: true }));
  return [
    ...seriesList.map(({ latest }) => latest.value.vaccine),
    ...commonNames.filter((name) => !findSeries(seriesList, name)),
  ];
}

export function VaccineField() {
  const { t } = useTranslation();
  const { value } = useFieldContext().state;
  const suggestions = useVaccineOptions()
    .filter((name) => name !== value && isVaccineMatch(name, value))
    .map((name) => ({ value: name, label: name }));
  return (
    <>
      <TextField label={t('record.fields.vaccine')} autoCorrect={false} returnKeyType="done" />
      <SuggestionChips suggestions={suggestions} />
    </>
  );
}

/** The further vaccines of the same date. It appears once the first is entered. */
export function OtherVaccinesField() {
  const { t } = useTranslation();
  const field = useFieldContext();
  const vaccine = useSelector(useFormContext().store, (state) => state.values.vaccine);
  const selectedNames = field.state.value;
  const isOther = (name) => getVaccineKey(name) !== getVaccineKey(vaccine);
  const names = listDistinctVaccines([...useVaccineOptions(), ...selectedNames]).filter(isOther);
  if (vaccine === '' && selectedNames.length === 0) return null;

  const omitName = (name) =>
    selectedNames.filter((other) => getVaccineKey(other) !== getVaccineKey(name));
  const isSelected = (name) => omitName(name).length < selectedNames.length;
  const toggleName = (name) =>
    field.handleChange(isSelected(name) ? omitName(name) : [...selectedNames, name]);
  return (
    <FieldFrame
      label={t('record.vaccination.otherVaccines')}
      hint={names.filter(isSelected).join(' · ') || undefined}
    >
      <ChipLine>
        {names.map((name) => (
          <Chip
            key={name}
            role="checkbox"
            text={name}
            isSelected={isSelected(name)}
            onPress={() => toggleName(name)}
          />
        ))}
      </ChipLine>
    </FieldFrame>
  );
}
