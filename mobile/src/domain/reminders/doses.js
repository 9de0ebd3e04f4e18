import { addCalendarDays } from '../../utils/calendar';
import { toLocalDate } from '../../utils/dates';
import { sortByKey } from '../../utils/sortByKey';
import { getSuccessorIds, replaceFormerIds } from '../record/formerIds';
import { filterSchedulesByDate } from '../record/schedules';

// If two phones mark one dose differently, showing it as taken prevents a second dose.
const STATUS_PRIORITIES = { taken: 0, skipped: 1, snoozed: 2 };
// Older months of the log are not always loaded, so an older mark may not be the latest.
const LAST_TAKEN_DAY_COUNT = 28;

/**
 * @typedef {import('zod').infer<typeof import('../record/reminderSchemas').doseLogSchema> &
 *   { id: string, deviceName: string | null }} Mark
 */

/**
 * One occurrence of a schedule.
 *
 * @typedef {object} Dose
 * @property {string} key Reminder, local date and time id. No edit or time zone changes it.
 * @property {Mark | null} mark The mark that decides the status.
 * @property {Mark[]} marks The marks in effect, the earliest first: taken and skipped, or else snoozes.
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

/** A phone corrects its own skip by marking the dose as taken later. */
function isCorrectedSkip(mark, marks) {
  const isCorrection = ({ status, deviceName, markedAt }) =>
    status === 'taken' && deviceName === mark.deviceName && markedAt >= mark.markedAt;
  return mark.status === 'skipped' && marks.some(isCorrection);
}

function listEffectiveMarks(marks) {
  const finalMarks = marks.filter(
    (mark) => mark.status !== 'snoozed' && !isCorrectedSkip(mark, marks),
  );
  return sortByKey(finalMarks.length > 0 ? finalMarks : marks, ({ markedAt }) => markedAt);
}

function buildDose(occurrence, dayMarks) {
  const { personId, medicineId, reminderId, date, timeId, time, dose } = occurrence;
  const sortedMarks = dayMarks
    .filter((mark) => isMarkOfOccurrence(mark, occurrence) && !isObsoleteSnooze(mark, occurrence))
    .sort(compareMarks);
  const mark = sortedMarks[0] ?? null;
  const marks = listEffectiveMarks(sortedMarks);
  const key = getDoseKey(occurrence);
  return { key, personId, medicineId, reminderId, date, timeId, time, dose, mark, marks };
}

export function isTakenOrSkipped({ mark }) {
  return mark !== null && mark.status !== 'snoozed';
}

/** @returns {'takenTwice' | 'takenAndSkipped' | null} */
export function getMarkWarning({ marks }) {
  const takenCount = marks.filter(({ status }) => status === 'taken').length;
  if (takenCount > 1) return 'takenTwice';
  return takenCount === 1 && marks.length > 1 ? 'takenAndSkipped' : null;
}

/** @returns {Mark[]} */
export function listMarks(entries, firstDate) {
  const successorIds = getSuccessorIds(entries);
  return [...entries.doseLog.values()]
    .filter(({ value }) => value.date >= firstDate)
    .map(({ id, value, versions }) => ({
      ...replaceFormerIds(value, successorIds),
      id,
      deviceName: versions[0].deviceName,
    }));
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

/** The options of a disputed reminder can have one dose at several times. The earliest counts. */
function omitRepeatedDoses(doses) {
  return sortByKey(doses, ({ time }) => time).filter(
    (dose, index, sortedDoses) => sortedDoses.findIndex(({ key }) => key === dose.key) === index,
  );
}

/**
 * Also lists the taken and skipped doses that no schedule contains any more. A taken or skipped
 * dose has the `medicineId`, `time` and `dose` of its mark.
 *
 * @returns {Dose[]}
 */
export function listDoses({ schedules, marks }, date) {
  const scheduledDoses = omitRepeatedDoses(listScheduledDoses({ schedules, marks }, date));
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
      ? { ...dose, medicineId: dose.mark.medicineId, time: dose.mark.time, dose: dose.mark.dose }
      : { ...dose, isPossibleDuplicate: isPossibleDuplicate(dose) },
  );
}

/** Returns the mark of the medicine's latest taken dose of the LAST_TAKEN_DAY_COUNT days to `today`. */
export function findLastTakenMark(entries, medicineId, today) {
  const takenMarks = listMarks(entries, addCalendarDays(today, -LAST_TAKEN_DAY_COUNT)).filter(
    (mark) => mark.medicineId === medicineId && mark.status === 'taken' && mark.date <= today,
  );
  return sortByKey(takenMarks, ({ date, time }) => `${date}/${time}`).pop();
}
