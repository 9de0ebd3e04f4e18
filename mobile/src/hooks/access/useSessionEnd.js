import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { describeSyncCounts } from '../../i18n/describeSyncCounts';
import { useConfirmation } from '../useConfirmation';
import { useServices } from '../useServices';

function describeUnsentItems({ isEnabled, pendingChangeCount, pendingUploadCount }, t) {
  const counts = { changeCount: pendingChangeCount, fileCount: pendingUploadCount };
  return isEnabled && describeSyncCounts(counts, t);
}

/** Runs `mutationFn` after the confirmation under `textKey`, which warns of all that is unsent. */
function useSessionEnd({ textKey, getSyncWarning, mutationFn, ...confirmationOptions }) {
  const { t } = useTranslation();
  const { sync, uploadQueue } = useServices();
  const requestConfirmation = useConfirmation();
  const { mutate, isPending, error } = useMutation({ mutationFn });

  async function confirmAction() {
    const { submissions } = uploadQueue.store.getState();
    const unsentCount = submissions.filter(({ status }) => status !== 'sent').length;
    const paragraphs = [
      unsentCount > 0 && t(`${textKey}.unsent`, { count: unsentCount }),
      getSyncWarning(sync.describeState()),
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
  const { t } = useTranslation();
  const { auth } = useServices();

  function getSyncWarning(syncState) {
    const items = describeUnsentItems(syncState, t);
    return items && t('sync.unsentBeforeSignOut', { items });
  }

  return useSessionEnd({
    textKey: 'profile.signOut',
    getSyncWarning,
    variant: 'primary',
    mutationFn: auth.signOut,
  });
}

export function useLocalDataDeletion() {
  const { t } = useTranslation();
  const { lifecycle, session } = useServices();

  function getSyncWarning(syncState) {
    const items = describeUnsentItems(syncState, t);
    if (items) return t('sync.unsentBeforeErasure', { items });
    const isVerified = ['off', 'synced', 'waitingForFiles'].includes(syncState.status);
    return !isVerified && t('profile.deleteData.unsynced');
  }

  async function deleteLocalData() {
    await session.revokeSession();
    await lifecycle.eraseLocalData();
  }

  return useSessionEnd({
    textKey: 'profile.deleteData',
    variant: 'danger',
    requiresAcknowledgement: true,
    getSyncWarning,
    mutationFn: deleteLocalData,
  });
}
