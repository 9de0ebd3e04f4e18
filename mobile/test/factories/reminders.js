import { addEntry, buildDosage, buildValue, editEntry, getEntry } from './record';
import { listAgenda } from '../../src/domain/reminders/agenda';
import { getEarliestDate } from '../../src/utils/calendar';
import { toCalendarDate } from '../../src/utils/dates';

export const onWeekdays = (...weekdays) => ({ recurrence: { type: 'weekdays', weekdays } });

export const buildVaccinationReminder = (overrides) => buildValue('reminder', overrides);

/** Takes fields of a schedule, and the arguments of `buildDosage`. It has held since its start. */
export function buildSchedule({ personId, medicineId, planId, isNotifying, ...dosageFields } = {}) {
  const fields = Object.entries({ personId, medicineId, planId, isNotifying });
  const dosage = buildDosage(dosageFields);
  const fromDate = getEarliestDate([dosage.periods[0].startDate, '2027-01-01']);
  return buildValue('schedule', {
    ...Object.fromEntries(fields.filter(([, content]) => content !== undefined)),
    dosage,
    history: [{ fromDate, dosage }],
  });
}

/** An intake that answers the dose at `time`. It was taken when it was marked. */
export function buildMark({ scheduleId = 'schedule-1', time = '08:00', ...overrides } = {}) {
  const mark = buildValue('intake', {
    occurrence: { scheduleId, doseId: time, time },
    ...overrides,
  });
  return { ...mark, takenAt: mark.status === 'taken' ? mark.markedAt : null, ...overrides };
}

/** Saves a reminder through the service and returns its entry. */
export async function addReminder(services, value) {
  const id = await services.reminders.saveReminder({ value });
  return getEntry(services, { kind: 'reminder', id });
}

/** Saves a schedule, with a new medicine unless `medicineId` is given, and returns its entry. */
export async function addSchedule(services, fields = {}) {
  const medicineId = fields.medicineId ?? (await addEntry(services, 'medicine')).id;
  return addEntry(services, 'schedule', buildSchedule({ ...fields, medicineId }));
}

/** Saves `buildDosage(dosageFields)` over `openedSchedule`, and returns the resulting entry. */
export function editDosage(services, openedSchedule, dosageFields) {
  return editEntry(services, openedSchedule, { dosage: buildDosage(dosageFields) });
}

export function listTodaysAgenda({ record }) {
  const now = new Date();
  return listAgenda(record.store.getState().entries, { date: toCalendarDate(now), now });
}
