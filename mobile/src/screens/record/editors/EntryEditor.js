import { useRoute } from '@react-navigation/native';
import { useState } from 'react';

import { useEditorDraft } from './EditorDraft';
import { EditorForm } from './EditorForm';
import { PendingRecordScreen } from '../../../components/record/PendingRecordScreen';
import { getSectionKind } from '../../../domain/record/sections';
import { useRecordStatus } from '../../../hooks/record/useRecord';
import { useServices } from '../../../hooks/useServices';

/** A text input needs an empty string where the entry has null. */
function toFormValues(emptyValues, value) {
  return Object.fromEntries(
    Object.entries(emptyValues).map(([name, emptyValue]) => [name, value?.[name] ?? emptyValue]),
  );
}

function LoadedEntryEditor({ section, emptyValues, continuation, ...props }) {
  const { record } = useServices();
  const route = useRoute();
  const { entryId, personId, prefill, page } = route.params ?? {};
  const kind = getSectionKind(section);
  const draftRoute = { name: route.name, params: { entryId, personId, prefill, page } };

  // The editor keeps the entry as it was on opening, so that a merge cannot change the form.
  const [openedEntry] = useState(() => record.store.getState().entries[kind].get(entryId));
  const { draft, initialValues, startDraft, discardRestoredDraft } = useEditorDraft({
    route: draftRoute,
    section,
    openedEntry,
    // If a merge has deleted the entry, only its draft still knows the person.
    buildInitialValues: (restoredDraft) =>
      toFormValues(
        emptyValues,
        openedEntry?.value ?? { ...prefill, personId: restoredDraft?.values.personId },
      ),
  });
  const continueEditing = (savedValues) =>
    startDraft(toFormValues(emptyValues, continuation.onContinue(savedValues)));

  return (
    <EditorForm
      key={draft.id}
      kind={kind}
      draft={draft}
      initialValues={initialValues}
      isNew={!openedEntry}
      continueLabel={continuation?.label}
      onContinue={continueEditing}
      onDiscardRestoredDraft={discardRestoredDraft}
      {...props}
    />
  );
}

/**
 * The frame of every editor. It reads `entryId`, `personId`, `prefill` and `page` from the route,
 * restores the route's draft, and calls `children(form)` for the fields. `emptyValues` names all
 * fields. These props are optional:
 *
 * - `onSaved(entryId, values)` replaces the default navigation after saving.
 * - `schema` validates a form that has more fields than its kind, and `saveValues(values,
 *   submitDraft)` saves them. It returns the entry's id, as `submitDraft(otherSaves?)` does.
 * - `continuation`, `{ label, onContinue }`, adds a button that saves and stays in the editor.
 *   `onContinue(savedValues)` returns the values that the next entry starts with.
 */
export function EntryEditor(props) {
  const { isLoaded } = useRecordStatus();
  return isLoaded ? <LoadedEntryEditor {...props} /> : <PendingRecordScreen />;
}
