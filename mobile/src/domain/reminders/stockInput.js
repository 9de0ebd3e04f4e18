import * as z from 'zod';

import { formatUnit } from './describeStock';
import { findSupply } from './stock';
import { isAsNeeded, listRemainingPeriods } from '../record/dosages';
import { textSchema } from '../record/fieldSchemas';
import { convertAmount, parseQuantity } from '../record/quantities';
import { listMedicineSchedules } from '../record/schedules';

const MAX_QUANTITY = 100_000;

function findInputProblem(text, unit, type) {
  const quantity = parseQuantity(text);
  if (!quantity) return 'unreadable';
  if (quantity.unit !== '' && convertAmount(text, unit) === null) return 'otherUnit';
  if (quantity.value > MAX_QUANTITY) return 'tooLarge';
  return type === 'pack' && quantity.value === 0 ? 'emptyPack' : null;
}

/** Yields `{ quantity, unit }` for a count or a pack. The typed quantity may include its unit. */
export function createStockInputSchema(type) {
  return z.object({ quantity: z.string(), unit: textSchema }).transform((values, context) => {
    const quantity = parseQuantity(values.quantity);
    const unit = values.unit || (type === 'count' && quantity?.unit) || '';
    const problem = findInputProblem(values.quantity, unit, type);
    if (problem) {
      const message = `stock.validation.${problem}`;
      context.addIssue({ code: 'custom', path: ['quantity'], message });
    }
    return { quantity: quantity?.value, unit };
  });
}

function findDoseUnit(medicineId, { entries, today }) {
  return listMedicineSchedules(entries, medicineId)
    .flatMap(({ value }) => listRemainingPeriods(value.dosage, today))
    .flatMap((period) => (isAsNeeded(period) ? [period.recurrence] : period.doses))
    .map(({ amount }) => parseQuantity(amount)?.unit)
    .find(Boolean);
}

/** A count starts with the doses' unit. A pack has the count's unit, and starts with the size of the last pack. */
export function getInitialInput(medicine, type, context) {
  const { count, packs = [] } = findSupply(context.entries, medicine.id) ?? {};
  const doseUnit = type === 'count' ? findDoseUnit(medicine.id, context) : null;
  const quantity = type === 'pack' && packs.at(-1)?.value.quantity;
  return {
    quantity: quantity ? context.t('stock.number', { quantity }) : '',
    unit: formatUnit(doseUnit ?? count?.value.unit ?? '', context.t),
  };
}
