import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EntryEditor } from './EntryEditor';
import { useToday } from '../../../hooks/useToday';

function DocumentEditor({ section }) {
  const { t } = useTranslation();
  const today = useToday();
  const { personId } = useRoute().params;
  return (
    <EntryEditor
      section={section}
      emptyValues={{ personId, kind: section, title: '', date: today, attachments: [] }}
    >
      {(form) => (
        <>
          <form.AppField name="title">
            {(field) => (
              <field.TextField
                label={t('record.fields.title')}
                placeholder={t(`record.hints.${section}Title`)}
                returnKeyType="done"
              />
            )}
          </form.AppField>
          <form.AppField name="date">
            {(field) => <field.DateField label={t('record.fields.date')} maximumDate={today} />}
          </form.AppField>
        </>
      )}
    </EntryEditor>
  );
}

export function DoctorLetterEditorScreen() {
  return <DocumentEditor section="doctorLetter" />;
}

export function XrayEditorScreen() {
  return <DocumentEditor section="xray" />;
}
