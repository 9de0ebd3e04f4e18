import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryEditor } from './EntryEditor';
import { SELF_PERSON_ID } from '../../../domain/record/entries';
import { RELATIONS } from '../../../domain/record/kinds/person';
import { useEntry } from '../../../hooks/record/useRecord';
import { useToday } from '../../../hooks/useToday';
import { DeleteEntryButton } from '../DeleteEntryButton';

const FAMILY_RELATIONS = RELATIONS.filter((relation) => relation !== 'self');

const EMPTY_VALUES = { name: '', birthDate: null, relation: 'child', allergies: '' };

function BookletEditor() {
  const { t } = useTranslation();
  const title = t('record.booklet.title');
  return (
    <EntryEditor
      section="person"
      title={title}
      attachmentTitle={title}
      emptyValues={{ ...EMPTY_VALUES, attachments: [] }}
    >
      {() => null}
    </EntryEditor>
  );
}

function DetailsEditor({ navigation, route }) {
  const { t } = useTranslation();
  const today = useToday();
  const entryId = route.params?.entryId;
  const person = useEntry('person', entryId);
  const isSelf = entryId === SELF_PERSON_ID;
  const [isDeleted, setIsDeleted] = useState(false);

  // The form unmounts first, so that it does not ask about the unsaved changes of a deleted person.
  useEffect(() => {
    if (isDeleted) navigation.popTo('Tabs', { screen: 'Record' });
  }, [isDeleted, navigation]);
  if (isDeleted) return null;

  const relationOptions = FAMILY_RELATIONS.map((value) => ({
    value,
    label: t(`record.relations.${value}`),
  }));
  return (
    <EntryEditor
      section="person"
      title={isSelf ? t('record.self.editorTitle') : undefined}
      emptyValues={isSelf ? { ...EMPTY_VALUES, relation: 'self' } : EMPTY_VALUES}
    >
      {(form) => (
        <>
          <form.AppField name="name">
            {(field) => (
              <field.TextField
                label={t('record.fields.name')}
                autoCapitalize="words"
                autoComplete={isSelf ? 'name' : 'off'}
                autoCorrect={false}
                returnKeyType="done"
              />
            )}
          </form.AppField>
          <form.AppField name="birthDate">
            {(field) => (
              <field.DateField label={t('record.fields.birthDate')} maximumDate={today} />
            )}
          </form.AppField>
          {!isSelf && (
            <form.AppField name="relation">
              {(field) => (
                <field.ChoiceField label={t('record.fields.relation')} options={relationOptions} />
              )}
            </form.AppField>
          )}
          <form.AppField name="allergies">
            {(field) => (
              <field.TextField
                label={t('record.optionalFields.allergies')}
                hint={t('record.hints.allergies')}
                multiline
              />
            )}
          </form.AppField>
          {person && !isSelf && (
            <DeleteEntryButton entry={person} onDeleted={() => setIsDeleted(true)} />
          )}
        </>
      )}
    </EntryEditor>
  );
}

/** With the parameter `page: 'booklet'`, it edits only the photos of the vaccination booklet. */
export function PersonEditorScreen(props) {
  return props.route.params?.page === 'booklet' ? <BookletEditor /> : <DetailsEditor {...props} />;
}
