import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { findDuplicateSubmission, isUnsent } from '../../domain/submissions/submissions';
import { queryKeys } from '../queryKeys';
import { useMutationWithErrorToast } from '../useMutationWithErrorToast';
import { useServices } from '../useServices';

export function useLocalSubmissions() {
  return useStore(useServices().uploadQueue.store, (state) => state.submissions);
}

export function useUnsentSubmissionCount() {
  return useLocalSubmissions().filter(isUnsent).length;
}

/** A mutation that applies `changes` to the submission on the server. */
export function useSubmissionUpdate(id, changes) {
  const { submissionApi, submissionIndex } = useServices();
  return useMutationWithErrorToast(() => submissionApi.updateSubmission(id, changes), {
    onSuccess: submissionIndex.refresh,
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
