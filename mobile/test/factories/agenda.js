// Entries of one medicine, and the agenda that they give on TODAY.
import { buildDosage, buildEntries, buildEntry } from './record';
import { buildMark, buildSchedule } from './reminders';
import { keepDosageHistory } from '../../src/domain/record/dosageHistory';
import { listAgenda } from '../../src/domain/reminders/agenda';

export const TODAY = '2027-01-12';
export const YESTERDAY = '2027-01-11';

export const buildScheduleEntry = (fields, id = 'schedule-1') =>
  buildEntry('schedule', buildSchedule(fields), id);
const medicine = buildEntry('medicine', {}, 'medicine-1');

/** The schedule of 08:00, after today's edit to `buildDosage(dosageFields)`. */
export function buildEditedEntry(dosageFields) {
  const value = buildSchedule();
  const editedValue = keepDosageHistory(
    { ...value, dosage: buildDosage(dosageFields) },
    value,
    TODAY,
  );
  return buildEntry('schedule', editedValue, 'schedule-1');
}

export const buildMarkEntry = (fields) => buildEntry('intake', buildMark(fields));

export function listItems(savedEntries, { date = TODAY, time = '12:00' } = {}) {
  const entries = buildEntries([medicine, ...savedEntries]);
  return listAgenda(entries, { date, now: new Date(`${TODAY}T${time}`) });
}
