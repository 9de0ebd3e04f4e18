import { useEffect } from 'react';

import { listLiveEventHandlers } from './liveEventHandlers';
import { useServices } from '../hooks/useServices';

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

    return liveUpdates.subscribe(({ type }) =>
      listLiveEventHandlers(type)
        .flatMap(({ staleQueryKeys }) => staleQueryKeys)
        .forEach(invalidateQueries),
    );
  }, [liveUpdates, queryClient]);
}
