// The event carries no status. If the refresh fails, the toast says only that the status changed.
async function fetchStatus({ submissionIndex }, id) {
  await submissionIndex.refresh();
  const { submissions, error } = submissionIndex.store.getState();
  return error ? undefined : submissions.get(id)?.status;
}

/** @type {Record<string, import('../../navigation/liveEventHandlers').LiveEventHandler>} */
export const SUBMISSION_EVENT_HANDLERS = {
  // The index follows the events itself.
  submissionUpdated: {
    staleQueryKeys: [],
    toast: { routeName: 'SubmissionDetail', fetchTextContext: fetchStatus },
  },
};
