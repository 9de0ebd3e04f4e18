import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { queryKeys } from './queryKeys';
import { useServices } from '../useServices';

const selectSentIds = ({ submissions }) =>
  submissions.filter(({ status }) => status === 'sent').map(({ id }) => id);

/** Removes a sent submission from the queue once the cached lists have the server's copy. */
export function useSentSubmissionCleanup() {
  const { queryClient, serverAccess, uploadQueue } = useServices();
  const isAvailable = useStore(serverAccess.store, (state) => state.isAvailable);
  const sentIds = useStore(uploadQueue.store, useShallow(selectSentIds));

  useEffect(() => {
    if (!isAvailable || sentIds.length === 0) return;
    queryClient
      .invalidateQueries(
        { queryKey: queryKeys.submissions.lists, refetchType: 'all' },
        { throwOnError: true },
      )
      .then(() => Promise.all(sentIds.map(uploadQueue.removeSubmission)))
      .catch(() => {
        // The local copies stay listed, and the next change of `isAvailable` tries again.
      });
  }, [isAvailable, sentIds, queryClient, uploadQueue]);
}
