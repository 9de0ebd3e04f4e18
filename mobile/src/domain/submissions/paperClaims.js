// An invoice that was claimed outside Tilia is only an item of a statement. The item names neither
// a person nor a treatment date, so the user can add both in an invoice entry.
import { addCalendarDays } from '../../utils/calendar';
import { toLocalDate } from '../../utils/dates';
import { getUndisputedValue } from '../invoices/invoices';

const ID_PREFIX = 'paper-';
// Without a treatment date, a statement of January counts for the year before.
const ASSUMED_PROCESSING_DAY_COUNT = 31;

export const getPaperClaimId = (statementId, itemIndex) =>
  `${ID_PREFIX}${statementId}-${itemIndex}`;

export const isPaperClaimId = (id) => id.startsWith(ID_PREFIX);

/**
 * Returns a row for `computeShares` for each of the statements' `unlinkedItems`. It has the `item`,
 * and as `invoice` the value of its entry in `invoices`, or null.
 */
export function buildPaperRows(unlinkedItems, invoices) {
  return unlinkedItems
    .filter(({ invoicedCents }) => invoicedCents > 0)
    .map((item) => {
      const id = getPaperClaimId(item.statementId, item.itemIndex);
      return {
        id,
        item,
        type: 'invoice',
        status: 'received',
        invoice: invoices.has(id) ? getUndisputedValue(invoices.get(id)) : null,
        enteredAt: toLocalDate(addCalendarDays(item.issuedAt, -ASSUMED_PROCESSING_DAY_COUNT)),
        reimbursement: { ...item, items: [item] },
      };
    });
}
