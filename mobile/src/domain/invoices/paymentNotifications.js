import { getUndisputedValue } from './invoices';
import { addCalendarDays } from '../../utils/calendar';
import { toLocalDate } from '../../utils/dates';

// A transfer takes a working day, which a weekend delays by two more.
const LEAD_DAY_COUNTS = [3, 0];
const NOTIFICATION_TIME = '09:00';

/** Returns the distinct due dates of the unpaid `invoices`, in ascending order. */
export function listDueDates(invoices) {
  const unpaidValues = [...invoices.values()]
    .map(getUndisputedValue)
    .filter(({ dueDate, paidDate }) => dueDate !== null && paidDate === null);
  return [...new Set(unpaidValues.map(({ dueDate }) => dueDate))].sort();
}

/** Returns one event for each day that is one of LEAD_DAY_COUNTS before one of `dueDates`. */
export function listPaymentEvents(dueDates) {
  const dates = dueDates.flatMap((dueDate) =>
    LEAD_DAY_COUNTS.map((dayCount) => addCalendarDays(dueDate, -dayCount)),
  );
  return [...new Set(dates)].map((date) => ({
    id: `payment-${date}`,
    timestamp: toLocalDate(date, NOTIFICATION_TIME).getTime(),
    data: { topic: 'paymentDue' },
    isTimeSensitive: false,
  }));
}
