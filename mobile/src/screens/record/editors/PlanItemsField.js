import { useNavigation, useRoute } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { useFieldContext } from '../../../components/form/formContext';
import { useFieldError } from '../../../components/form/useFieldError';
import { IconButton } from '../../../components/IconButton';
import { Column } from '../../../components/layout';
import { ListRow } from '../../../components/ListRow';
import { DoseField } from '../../../components/record/DoseField';
import { DoseTimesField } from '../../../components/record/DoseTimesField';
import { describeItemMedicine } from '../../../domain/record/alternatives';
import { useEntries, useRecordStore } from '../../../hooks/record/useRecord';
import { useSectionAppearance } from '../../../hooks/record/useRecordViews';
import { useServices } from '../../../hooks/useServices';

function PlanItemFields({ form, item, index, onRemove }) {
  const getSectionAppearance = useSectionAppearance();
  const { t } = useTranslation();
  const medicinesById = useRecordStore((state) => state.entries.medicine);
  const { name, details } = describeItemMedicine(item, medicinesById, t);
  return (
    <Card role="group" aria-label={name} gap="$sm" paddingTop={2}>
      <ListRow
        {...getSectionAppearance('medicine')}
        title={name}
        subtitle={details}
        trailing={<IconButton icon={X} label={t('record.remove', { name })} onPress={onRemove} />}
      />
      <form.AppField name={`items[${index}].dose`}>
        {() => <DoseField label={t('record.fields.dose')} />}
      </form.AppField>
      <form.AppField name={`items[${index}].times`}>
        {({ state }) => (
          <DoseTimesField hint={state.value.length === 0 && t('record.hints.times')} />
        )}
      </form.AppField>
    </Card>
  );
}

/** An item never changes its medicine, because reminders and logged doses refer to the item. */
export function PlanItemsField({ form }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { chosenMedicineId } = useRoute().params;
  const { crypto } = useServices().adapters;
  const field = useFieldContext();
  const error = useFieldError();
  const personId = form.getFieldValue('personId');
  const hasMedicines = useEntries('medicine', personId).length > 0;

  const addItem = useEffectEvent((medicineId) => {
    field.pushValue({ id: crypto.createUuid(), medicineId, dose: '', times: [] });
    navigation.setParams({ chosenMedicineId: undefined });
  });
  useEffect(() => {
    if (chosenMedicineId) addItem(chosenMedicineId);
  }, [chosenMedicineId]);

  const chooseMedicine = () =>
    navigation.navigate(hasMedicines ? 'PlanMedicine' : 'MedicineEditor', {
      personId,
      isForPlan: true,
    });

  return (
    <FieldFrame label={t('record.sections.medicine.title')} error={error}>
      <Column gap="$sm">
        {field.state.value.map((item, index) => (
          <PlanItemFields
            key={item.id}
            form={form}
            item={item}
            index={index}
            onRemove={() => field.removeValue(index)}
          />
        ))}
        <Button
          variant="outline"
          icon={Plus}
          label={t('record.sections.medicine.add')}
          onPress={chooseMedicine}
        />
      </Column>
    </FieldFrame>
  );
}
