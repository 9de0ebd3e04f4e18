import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { queryKeys } from './queryKeys';
import { usePaginatedQuery } from './usePaginatedQuery';
import { SUBMISSION_FILTERS } from '../../constants/submissions';
import { mergeSubmissions } from '../../utils/submissions';
import { useAction } from '../useAction';
import { useServices } from '../useServices';

export function useLocalSubmissions() {
  return useStore(useServices().uploadQueue.store, (state) => state.submissions);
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

/** Rejected submissions, and foreign invoices whose original is not posted yet. */
export function useSubmissionsNeedingAttention() {
  const localRejections = useLocalSubmissions().filter(({ status }) => status === 'rejected');
  const { data = [] } = useServerSubmissions({ needsAttention: true });
  return mergeSubmissions(localRejections, data);
}

export function useSubmission(id) {
  const { submissionApi } = useServices();
  const localSubmission = useLocalSubmissions().find((submission) => submission.id === id);
  const query = useQuery({
    queryKey: queryKeys.submissions.detail(id),
    queryFn: () => submissionApi.getSubmission(id),
    enabled: !localSubmission || localSubmission.status === 'sent',
    meta: { isPersisted: true },
  });
  return { query, submission: query.data ?? localSubmission };
}

/** A mutation that applies `changes` to the submission on the server. */
export function useSubmissionUpdate(id, changes) {
  const { submissionApi } = useServices();
  const queryClient = useQueryClient();
  return useAction(() => submissionApi.updateSubmission(id, changes), {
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
