import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '../queryKeys';
import { useServices } from '../useServices';
import { useShowError } from '../useShowError';

export function useMailbox() {
  const { mailbox } = useServices();
  return useQuery({
    queryKey: queryKeys.mailbox.all,
    queryFn: mailbox.fetchMailbox,
    meta: { isPersisted: true },
  });
}

/**
 * Runs `changeMailbox`, a function of the mailbox service, and caches the settings that it returns.
 * A failure is shown as a toast unless `options` has its own `onError`.
 */
export function useMailboxMutation(changeMailbox, options) {
  const queryClient = useQueryClient();
  const showError = useShowError();

  async function changeAndCacheMailbox(changes) {
    queryClient.setQueryData(queryKeys.mailbox.all, await changeMailbox(changes));
    // Only fetched data is persisted.
    queryClient.invalidateQueries({ queryKey: queryKeys.mailbox.all });
  }

  return useMutation({
    mutationFn: changeAndCacheMailbox,
    // Mutations of one scope run in order, so the server stores a switch's latest value.
    scope: { id: 'mailbox' },
    onError: showError,
    ...options,
  });
}
