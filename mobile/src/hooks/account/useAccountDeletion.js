import { useNavigation } from '@react-navigation/native';
import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { ERASURE_FLAG_NAME } from '../../services/account/createAccountDeletion';
import { useFlag } from '../useFlag';
import { useIsOnline } from '../useIsOnline';
import { useLock } from '../useLock';
import { useServices } from '../useServices';
import { useSession } from '../useSession';

const DELETION_KEY = ['accountDeletion', 'request'];
const CHECK_KEY = ['accountDeletion', 'check'];
// Both mutations remove the account's data, so they run one after the other.
const SCOPE = { id: 'accountDeletion' };

function useOpenOutcome() {
  const navigation = useNavigation();
  const { lifecycle } = useServices();
  return () => {
    if (lifecycle.store.getState().status === 'erased') return;
    navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'AccountDeleted' }] });
  };
}

export function useAccountDeletion() {
  const { accountDeletion } = useServices();
  return useMutation({
    mutationKey: DELETION_KEY,
    scope: SCOPE,
    mutationFn: accountDeletion.deleteAccount,
    onSuccess: useOpenOutcome(),
  });
}

/** Asks whether the account is deleted once its session is refused or an erasure is undecided. */
export function useAccountDeletionCheck() {
  const { accountDeletion } = useServices();
  const queryClient = useQueryClient();
  const openOutcome = useOpenOutcome();
  const { account, status } = useSession();
  const [isErasureRequested] = useFlag(ERASURE_FLAG_NAME);
  const isOnline = useIsOnline();
  const isUnlocked = useLock().status === 'unlocked';
  const isDeleting = useIsMutating({ mutationKey: DELETION_KEY }) > 0;
  const { mutate } = useMutation({
    mutationKey: CHECK_KEY,
    scope: SCOPE,
    mutationFn: accountDeletion.checkDeletion,
    onSuccess: (isDeleted) => isDeleted && openOutcome(),
  });

  const isInDoubt = account !== null && (status === 'refused' || isErasureRequested);
  const shouldCheck = isInDoubt && isOnline && isUnlocked && !isDeleting;
  useEffect(() => {
    if (shouldCheck && queryClient.isMutating({ mutationKey: CHECK_KEY }) === 0) mutate();
  }, [shouldCheck, mutate, queryClient]);
}
