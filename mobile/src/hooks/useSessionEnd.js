import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from './useConfirmation';
import { useServices } from './useServices';

/** Runs `mutationFn` after the confirmation under `textKey`, which warns of unsent submissions. */
function useSessionEnd({ textKey, variant, mutationFn }) {
  const { t } = useTranslation();
  const { uploadQueue } = useServices();
  const requestConfirmation = useConfirmation();
  const { mutate, isPending, error } = useMutation({ mutationFn });

  async function confirmAndRun() {
    const unsentCount = uploadQueue.store.getState().submissions.length;
    const paragraphs = [t(`${textKey}.message`)];
    if (unsentCount > 0) paragraphs.unshift(t(`${textKey}.unsent`, { count: unsentCount }));
    const isConfirmed = await requestConfirmation({
      title: t(`${textKey}.title`),
      message: paragraphs.join('\n\n'),
      confirmLabel: t(`${textKey}.confirm`),
      variant,
    });
    if (isConfirmed) mutate();
  }

  return { confirmAndRun, isPending, error };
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
  const { lifecycle, session } = useServices();

  async function deleteLocalData() {
    await session.revokeSession();
    await lifecycle.eraseLocalData();
  }

  return useSessionEnd({
    textKey: 'profile.deleteData',
    variant: 'danger',
    mutationFn: deleteLocalData,
  });
}
