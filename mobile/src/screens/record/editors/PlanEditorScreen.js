import { useTranslation } from 'react-i18next';

import { EntryEditor } from './EntryEditor';
import { PlanItemsField } from './PlanItemsField';
import { useToday } from '../../../hooks/useToday';

export function PlanEditorScreen({ route }) {
  const { t } = useTranslation();
  const today = useToday();
  const { personId } = route.params;
  return (
    <EntryEditor
      section="plan"
      emptyValues={{ personId, items: [], validFrom: today, validTo: null, attachments: [] }}
    >
      {(form) => (
        <>
          <form.AppField name="items" mode="array">
            {() => <PlanItemsField form={form} />}
          </form.AppField>
          <form.AppField name="validFrom">
            {(field) => <field.DateField label={t('record.fields.validFrom')} />}
          </form.AppField>
          <form.AppField name="validTo">
            {(field) => <field.DateField label={t('record.optionalFields.validTo')} isClearable />}
          </form.AppField>
        </>
      )}
    </EntryEditor>
  );
}
