import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getRetryIntervalMs } from './getRetryIntervalMs';
import { queryKeys } from '../queryKeys';
import { usePaginatedQuery } from '../usePaginatedQuery';
import { useServices } from '../useServices';

const QUERY_OPTIONS = { refetchInterval: getRetryIntervalMs, meta: { isPersisted: true } };

/** Lists all prescriptions, or only those with the given `redemption`. */
export function usePrescriptions(redemption) {
  const { prescriptions } = useServices();
  return usePaginatedQuery({
    queryKey: queryKeys.prescriptions.list(redemption ?? 'all'),
    fetchPage: (cursor) => prescriptions.listPrescriptions({ redemption, cursor }),
    ...QUERY_OPTIONS,
  });
}

export function usePrescription(id) {
  const { prescriptions } = useServices();
  return useQuery({
    queryKey: queryKeys.prescriptions.detail(id),
    queryFn: () => prescriptions.getPrescription(id),
    ...QUERY_OPTIONS,
  });
}

export function usePharmacySearch(searchText) {
  const { prescriptions } = useServices();
  return useQuery({
    queryKey: queryKeys.pharmacies.search(searchText),
    queryFn: () => prescriptions.searchPharmacies(searchText),
    placeholderData: keepPreviousData,
  });
}

export function useRedeemPrescription(id) {
  const { prescriptions } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request) => prescriptions.redeemPrescription(id, request),
    onSuccess: (prescription) =>
      queryClient.setQueryData(queryKeys.prescriptions.detail(id), prescription),
    onSettled() {
      queryClient.invalidateQueries({ queryKey: queryKeys.prescriptions.all });
      queryClient.invalidateQueries({ queryKey: queryKeys.visits.all });
    },
  });
}
