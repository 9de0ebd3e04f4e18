import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '../toasts';
import { useConfirmation } from '../useConfirmation';
import { useServices } from '../useServices';

/**
 * A mutation that signs in through `requestSession(credentials)`. If the phone holds another
 * account's data, the user first confirms its deletion; declining calls `onDeclined(account)`.
 */
export function useSignIn(requestSession, { onDeclined } = {}) {
  const { t } = useTranslation();
  const { auth, lifecycle, lock, session } = useServices();
  const requestConfirmation = useConfirmation();

  async function completeSignIn(pendingSignIn) {
    await auth.completeSignIn(pendingSignIn);
    // In every other case, the PIN setup follows.
    if (lock.store.getState().status === 'unlocked') showToast({ title: t('auth.signIn.success') });
  }

  async function signIn(credentials) {
    const pendingSignIn = await requestSession(credentials);
    if (!auth.hasOtherAccountData(pendingSignIn.account)) return completeSignIn(pendingSignIn);

    const isConfirmed = await requestConfirmation({
      title: t('auth.otherAccount.title'),
      message: t('auth.otherAccount.message'),
      confirmLabel: t('auth.otherAccount.confirm'),
      requiresAcknowledgement: true,
    });
    if (isConfirmed) {
      await session.revokeSession();
      return lifecycle.eraseLocalData({ pendingSignIn });
    }
    await auth.cancelSignIn(pendingSignIn);
    onDeclined?.(pendingSignIn.account);
  }

  return useMutation({ mutationFn: signIn });
}
