import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { prepareScheduleSave } from '../../../domain/record/scheduleSaves';
import { showToast } from '../../../hooks/toasts';
import { useNotificationRequest } from '../../../hooks/useNotificationRequest';
import { useServices } from '../../../hooks/useServices';
import { toCalendarDate } from '../../../utils/dates';

/**
 * `submitValues(values)` saves, or sets a `question`, whose chosen option's saves the caller passes
 * to `mutation.mutate`.
 */
export function useScheduleSubmission({ draft, openedEntry, onSaved }) {
  const { t } = useTranslation();
  const { record, recordDrafts, adapters } = useServices();
  const notificationRequest = useNotificationRequest();
  const [question, setQuestion] = useState(null);
  // With fixed ids, a second tap on Save creates no second entry.
  const [newMedicineId] = useState(() => adapters.crypto.createUuid());

  const mutation = useMutation({
    async mutationFn(saves) {
      await recordDrafts.submitDraft(draft.id, ...saves);
      showToast({ title: t('medicines.editor.saved') });
      const willNotify = saves.some(
        ({ value }) => value.isNotifying && value.dosage.periods[0].doses.length > 0,
      );
      if (willNotify) notificationRequest.mutate();
      onSaved();
    },
  });

  function submitValues(values) {
    const result = prepareScheduleSave(record.store.getState().entries, values, {
      openedEntry,
      newScheduleId: draft.id,
      newMedicineId,
      today: toCalendarDate(new Date()),
    });
    if (result.saves) mutation.mutate(result.saves);
    else setQuestion({ ...result.question, startDate: values.startDate });
  }

  return { mutation, question, submitValues, dismissQuestion: () => setQuestion(null) };
}
