import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { queryKeys } from '../queryKeys';
import { useServices } from '../useServices';
import { buildSubmissionQueryOptions } from './useSubmissions';

const selectSentIds = ({ submissions }) =>
  submissions.filter(({ status }) => status === 'sent').map(({ id }) => id);

/** Removes a sent submission from the queue once the server's copy is cached for offline use. */
export function useSentSubmissionCleanup() {
  const { queryClient, serverAccess, submissionApi, uploadQueue } = useServices();
  const isAvailable = useStore(serverAccess.store, (state) => state.isAvailable);
  const sentIds = useStore(uploadQueue.store, useShallow(selectSentIds));

  useEffect(() => {
    async function replaceLocalCopies() {
      await queryClient.invalidateQueries(
        { queryKey: queryKeys.submissions.lists, refetchType: 'all' },
        { throwOnError: true },
      );
      await Promise.allSettled(
        sentIds.map((id) => queryClient.query(buildSubmissionQueryOptions(submissionApi, id))),
      );
      await Promise.all(sentIds.map(uploadQueue.removeSubmission));
    }

    if (!isAvailable || sentIds.length === 0) return;
    replaceLocalCopies().catch(() => {
      // The local copies stay listed, and the next change of `isAvailable` retries.
    });
  }, [isAvailable, sentIds, queryClient, submissionApi, uploadQueue]);
}
