import { useTranslation } from 'react-i18next';

import { useCheckupActions, useCheckups } from '../../../hooks/record/useCheckups';
import { useEntry } from '../../../hooks/record/useRecord';
import { useToday } from '../../../hooks/useToday';
import { EntryEditor } from '../editors/EntryEditor';

/** Marks the check-up `prefill.name` as done, or edits its date and files. */
export function CheckupEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const today = useToday();
  const { personId, prefill } = route.params;
  const person = useEntry('person', personId);
  const checkup = useCheckups(person).find(({ name }) => name === prefill.name);
  const { offerToEndAppointment } = useCheckupActions();

  async function closeEditor() {
    if (checkup) await offerToEndAppointment(checkup);
    navigation.goBack();
  }

  return (
    <EntryEditor
      section="checkup"
      title={t('checkups.editorTitle', { name: prefill.name })}
      emptyValues={{ personId, name: prefill.name, date: null, attachments: [] }}
      onSaved={closeEditor}
    >
      {(form) => (
        <form.AppField name="date">
          {(field) => (
            <field.DateField
              label={t('checkups.optionalDate')}
              minimumDate={person?.value.birthDate}
              maximumDate={today}
              isClearable
            />
          )}
        </form.AppField>
      )}
    </EntryEditor>
  );
}
