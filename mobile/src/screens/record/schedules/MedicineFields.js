import { useSelector } from '@tanstack/react-form';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import { useFormContext } from '../../../components/form/formContext';
import { Column, Row } from '../../../components/layout';
import { PersonField } from '../../../components/record/PersonField';
import { ChipLine } from '../../../components/record/SuggestionChips';
import { normalizeText } from '../../../domain/normalizeText';
import { formatMedicineName } from '../../../domain/record/fieldTexts';
import { findEqualMedicine } from '../../../domain/record/medicineNames';
import { useAllEntries, usePeople, useSectionEntries } from '../../../hooks/record/useRecord';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';

const MAX_SUGGESTION_COUNT = 12;
const TEXT_PROPS = { autoCorrect: false, returnKeyType: 'next', submitBehavior: 'submit' };

/** The person's medicines that match the typed name. Choosing one fills in the fields. */
function MedicineSuggestions() {
  const form = useFormContext();
  const values = useSelector(form.store, (state) => state.values);
  const equalMedicine = findEqualMedicine(useAllEntries(), values);
  const medicines = useSectionEntries('medicine', values.personId)
    .filter(({ value }) => normalizeText(value.name).includes(normalizeText(values.name)))
    .slice(0, MAX_SUGGESTION_COUNT);
  if (medicines.length === 0) return null;

  function chooseMedicine({ value }) {
    ['name', 'strength', 'form'].forEach((name) => form.setFieldValue(name, value[name] ?? ''));
  }

  return (
    <ChipLine style={{ marginTop: -12 }}>
      {medicines.map((medicine) => (
        <Chip
          key={medicine.id}
          role="radio"
          text={formatMedicineName(medicine.value)}
          isSelected={medicine === equalMedicine}
          onPress={() => chooseMedicine(medicine)}
        />
      ))}
    </ChipLine>
  );
}

/** Names a new medicine or one of the record. `onFinish` follows the last field's return key. */
export function MedicineFields({ onFinish }) {
  const { t } = useTranslation();
  const form = useFormContext();
  const canChoosePerson = usePeople().length > 1 && !form.getFieldValue('planId');
  const isCompact = useIsCompactLayout();
  const strengthRef = useRef(null);
  const formRef = useRef(null);
  const Pair = isCompact ? Column : Row;
  const halfProps = isCompact ? {} : { flex: 1, alignSelf: 'flex-start' };
  return (
    <>
      {canChoosePerson && <form.AppField name="personId">{() => <PersonField />}</form.AppField>}
      <form.AppField name="name">
        {(field) => (
          <field.TextField
            {...TEXT_PROPS}
            label={t('record.fields.name')}
            autoComplete="off"
            autoFocus={field.state.value === ''}
            onSubmitEditing={() => strengthRef.current.focus()}
          />
        )}
      </form.AppField>
      <MedicineSuggestions />
      <Pair gap="$md">
        <Column {...halfProps}>
          <form.AppField name="strength">
            {(field) => (
              <field.TextField
                {...TEXT_PROPS}
                ref={strengthRef}
                label={t('record.optionalFields.strength')}
                autoCapitalize="none"
                onSubmitEditing={() => formRef.current.focus()}
              />
            )}
          </form.AppField>
        </Column>
        <Column {...halfProps}>
          <form.AppField name="form">
            {(field) => (
              <field.TextField
                {...TEXT_PROPS}
                ref={formRef}
                label={t('record.optionalFields.form')}
                placeholder={t('medicines.editor.formHint')}
                autoCapitalize="none"
                onSubmitEditing={onFinish}
              />
            )}
          </form.AppField>
        </Column>
      </Pair>
    </>
  );
}
