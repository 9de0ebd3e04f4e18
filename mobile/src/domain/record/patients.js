import { getCoverage, listCoInsuredPersons } from './coverage';
import { toCalendarDate } from '../../utils/dates';
import { hasCoverEnded } from '../access/contracts';

const AGE_OF_MAJORITY = 18;

/** Someone born on 29 February comes of age on 1 March. The server decides by the date in Berlin. */
export function isMinor({ birthDate }, time) {
  const majorityYear = Number(birthDate.slice(0, 4)) + AGE_OF_MAJORITY;
  return toCalendarDate(time) < `${majorityYear}${birthDate.slice(4)}`;
}

export const canBookVisits = (account, now) =>
  Boolean(account?.telemedEligible) && !hasCoverEnded(account, now);

/** Leaves out adults, because the policyholder would read their summaries. */
export const listChildPatients = (account, now) =>
  listCoInsuredPersons(account).filter((person) => person.telemedEligible && isMinor(person, now));

/** Whether the policyholder can book a visit for the record's `person`. */
export function canSeeDoctor(account, person, now) {
  const coverage = getCoverage(account, person);
  if (!coverage || !canBookVisits(account, now)) return false;
  const { coInsuredId } = coverage;
  return !coInsuredId || listChildPatients(account, now).some(({ id }) => id === coInsuredId);
}
