import { addCalendarDays } from '../../utils/calendar';

const WARNING_DAY_COUNT = 30;

/** Returns a predicate for a Beihilfe share that must be filed within WARNING_DAY_COUNT days. */
export function createDeadlineCheck(today) {
  const lastDate = addCalendarDays(today, WARNING_DAY_COUNT);
  return ({ state, deadline }) => state === 'toFile' && deadline <= lastDate;
}
