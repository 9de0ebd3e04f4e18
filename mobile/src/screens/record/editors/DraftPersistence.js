import { useSelector } from '@tanstack/react-form';
import { useEffect } from 'react';

import { useServices } from '../../../hooks/useServices';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { areValuesEqual } from '../../../utils/record/versions';

/**
 * Saves the form's values as its draft and asks before they are discarded. It is a component so
 * that a keystroke renders it alone and not the form.
 */
export function DraftPersistence({ form, draft, initialValues, isSubmitted }) {
  const { recordDrafts } = useServices();
  const values = useSelector(form.store, (state) => state.values);
  const isChanged = !areValuesEqual(values, initialValues);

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
