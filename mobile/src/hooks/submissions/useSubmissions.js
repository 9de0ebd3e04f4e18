import { useStore } from 'zustand';

import { isUnsent } from '../../domain/submissions/submissions';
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
