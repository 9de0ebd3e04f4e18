import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getRetryIntervalMs } from './getRetryIntervalMs';
import { ACTIVE_POLL_INTERVAL_MS } from '../../constants/pollIntervals';
import { isVisitUnderWay } from '../../domain/visits/visits';
import { queryKeys } from '../queryKeys';
import { useMutationWithErrorToast } from '../useMutationWithErrorToast';
import { usePaginatedQuery } from '../usePaginatedQuery';
import { useServices } from '../useServices';

function getPollIntervalMs(query, visits) {
  return visits.some((visit) => isVisitUnderWay(visit, Date.now()))
    ? ACTIVE_POLL_INTERVAL_MS
    : getRetryIntervalMs(query);
}

export function useSlots() {
  const { visits } = useServices();
  return useQuery({
    queryKey: queryKeys.visits.slots,
    queryFn: visits.listSlots,
    staleTime: 0,
  });
}

export function useCurrentVisits() {
  const { visits } = useServices();
  return useQuery({
    queryKey: queryKeys.visits.list('current'),
    queryFn: visits.listCurrentVisits,
    refetchInterval: (query) => getPollIntervalMs(query, query.state.data?.items ?? []),
    meta: { isPersisted: true },
  });
}

export function usePastVisits() {
  const { visits } = useServices();
  return usePaginatedQuery({
    queryKey: queryKeys.visits.list('past'),
    fetchPage: visits.listPastVisits,
    refetchInterval: getRetryIntervalMs,
    meta: { isPersisted: true },
  });
}

export function useVisit(id) {
  const { visits } = useServices();
  const queryClient = useQueryClient();
  const visitQuery = useQuery({
    queryKey: queryKeys.visits.detail(id),
    queryFn: () => visits.getVisit(id),
    staleTime: 0,
    refetchInterval: (query) =>
      getPollIntervalMs(query, query.state.data ? [query.state.data] : []),
    meta: { isPersisted: true },
  });
  const status = visitQuery.data?.status;

  // A status from a poll arrives without the live event that invalidates these lists.
  useEffect(() => {
    if (!status) return;
    queryClient.invalidateQueries({ queryKey: queryKeys.visits.list('current') });
    queryClient.invalidateQueries({ queryKey: queryKeys.visits.list('past') });
    queryClient.invalidateQueries({ queryKey: queryKeys.prescriptions.all });
  }, [queryClient, status]);

  return visitQuery;
}

/** A failed mutation refetches too, because only its response may have been lost. */
function useVisitMutationOptions() {
  const queryClient = useQueryClient();
  return {
    onSuccess: (visit) => queryClient.setQueryData(queryKeys.visits.detail(visit.id), visit),
    onSettled() {
      queryClient.invalidateQueries({ queryKey: queryKeys.visits.all });
    },
  };
}

export function useBookVisit() {
  const { visits } = useServices();
  return useMutation({ mutationFn: visits.bookVisit, ...useVisitMutationOptions() });
}

export function useCancelVisit() {
  const { visits } = useServices();
  return useMutationWithErrorToast(visits.cancelVisit, useVisitMutationOptions());
}

/** Marks the outcome as read while `isShown`. After a failure, Home keeps its notice. */
export function useOutcomeReadReceipt(visit, isShown) {
  const { visits } = useServices();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: visits.markOutcomeRead,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.visits.all }),
  });
  const unreadId = isShown && visit?.isOutcomeUnread ? visit.id : null;

  useEffect(() => {
    if (unreadId) mutate(unreadId);
  }, [mutate, unreadId]);
}
