import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../useConfirmation';
import { useServices } from '../useServices';

/** Runs `mutationFn` after the confirmation under `textKey`, which warns of unsent submissions. */
function useSessionEnd({ textKey, getWarning, mutationFn, ...confirmationOptions }) {
  const { t } = useTranslation();
  const { uploadQueue } = useServices();
  const requestConfirmation = useConfirmation();
  const { mutate, isPending, error } = useMutation({ mutationFn });

  async function confirmAction() {
    const { submissions } = uploadQueue.store.getState();
    const unsentCount = submissions.filter(({ status }) => status !== 'sent').length;
    const paragraphs = [
      unsentCount > 0 && t(`${textKey}.unsent`, { count: unsentCount }),
      getWarning?.(),
      t(`${textKey}.message`),
    ];
    const isConfirmed = await requestConfirmation({
      title: t(`${textKey}.title`),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t(`${textKey}.confirm`),
      ...confirmationOptions,
    });
    if (isConfirmed) mutate();
  }

  return { confirmAction, isPending, error };
}

export function useSignOut() {
  const { auth } = useServices();
  return useSessionEnd({
    textKey: 'profile.signOut',
    variant: 'primary',
    mutationFn: auth.signOut,
  });
}

export function useLocalDataDeletion() {
  const { t } = useTranslation();
  const { lifecycle, session, sync } = useServices();

  async function deleteLocalData() {
    await session.revokeSession();
    await lifecycle.eraseLocalData();
  }

  return useSessionEnd({
    textKey: 'profile.deleteData',
    variant: 'danger',
    requiresAcknowledgement: true,
    getWarning: () => sync.hasUnsyncedChanges() && t('profile.deleteData.unsynced'),
    mutationFn: deleteLocalData,
  });
}
