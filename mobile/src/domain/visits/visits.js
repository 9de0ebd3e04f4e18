import { millisecondsInMinute } from 'date-fns/constants';

const FINAL_STATUSES = ['completed', 'referredInPerson', 'cancelled'];
const STATUS_NAMES_BY_REASON = {
  slotUnavailable: 'notBooked',
  notConfirmed: 'notBooked',
  notEnded: 'noSummary',
};

/** The time between a scheduled visit's first reminder and its slot. */
export const VISIT_LEAD_MINUTES = 15;

const isBeingCancelled = ({ pendingRequest }) => pendingRequest === 'cancellation';

/** The slot is booked or being confirmed, and the waiting room has not opened. */
export function isVisitScheduled(visit) {
  return visit.status === 'requested' && visit.mode === 'scheduled' && !isBeingCancelled(visit);
}

export function isVisitFinal({ status }) {
  return FINAL_STATUSES.includes(status);
}

/** The visit has ended, or will as soon as the partner answers. */
export const isVisitOver = (visit) => isVisitFinal(visit) || isBeingCancelled(visit);

/** Returns `status`, or a more exact name for a visit that ended without anyone cancelling it. */
export const getStatusName = ({ status, cancellationReason }) =>
  STATUS_NAMES_BY_REASON[cancellationReason] ?? status;

/** The policyholder is expected in the waiting room or in the call. */
export function isVisitActive(visit) {
  return !isVisitScheduled(visit) && !isVisitOver(visit);
}

/** The call has not started, and the visit is queued or within VISIT_LEAD_MINUTES of its slot. */
export function isCallImminent(visit, now) {
  return isVisitScheduled(visit)
    ? Date.parse(visit.slotAt) - now <= VISIT_LEAD_MINUTES * millisecondsInMinute
    : isVisitActive(visit) && visit.status !== 'inCall';
}

/** At `fetchedAt`, the partner had left this scheduled visit closed for a minute past its slot. */
export const isVisitLate = ({ slotAt, isPartnerUnavailable }, fetchedAt) =>
  !isPartnerUnavailable && fetchedAt - Date.parse(slotAt) > millisecondsInMinute;

/** Returns the open ones of `visits` that are not active, earliest first. */
export function listInactiveVisits(visits) {
  return visits
    .filter((visit) => !isVisitFinal(visit) && !isVisitActive(visit))
    .sort((first, second) => Date.parse(getVisitTime(first)) - Date.parse(getVisitTime(second)));
}

/** The visit is active, or its slot starts within a minute. */
export function isVisitUnderWay(visit, now) {
  return isVisitScheduled(visit)
    ? Date.parse(visit.slotAt) - now < millisecondsInMinute
    : isVisitActive(visit);
}

/** Returns the visit's actual start time, or else its requested one. */
export function getVisitTime({ startedAt, slotAt, createdAt }) {
  return startedAt ?? slotAt ?? createdAt;
}

export function getCallDurationMinutes({ startedAt, endedAt }) {
  return Math.max(
    1,
    Math.round((Date.parse(endedAt) - Date.parse(startedAt)) / millisecondsInMinute),
  );
}

/** Removes leading abbreviations such as "Prof. Dr. med.". */
export function removeAcademicTitles(name) {
  return name.replace(/^(\S+\.\s+)+(?=\S)/, '');
}

/** The options of a text that has a `_child` variant. `patient` is null for the policyholder. */
export const getPatientTextOptions = (patient) =>
  patient ? { context: 'child', name: patient.givenName } : {};
