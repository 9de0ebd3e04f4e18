import { useTranslation } from 'react-i18next';

import { useAction } from './useAction';
import { useConfirmation } from './useConfirmation';
import { showToast } from '../components/ToastHost';

/** `confirmDeletion({ title, message })` calls `deleteEntry` if the user confirms. */
export function useConfirmedDeletion({ deleteEntry, successMessage, onDeleted }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { mutate, isPending } = useAction(deleteEntry, {
    onSuccess() {
      showToast({ title: successMessage });
      onDeleted();
    },
  });

  async function confirmDeletion(question) {
    if (await requestConfirmation({ ...question, confirmLabel: t('common.delete') })) mutate();
  }

  return { confirmDeletion, isPending };
}
