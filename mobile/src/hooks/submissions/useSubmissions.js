import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { SUBMISSION_FILTERS, filterSubmissions } from '../../domain/submissions/filters';
import {
  applyListItem,
  findDuplicateSubmission,
  isUnsent,
  listSubmissionsNeedingAttention,
  mergeSubmissions,
} from '../../domain/submissions/submissions';
import { findListedItem } from '../findListedItem';
import { queryKeys } from '../queryKeys';
import { useMutationWithErrorToast } from '../useMutationWithErrorToast';
import { usePaginatedQuery } from '../usePaginatedQuery';
import { useServices } from '../useServices';

export function useLocalSubmissions() {
  return useStore(useServices().uploadQueue.store, (state) => state.submissions);
}

export function useUnsentSubmissionCount() {
  return useLocalSubmissions().filter(isUnsent).length;
}

function useServerSubmissions(params) {
  const { submissionApi } = useServices();
  return usePaginatedQuery({
    queryKey: queryKeys.submissions.list(params),
    fetchPage: (cursor) => submissionApi.listSubmissions({ ...params, cursor }),
    meta: { isPersisted: true },
  });
}

/** The local and the server's submissions that match a key of `SUBMISSION_FILTERS`. */
export function useSubmissions(filterName) {
  const localSubmissions = useLocalSubmissions();
  const unfilteredQuery = useServerSubmissions(SUBMISSION_FILTERS.all.params);
  const query = useServerSubmissions(SUBMISSION_FILTERS[filterName].params);
  // The unfiltered pages serve a filter that is still loading or was never loaded online.
  const serverSubmissions = query.data ?? unfilteredQuery.data;
  const submissions = useMemo(
    () =>
      filterSubmissions(mergeSubmissions(localSubmissions, serverSubmissions ?? []), filterName),
    [localSubmissions, serverSubmissions, filterName],
  );
  return { query, submissions, hasServerData: serverSubmissions !== undefined };
}

export function useSubmissionsNeedingAttention() {
  const localSubmissions = useLocalSubmissions();
  const query = useServerSubmissions({ needsAttention: true });
  return {
    query,
    submissions: listSubmissionsNeedingAttention(localSubmissions, query.data ?? []),
  };
}

export const buildSubmissionQueryOptions = (submissionApi, id) => ({
  queryKey: queryKeys.submissions.detail(id),
  queryFn: () => submissionApi.getSubmission(id),
  meta: { isPersisted: true },
});

/** If the request fails, `submission` falls back to its item in a cached list. */
export function useSubmission(id) {
  const { submissionApi } = useServices();
  const queryClient = useQueryClient();
  const localSubmission = useLocalSubmissions().find((submission) => submission.id === id);
  const query = useQuery({
    ...buildSubmissionQueryOptions(submissionApi, id),
    enabled: !localSubmission || localSubmission.status === 'sent',
  });
  const detail = query.data ?? localSubmission;
  const listItem = query.isError && findListedItem(queryClient, queryKeys.submissions.lists, id);
  return { query, submission: listItem ? applyListItem(detail, listItem) : detail };
}

/** A mutation that applies `changes` to the submission on the server. */
export function useSubmissionUpdate(id, changes) {
  const { submissionApi } = useServices();
  const queryClient = useQueryClient();
  return useMutationWithErrorToast(() => submissionApi.updateSubmission(id, changes), {
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.submissions.all }),
  });
}

/** Returns when the file with the hash `sha256` was last submitted, or null. */
export function useDuplicateSubmissionTime(sha256) {
  const { submissionApi } = useServices();
  const localDuplicate = findDuplicateSubmission(useLocalSubmissions(), sha256);
  const { data } = useQuery({
    queryKey: queryKeys.submissions.duplicate(sha256),
    queryFn: () => submissionApi.findDuplicate(sha256),
    staleTime: 0,
  });
  return localDuplicate?.createdAt ?? data?.sentAt ?? null;
}
