import { addCalendarMonths } from '../../utils/calendar';
import { sortByKey } from '../../utils/sortByKey';
import { sumBy } from '../../utils/sumBy';
import { createDeadlineCheck } from '../invoices/beihilfeDeadlines';

const listByState = (rows, state) => rows.filter(({ shares }) => shares?.beihilfe?.state === state);
const sortByDeadline = (rows) =>
  sortByKey(rows, ({ id, shares }) => `${shares.beihilfe.deadline}/${id}`);

/** Returns the rows whose deadline is near, the nearest first. */
export function listUrgentClaims(rows, today) {
  const isDeadlineNear = createDeadlineCheck(today);
  return sortByDeadline(
    rows.filter(({ shares }) => shares?.beihilfe && isDeadlineNear(shares.beihilfe)),
  );
}

/** Sorts the rows with an open Beihilfe claim into lists, each with the most urgent first. */
export function groupBeihilfeClaims(rows) {
  return {
    toFileRows: sortByDeadline(listByState(rows, 'toFile')),
    overdueRows: sortByDeadline(listByState(rows, 'overdue')).reverse(),
    waitingRows: sortByKey(
      listByState(rows, 'filed'),
      ({ id, invoice }) => `${invoice.beihilfeFiledDate}/${id}`,
    ),
  };
}

export const sumExpectedBeihilfe = (rows) =>
  sumBy(rows, ({ shares }) => shares.beihilfe.expectedCents);

/** The rows that a changed rate can still affect: Beihilfe has not been asked for them. */
export const listUnfiledRows = (rows) =>
  rows.filter(({ shares: { beihilfe, isSettled } }) =>
    beihilfe ? beihilfe.state === 'toFile' : !isSettled,
  );

/** The rows without rates that could still be filed, if they turn out to have a Beihilfe share. */
export const listUnassignedRows = (rows, { beihilfeDeadlineMonths }, today) =>
  rows.filter(
    ({ shares }) =>
      shares?.rates === null &&
      shares.beihilfe === null &&
      shares.insurer.state !== 'rejected' &&
      addCalendarMonths(shares.invoiceDate, beihilfeDeadlineMonths) >= today,
  );
