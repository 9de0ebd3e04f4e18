import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';

import { findListedItem } from '../findListedItem';
import { queryKeys } from '../queryKeys';
import { useMutationWithErrorToast } from '../useMutationWithErrorToast';
import { usePaginatedQuery } from '../usePaginatedQuery';
import { useServices } from '../useServices';
import { useSession } from '../useSession';

export function useStatementSummary() {
  const { statements } = useServices();
  const { isSignedIn } = useSession();
  return useQuery({
    queryKey: queryKeys.statements.summary,
    queryFn: statements.fetchSummary,
    enabled: isSignedIn,
    meta: { isPersisted: true },
  });
}

/** The query stays pending while `year` is undefined. */
export function useStatements(year) {
  const { statements } = useServices();
  return usePaginatedQuery({
    queryKey: queryKeys.statements.list(year),
    fetchPage: (cursor) => statements.listStatements({ year, cursor }),
    enabled: year !== undefined,
    meta: { isPersisted: true },
  });
}

export function useStatementSearch(searchText) {
  const { statements } = useServices();
  return usePaginatedQuery({
    queryKey: queryKeys.statements.search(searchText),
    fetchPage: (cursor) => statements.searchStatements({ query: searchText, cursor }),
    placeholderData: keepPreviousData,
  });
}

export function useStatement(id) {
  const { statements } = useServices();
  const queryClient = useQueryClient();
  const findListedStatement = () => findListedItem(queryClient, queryKeys.statements.all, id);

  // Offline, the stored detail can be older than the list. It then cannot name the replacement.
  function applyListedReplacement(statement) {
    const isOutdated = !statement.replaced && findListedStatement()?.replaced;
    return isOutdated ? { ...statement, replaced: true, replacedById: undefined } : statement;
  }

  return useQuery({
    queryKey: queryKeys.statements.detail(id),
    queryFn: () => statements.fetchStatement(id),
    select: applyListedReplacement,
    initialData: findListedStatement,
    // Stale initial data is fetched, and only fetched data is persisted.
    initialDataUpdatedAt: 0,
    meta: { isPersisted: true },
  });
}

export function useMarkAsRead() {
  const { readReceiptQueue } = useServices();
  const queryClient = useQueryClient();
  return useMutationWithErrorToast(readReceiptQueue.markAsRead, {
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.statements.all }),
  });
}
