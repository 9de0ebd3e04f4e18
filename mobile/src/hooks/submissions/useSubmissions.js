import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { SUBMISSION_FILTERS } from '../../domain/submissions/limits';
import { applyListItem, isUnsent, mergeSubmissions } from '../../domain/submissions/submissions';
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
  const { statuses, params } = SUBMISSION_FILTERS[filterName];
  const localSubmissions = useLocalSubmissions();
  const unfilteredQuery = useServerSubmissions(SUBMISSION_FILTERS.all.params);
  const query = useServerSubmissions(params);
  // The unfiltered pages serve a filter that is still loading or was never loaded online.
  const serverSubmissions = query.data ?? unfilteredQuery.data;
  const submissions = useMemo(
    () =>
      mergeSubmissions(localSubmissions, serverSubmissions ?? []).filter(({ status }) =>
        statuses.includes(status),
      ),
    [localSubmissions, serverSubmissions, statuses],
  );
  return { query, submissions, hasServerData: serverSubmissions !== undefined };
}

/** Rejected submissions that are not resent yet, and foreign invoices whose original is due. */
export function useSubmissionsNeedingAttention() {
  const localSubmissions = useLocalSubmissions();
  const query = useServerSubmissions({ needsAttention: true });
  const localRejections = localSubmissions.filter(({ status }) => status === 'rejected');
  const replacedIds = localSubmissions.map(({ replacesId }) => replacesId);
  const submissions = mergeSubmissions(localRejections, query.data ?? []).filter(
    ({ id }) => !replacedIds.includes(id),
  );
  return { query, submissions };
}

export const buildSubmissionQueryOptions = (submissionApi, id) => ({
  queryKey: queryKeys.submissions.detail(id),
  queryFn: () => submissionApi.getSubmission(id),
  meta: { isPersisted: true },
});

/** If the request fails, `submission` falls back to what the cached lists know of it. */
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

/** Returns when the file with this hash was last submitted, or null. */
export function useEarlierSubmissionTime(sha256) {
  const { submissionApi } = useServices();
  const localDuplicate = useLocalSubmissions().find(
    ({ status, files }) => status !== 'rejected' && files.some((file) => file.sha256 === sha256),
  );
  const { data } = useQuery({
    queryKey: queryKeys.submissions.duplicate(sha256),
    queryFn: () => submissionApi.findDuplicate(sha256),
    staleTime: 0,
  });
  return localDuplicate?.createdAt ?? data?.sentAt ?? null;
}
