import { useTranslation } from 'react-i18next';

import { showToast } from './toasts';
import { useConfirmation } from './useConfirmation';
import { useMutationWithErrorToast } from './useMutationWithErrorToast';

/** `confirmDeletion({ title, message })` calls `deleteEntry` if the user confirms. */
export function useConfirmedDeletion({ deleteEntry, successMessage, onDeleted }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { mutate, isPending } = useMutationWithErrorToast(deleteEntry, {
    onSuccess() {
      showToast({ title: successMessage });
      onDeleted();
    },
  });

  async function confirmDeletion({ title, message }) {
    if (await requestConfirmation({ title, message, confirmLabel: t('common.delete') })) mutate();
  }

  return { confirmDeletion, isPending };
}
