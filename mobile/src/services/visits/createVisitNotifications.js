import { subMinutes } from 'date-fns/subMinutes';

import { VISIT_LEAD_MINUTES } from '../../domain/visits/visits';

const buildVisitEvents = ({ id: visitId, slotAt }) => [
  {
    id: `visit-soon-${visitId}`,
    timestamp: subMinutes(slotAt, VISIT_LEAD_MINUTES).getTime(),
    data: { topic: 'visitSoon', visitId },
  },
  {
    id: `visit-start-${visitId}`,
    timestamp: Date.parse(slotAt),
    data: { topic: 'visitStart', visitId },
  },
];

/** @returns {import('../notifications/createNotificationScheduler').NotificationSource} */
export function createVisitNotifications({ scheduledVisits: { store } }) {
  return {
    buildNotifications: () => ({ events: store.getState().visits.flatMap(buildVisitEvents) }),
    subscribe: store.subscribe,
  };
}
