const FINAL_STATUSES = ['completed', 'referredInPerson', 'cancelled'];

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

/** Returns when the visit took place or was meant to. */
export function getVisitTime({ startedAt, slotAt, createdAt }) {
  return startedAt ?? slotAt ?? createdAt;
}

export function getCallMinutes({ startedAt, endedAt }) {
  return Math.max(1, Math.round((Date.parse(endedAt) - Date.parse(startedAt)) / 60_000));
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

export function getFullName({ givenName, surname }) {
  return `${givenName} ${surname}`;
}
