import { useRecordStatus } from '../record/useRecord';
import { useSubmissionRows } from '../submissions/useSubmissionRows';

/** Like `useSubmissionRows`, but an unreadable record is an error: sums without it would be wrong. */
export function useCompleteRows() {
  const result = useSubmissionRows();
  const { error, retryLoad } = useRecordStatus();
  if (!error) return result;
  return { ...result, isLoaded: false, query: { isError: true, error, refetch: retryLoad } };
}
