import { useEffect } from 'react';

<<<<<<< Updated upstream
import { queryKeys } from './queryKeys';
import { useServices } from './useServices';

const { mailbox, prescriptions, statements, submissions, visits } = queryKeys;

const STALE_QUERY_KEYS = {
  ready: [mailbox.all, statements.all, submissions.all, visits.all, prescriptions.all],
  // A statement carries the reimbursements of submissions.
  statementPosted: [statements.all, submissions.all],
  statementRead: [statements.all],
  submissionUpdated: [submissions.all],
  mailboxUpdated: [mailbox.all],
  visitUpdated: [visits.all],
  doctorReady: [visits.all],
  visitEnded: [visits.all],
  prescriptionIssued: [prescriptions.all, visits.all],
  prescriptionUpdated: [prescriptions.all, visits.all],
};
=======
import { listLiveEventHandlers } from './liveEventHandlers';
import { useServices } from '../hooks/useServices';
>>>>>>> Stashed changes

/** Refetches the queries that an event of the server makes stale. */
export function useLiveInvalidation() {
  const { liveUpdates, queryClient } = useServices();

  useEffect(() => {
    async function invalidateQueries(queryKey) {
      const initialFetchCount = queryClient.isFetching({
        queryKey,
        predicate: (query) => query.state.data === undefined,
      });
      await queryClient.invalidateQueries({ queryKey });
      // An invalidation only joins a running initial fetch, whose response can predate the event.
      if (initialFetchCount > 0) await queryClient.invalidateQueries({ queryKey });
    }

<<<<<<< Updated upstream
    return liveUpdates.subscribe(({ type }) => STALE_QUERY_KEYS[type]?.forEach(invalidateQueries));
=======
    return liveUpdates.subscribe(({ type }) =>
      listLiveEventHandlers(type)
        .flatMap(({ staleQueryKeys }) => staleQueryKeys)
        .forEach(invalidateQueries),
    );
>>>>>>> Stashed changes
  }, [liveUpdates, queryClient]);
}
