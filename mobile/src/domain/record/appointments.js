import { subMinutes } from 'date-fns/subMinutes';

import { toLocalDate } from '../../utils/dates';

export const LEAD_MINUTE_OPTIONS = [0, 30, 60, 3 * 60, 24 * 60, 7 * 24 * 60];

/** For each `type` of appointment, the field that says what it is for. */
export const APPOINTMENT_SUBJECT_FIELDS = {
  vaccination: 'vaccine',
  checkup: 'checkupName',
  visit: 'title',
};

export const getAppointmentSubject = (value) => value[APPOINTMENT_SUBJECT_FIELDS[value.type]];

export function listActiveAppointments(entries) {
  return [...entries.reminder.values()]
    .filter(({ value }) => value.isActive)
    .map(({ id, value }) => ({ ...value, reminderId: id }));
}

export function getAppointmentReminderDate({ date, time }, leadMinutes) {
  return subMinutes(toLocalDate(date, time), leadMinutes);
}

/**
 * Returns `appointment.leadMinutes`, or if that instant had passed at `savedDate`, the longest
 * shorter option that had not. It depends on no current time, so the notification comes once.
 */
export function getEffectiveLeadMinutes(appointment, savedDate) {
  const { leadMinutes } = appointment;
  const possibleMinutes = [leadMinutes, ...LEAD_MINUTE_OPTIONS].filter(
    (minutes) =>
      minutes <= leadMinutes && getAppointmentReminderDate(appointment, minutes) > savedDate,
  );
  return Math.max(0, ...possibleMinutes);
}
