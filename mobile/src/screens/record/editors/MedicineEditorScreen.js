import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryEditor } from './EntryEditor';
import { SuggestedTextField } from '../../../components/record/SuggestedTextField';
import { SELF_PERSON_ID } from '../../../domain/record/entries';

export function MedicineEditorScreen({ route }) {
  const { t } = useTranslation();
  const { personId = SELF_PERSON_ID } = route.params ?? {};
  const strengthInput = useRef(null);
  const formInput = useRef(null);
  return (
    <EntryEditor
      section="medicine"
      emptyValues={{ personId, name: '', strength: '', form: '', notes: '', attachments: [] }}
    >
      {(form) => (
        <>
          <form.AppField name="name">
            {(field) => (
              <field.TextField
                label={t('record.fields.name')}
                autoComplete="off"
                autoCorrect={false}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => strengthInput.current.focus()}
              />
            )}
          </form.AppField>
          <form.AppField name="strength">
            {(field) => (
              <field.TextField
                ref={strengthInput}
                label={t('record.optionalFields.strength')}
                placeholder={t('record.hints.strength')}
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => formInput.current.focus()}
              />
            )}
          </form.AppField>
          <form.AppField name="form">
            {() => <SuggestedTextField ref={formInput} label={t('record.optionalFields.form')} />}
          </form.AppField>
          <form.AppField name="notes">
            {(field) => (
              <field.TextField
                label={t('record.optionalFields.notes')}
                placeholder={t('record.hints.notes')}
                multiline
              />
            )}
          </form.AppField>
        </>
      )}
    </EntryEditor>
  );
}
