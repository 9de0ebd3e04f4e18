/** For each filter of the list, whether it shows a `SubmissionRow`. */
export const SUBMISSION_FILTERS = {
  all: () => true,
  toPay: ({ isToPay }) => isToPay,
  kept: ({ state }) => state === 'kept',
  open: ({ isOpen }) => isOpen,
  settled: ({ isSettled }) => isSettled,
  rejected: ({ state }) => state === 'rejected',
};
