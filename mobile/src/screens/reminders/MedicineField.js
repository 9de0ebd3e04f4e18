import { useNavigation } from '@react-navigation/native';
import { useSelector } from '@tanstack/react-form';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useFieldContext } from '../../components/form/formContext';
import { PickerInput } from '../../components/form/PickerInput';
import { SelectField } from '../../components/form/SelectField';
import { Column, Row } from '../../components/layout';
import { useEntries } from '../../hooks/record/useRecord';
import { useReminderLabels } from '../../hooks/reminders/useReminders';

/** Selects a medicine of the form's `personId`. A medicine added through this field is selected. */
export function MedicineField() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const labels = useReminderLabels();
  const field = useFieldContext();
  const personId = useSelector(field.form.store, (state) => state.values.personId);
  const medicines = useEntries('medicine', personId);
  const previousIdsByPersonRef = useRef(null);

  useEffect(() => {
    const previousIds = previousIdsByPersonRef.current?.[personId];
    const addedMedicine = previousIds && medicines.find(({ id }) => !previousIds.includes(id));
    if (!addedMedicine) return;
    previousIdsByPersonRef.current = null;
    field.handleChange(addedMedicine.id);
  }, [field, medicines, personId]);

  function addMedicine() {
    previousIdsByPersonRef.current = { [personId]: medicines.map(({ id }) => id) };
    navigation.navigate('MedicineEditor', { personId, shouldReturn: true });
  }

  const label = t('reminders.fields.medicine');
  const addLabel = t('record.sections.medicine.add');
  if (medicines.length === 0) {
    return <PickerInput label={label} placeholder={addLabel} icon={Plus} onPress={addMedicine} />;
  }
  const options = medicines
    .map(({ id, value }) => ({
      value: id,
      label: labels.getMedicineName(id),
      subtitle: value.form,
    }))
    .sort((first, second) => first.label.localeCompare(second.label));
  return (
    <Column>
      <SelectField label={label} options={options} />
      <Row marginBottom={-8}>
        <Button variant="link" icon={Plus} label={addLabel} onPress={addMedicine} />
      </Row>
    </Column>
  );
}
