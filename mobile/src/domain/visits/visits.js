const FINAL_STATUSES = ['completed', 'referredInPerson', 'cancelled'];
const MINUTE_MS = 60_000;

/** The time between a scheduled visit's first reminder and its slot. */
export const VISIT_LEAD_MINUTES = 15;

/** The slot is booked, and the waiting room has not opened. */
export function isVisitScheduled({ status, mode }) {
  return status === 'requested' && mode === 'scheduled';
}

export function isVisitFinal({ status }) {
  return FINAL_STATUSES.includes(status);
}

/** The policyholder is expected in the waiting room or in the call. */
export function isVisitActive(visit) {
  return !isVisitScheduled(visit) && !isVisitFinal(visit);
}

/** The call has not started, and the policyholder is in the queue or has been reminded. */
export function isCallImminent(visit, now) {
  return isVisitScheduled(visit)
    ? Date.parse(visit.slotAt) - now <= VISIT_LEAD_MINUTES * MINUTE_MS
    : isVisitActive(visit) && visit.status !== 'inCall';
}

/** Returns the visit's actual start time, or else its requested one. */
export function getVisitTime({ startedAt, slotAt, createdAt }) {
  return startedAt ?? slotAt ?? createdAt;
}

export function getCallMinutes({ startedAt, endedAt }) {
  return Math.max(1, Math.round((Date.parse(endedAt) - Date.parse(startedAt)) / MINUTE_MS));
}

/** Removes leading abbreviations such as "Prof. Dr. med.". */
export function removeAcademicTitles(name) {
  return name.replace(/^(\S+\.\s+)+(?=\S)/, '');
}

export function getPrescriptionTitle({ medication, strength }) {
  return strength ? `${medication} ${strength}` : medication;
}

export function formatStreetAddress({ street, postcode, city }) {
  return `${street}\n${postcode} ${city}`;
}
