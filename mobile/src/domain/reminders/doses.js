import { toLocalDate } from '../../utils/dates';
import { sortByKey } from '../../utils/sortByKey';
import { filterSchedulesByDate } from '../record/schedules';

// If two phones mark one dose differently, showing it as taken prevents a second dose.
const STATUS_PRIORITIES = { taken: 0, skipped: 1, snoozed: 2 };

/**
 * One occurrence of a schedule.
 *
 * @typedef {object} Dose
 * @property {string} key Reminder, local date and time id. No edit or time zone changes it.
 * @property {import('zod').infer<typeof import('../record/reminderSchemas').doseLogSchema> | null} mark
 * @property {string[]} markIds The log entries that have the status of `mark`.
 * @property {boolean} [isPossibleDuplicate] The dose is neither taken nor skipped, but its medicine was taken that day
 *   under a schedule that has since been replaced.
 */

const getDoseKey = ({ reminderId, date, timeId }) => `${reminderId}/${date}/${timeId}`;

/** Sorts by STATUS_PRIORITIES, then by markedAt: descending for status=snoozed, otherwise ascending. */
function compareMarks(first, second) {
  const priorityOrder = STATUS_PRIORITIES[first.status] - STATUS_PRIORITIES[second.status];
  const timeOrder = Date.parse(first.markedAt) - Date.parse(second.markedAt);
  return priorityOrder || (first.status === 'snoozed' ? -timeOrder : timeOrder);
}

/** A mark also counts for a second or recreated reminder of the same medicine at the same time. */
function isMarkOfOccurrence(mark, occurrence) {
  return mark.reminderId === occurrence.reminderId
    ? mark.timeId === occurrence.timeId
    : mark.medicineId === occurrence.medicineId && mark.time === occurrence.time;
}

/** A snooze only postpones, so it has no effect on a dose whose `time` was moved past `snoozedUntil`. */
function isObsoleteSnooze(mark, { date, time }) {
  return mark.status === 'snoozed' && new Date(mark.snoozedUntil) <= toLocalDate(date, time);
}

function buildDose(occurrence, dayMarks) {
  const { personId, medicineId, reminderId, date, timeId, time, dose } = occurrence;
  const marks = dayMarks
    .filter((mark) => isMarkOfOccurrence(mark, occurrence) && !isObsoleteSnooze(mark, occurrence))
    .sort(compareMarks);
  const mark = marks[0] ?? null;
  const markIds = marks.filter(({ status }) => status === mark.status).map(({ id }) => id);
  const key = getDoseKey(occurrence);
  return { key, personId, medicineId, reminderId, date, timeId, time, dose, mark, markIds };
}

export function isTakenOrSkipped({ mark }) {
  return mark !== null && mark.status !== 'snoozed';
}

export function listMarks(entries, firstDate) {
  return [...entries.doseLog.values()]
    .filter(({ value }) => value.date >= firstDate)
    .map(({ id, value }) => ({ ...value, id }));
}

/** @returns {Dose[]} */
export function listScheduledDoses({ schedules, marks }, date) {
  const dayMarks = marks.filter((mark) => mark.date === date);
  return filterSchedulesByDate(schedules, date).flatMap((schedule) =>
    schedule.times.map(({ id, time }) =>
      buildDose({ ...schedule, date, timeId: id, time }, dayMarks),
    ),
  );
}

/**
 * Also lists the taken and skipped doses that no schedule contains any more. A taken or skipped
 * dose has the `time` and `dose` of its mark.
 *
 * @returns {Dose[]}
 */
export function listDoses({ schedules, marks }, date) {
  const scheduledDoses = listScheduledDoses({ schedules, marks }, date);
  const otherMarks = marks.filter(
    (mark) => mark.date === date && !scheduledDoses.some((dose) => isMarkOfOccurrence(mark, dose)),
  );
  const otherDoses = new Map(
    otherMarks.map((mark) => [getDoseKey(mark), buildDose(mark, otherMarks)]),
  );
  const isPossibleDuplicate = (dose) =>
    otherMarks.some((mark) => mark.status === 'taken' && mark.medicineId === dose.medicineId);
  return [...scheduledDoses, ...[...otherDoses.values()].filter(isTakenOrSkipped)].map((dose) =>
    isTakenOrSkipped(dose)
      ? { ...dose, time: dose.mark.time, dose: dose.mark.dose }
      : { ...dose, isPossibleDuplicate: isPossibleDuplicate(dose) },
  );
}

/** Returns the mark of the medicine's latest taken dose, whichever reminder it belongs to. */
export function findLastTakenMark(entries, medicineId) {
  const takenMarks = [...entries.doseLog.values()]
    .map(({ value }) => value)
    .filter((mark) => mark.medicineId === medicineId && mark.status === 'taken');
  return sortByKey(takenMarks, ({ date, time }) => `${date}/${time}`).pop();
}
