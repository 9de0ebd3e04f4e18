import { addHours } from 'date-fns/addHours';
import { subMinutes } from 'date-fns/subMinutes';

import { getAppointmentReminderDate } from '../record/schedules';
import { VISIT_LEAD_MINUTES } from '../visits/visits';

const UNSENT_SUBMISSION_DELAY_HOURS = 1;

const createEvent = (id, date, data) => ({ id, timestamp: date.getTime(), data });

function createAppointmentEvent(appointment) {
  const date = getAppointmentReminderDate(appointment);
  return createEvent(`appointment-${appointment.reminderId}`, date, { topic: 'appointment' });
}

function createVisitEvents({ id: visitId, slotAt }) {
  const slotDate = new Date(slotAt);
  const leadDate = subMinutes(slotDate, VISIT_LEAD_MINUTES);
  return [
    createEvent(`visit-soon-${visitId}`, leadDate, { topic: 'visitSoon', visitId }),
    createEvent(`visit-start-${visitId}`, slotDate, { topic: 'visitStart', visitId }),
  ];
}

function createUnsentSubmissionEvent(lastForegroundDate) {
  const date = addHours(lastForegroundDate, UNSENT_SUBMISSION_DELAY_HOURS);
  return createEvent('unsent-submission', date, { topic: 'unsentSubmission' });
}

/** Returns the notifications that are not doses, as `buildNotificationRequests` takes them. */
export function listNotificationEvents({
  appointments,
  visits,
  hasUnsentSubmission,
  lastForegroundDate,
}) {
  return [
    ...appointments.map(createAppointmentEvent),
    ...visits.flatMap(createVisitEvents),
    ...(hasUnsentSubmission ? [createUnsentSubmissionEvent(lastForegroundDate)] : []),
  ];
}
