import { useSelector } from '@tanstack/react-form';
import isEqual from 'fast-deep-equal';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useServices } from '../../../hooks/useServices';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';

/**
 * Returns the stored `draft` of the editor at `route`, or a new one with the result of
 * `buildInitialValues(restoredDraft)`. `startDraft(values)` begins the next entry in the same editor.
 */
export function useEditorDraft({ route, section, openedEntry, buildInitialValues }) {
  const { recordDrafts, adapters } = useServices();
  const [restoredDraft] = useState(() => recordDrafts.findDraft(route));
  const [initialValues, setInitialValues] = useState(() => buildInitialValues(restoredDraft));
  const createDraft = (values) => ({
    id: adapters.crypto.createUuid(),
    route,
    section,
    values,
    openedVersions: openedEntry?.versions ?? [],
    isChanged: false,
  });
  const [draft, setDraft] = useState(() => restoredDraft ?? createDraft(initialValues));

  function startDraft(values) {
    setInitialValues(values);
    setDraft(createDraft(values));
  }

  function discardRestoredDraft() {
    recordDrafts.deleteDraft(draft.id);
    startDraft(initialValues);
  }

  return { draft, initialValues, startDraft, discardRestoredDraft };
}

/**
 * Saves the form's values as its draft and asks before they are discarded. It is a component so
 * that a keystroke renders it alone and not the form.
 */
export function DraftPersistence({ form, draft, initialValues, isSubmitted }) {
  const { recordDrafts } = useServices();
  const values = useSelector(form.store, (state) => state.values);
  const isChanged = !isEqual(values, initialValues);

  useUnsavedChangesGuard(isChanged && !isSubmitted, {
    onDiscard: () => recordDrafts.deleteDraft(draft.id),
  });

  useEffect(() => {
    if (!isSubmitted) recordDrafts.saveDraft({ ...draft, values, isChanged });
  }, [recordDrafts, draft, values, isChanged, isSubmitted]);

  useEffect(
    () => () => {
      recordDrafts.deleteDraftIfUnchanged(draft.id);
    },
    [recordDrafts, draft.id],
  );

  return null;
}

export function RestoredDraftNotice({ onDiscard }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t('record.draft.discardQuestion'),
      message: t('common.unsavedChanges.message'),
      confirmLabel: t('common.discard'),
    });
    if (isConfirmed) onDiscard();
  }

  return (
    <Notice
      tone="info"
      icon={RotateCcw}
      title={t('record.draft.restoredTitle')}
      message={t('record.draft.restoredMessage')}
      actions={[{ label: t('record.draft.discard'), onPress: confirmDiscard }]}
    />
  );
}
