import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';

const COLLECTION = 'cachedQueries';
const STALE_TIME_MS = 30_000;
// A mutation's variables can hold a password.
const MUTATION_GC_TIME_MS = 1000;

/** A query with `meta: { isPersisted: true }` is kept in an encrypted row and opens offline. */
export function createQueryClient({ storage, serverAccess, crashReporter }) {
  // A cache that cannot be written, on a full disk for example, must not fail the query.
  const commitToCache = (changes) =>
    storage.commit(changes).catch((error) => crashReporter.recordError('query_cache_write', error));

  const { persisterFn } = createQueryPersister({
    storage: {
      getItem: (id) => storage.readRow(COLLECTION, id),
      setItem: (id, value) => commitToCache({ puts: [{ collection: COLLECTION, id, value }] }),
      removeItem: (id) => commitToCache({ deletes: [{ collection: COLLECTION, id }] }),
    },
    serialize: (query) => query,
    deserialize: (query) => query,
    filters: { predicate: (query) => Boolean(query.meta?.isPersisted) },
    maxAge: Infinity,
    refetchOnRestore: 'always',
  });

  const shouldRetry = (failureCount, error) =>
    failureCount === 0 && error.status >= 500 && serverAccess.store.getState().isAvailable;

  // networkMode 'always' turns an offline request into an error state instead of pausing it.
  return new QueryClient({
    defaultOptions: {
      queries: {
        persister: persisterFn,
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        retry: shouldRetry,
      },
      mutations: { networkMode: 'always', gcTime: MUTATION_GC_TIME_MS },
    },
  });
}
