// The intakes that answer one dose are its marks.
import { toLocalDate } from '../../utils/dates';
import { sortByKey } from '../../utils/sortByKey';

// If two phones mark one dose differently, showing it as taken prevents a second dose.
const STATUS_PRIORITIES = { taken: 0, skipped: 1, snoozed: 2 };

/** Sorts by STATUS_PRIORITIES, then by markedAt: descending for status=snoozed, otherwise ascending. */
function compareMarks(first, second) {
  const priorityOrder = STATUS_PRIORITIES[first.status] - STATUS_PRIORITIES[second.status];
  const timeOrder = Date.parse(first.markedAt) - Date.parse(second.markedAt);
  return priorityOrder || (first.status === 'snoozed' ? -timeOrder : timeOrder);
}

/** A snooze only postpones, so it has no effect on a dose whose `time` was moved past `snoozedUntil`. */
function isObsoleteSnooze(mark, { date, time }) {
  return mark.status === 'snoozed' && new Date(mark.snoozedUntil) <= toLocalDate(date, time);
}

/** A phone corrects its own skip by marking the dose as taken later. */
function isCorrectedSkip(mark, marks) {
  const isCorrection = ({ status, deviceId, markedAt }) =>
    status === 'taken' && deviceId === mark.deviceId && markedAt >= mark.markedAt;
  return mark.status === 'skipped' && marks.some(isCorrection);
}

/**
 * Returns `dose` with `mark`, the one of `intakes` that decides its status, and `marks`, those in
 * effect: the taken and skipped ones or else the snoozes, the earliest first.
 */
export function addMarks(dose, intakes) {
  const marks = intakes.filter((mark) => !isObsoleteSnooze(mark, dose)).sort(compareMarks);
  const finalMarks = marks.filter(
    (mark) => mark.status !== 'snoozed' && !isCorrectedSkip(mark, marks),
  );
  return {
    ...dose,
    mark: marks[0] ?? null,
    marks: sortByKey(finalMarks.length > 0 ? finalMarks : marks, ({ markedAt }) => markedAt),
  };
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
