import { addHours } from 'date-fns/addHours';

import { isUnsent } from '../../domain/submissions/submissions';
import { subscribeToSelection } from '../../utils/subscribeToSelection';

const UNSENT_SUBMISSION_DELAY_HOURS = 1;

const selectHasUnsentSubmission = (state) => state.submissions.some(isUnsent);

const buildUnsentSubmissionEvent = (lastForegroundDate) => ({
  id: 'unsent-submission',
  timestamp: addHours(lastForegroundDate, UNSENT_SUBMISSION_DELAY_HOURS).getTime(),
  data: { topic: 'unsentSubmission' },
  isTimeSensitive: false,
});

/** @returns {import('../notifications/createNotificationScheduler').NotificationSource} */
export function createSubmissionNotifications({ uploadQueue: { store } }) {
  return {
    buildNotifications: ({ lastForegroundDate }) => ({
      events: selectHasUnsentSubmission(store.getState())
        ? [buildUnsentSubmissionEvent(lastForegroundDate)]
        : [],
    }),
    subscribe: (listener) => subscribeToSelection(store, selectHasUnsentSubmission, listener),
  };
}
