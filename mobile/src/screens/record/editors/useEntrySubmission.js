import { useNavigation, useRoute } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '../../../hooks/useServices';

/**
 * A mutation that saves the form's value and then leaves the editor. A new entry opens, unless the
 * route has the parameter `shouldReturn`.
 */
export function useEntrySubmission({ kind, draft, isNew, saveValues, onSaved }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shouldReturn = useRoute().params?.shouldReturn ?? !isNew;
  const { recordDrafts } = useServices();
  const { id: draftId, route, openedVersions } = draft;

  function saveForm(values) {
    // With a fixed id, a second tap before the next render creates no second entry.
    const entryId = route.params.entryId ?? draftId;
    const submitDraft = (otherSaves = []) =>
      recordDrafts.submitDraft(
        draftId,
        { kind, entryId, value: values, openedVersions },
        ...otherSaves,
      );
    return saveValues ? saveValues(values, submitDraft) : submitDraft();
  }

  const submission = useMutation({ mutationFn: saveForm });

  const leaveEditor = useEffectEvent((entryId) => {
    AccessibilityInfo.announceForAccessibility(t('record.saved'));
    if (onSaved) onSaved(entryId, submission.variables);
    else if (shouldReturn) navigation.goBack();
    else if (kind === 'person') navigation.replace('Person', { personId: entryId });
    else navigation.replace('Entry', { kind, entryId });
  });

  // An effect runs only after the guard against unsaved changes has seen the success.
  useEffect(() => {
    if (submission.data) leaveEditor(submission.data);
  }, [submission.data]);

  return submission;
}
