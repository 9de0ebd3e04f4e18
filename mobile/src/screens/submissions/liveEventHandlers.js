import { queryKeys } from '../../hooks/queryKeys';

const { submissions } = queryKeys;

// The event carries no status. If this request fails, the toast says only that the status changed.
async function fetchStatus({ submissionApi }, id) {
  const submission = await submissionApi.getSubmission(id).catch(() => null);
  return submission?.status;
}

/** @type {Record<string, import('../../navigation/liveEventHandlers').LiveEventHandler>} */
export const SUBMISSION_EVENT_HANDLERS = {
  ready: { staleQueryKeys: [submissions.all] },
  submissionUpdated: {
    staleQueryKeys: [submissions.all],
    toast: { routeName: 'SubmissionDetail', fetchTextContext: fetchStatus },
  },
};
