import * as z from 'zod';

import { amountTextSchema } from '../invoices/amounts';
import { normalizeInput } from '../normalizeInput';
import { calendarDateSchema } from '../record/fieldSchemas';
import { invoiceKind } from '../record/kinds/invoice';
import { MAX_BEIHILFE_DEADLINE_MONTHS } from '../record/kinds/person';

export const CLAIM_STAGES = ['toFile', 'filed', 'paid', 'waived'];

const WHOLE_NUMBER_PATTERN = /^(\d+)(?:[.,]0*)?\s*%?$/;

/** Also reads "70 %" and "70,0". */
const createNumberTextSchema = (minimum, maximum, message) =>
  z
    .string()
    .transform((text) => Number(normalizeInput(text).match(WHOLE_NUMBER_PATTERN)?.[1]))
    .refine((number) => number >= minimum && number <= maximum, message);

/** A payment counts in the totals only beside the invoice's amount, so it needs both. */
function checkPayment({ amountCents, paidCents }, context) {
  const addIssue = (name, message) => context.addIssue({ code: 'custom', path: [name], message });
  if (amountCents === null) addIssue('amountCents', 'invoices.validation.amount');
  if (paidCents === null) addIssue('paidCents', 'costs.validation.paymentMissing');
  if (amountCents !== null && paidCents > amountCents)
    addIssue('paidCents', 'costs.validation.paymentTooHigh');
}

const PAYMENT_FIELDS = { amountCents: amountTextSchema, paidCents: amountTextSchema };

export const insurerPaymentSchema = z.object(PAYMENT_FIELDS).superRefine(checkPayment);

const claimFields = {
  percent: createNumberTextSchema(1, 100, 'costs.validation.claimPercent').nullable(),
  filedDate: calendarDateSchema,
};

/** The fields that a `stage` hides are not validated. `percent` is null if there is no rate. */
export const beihilfeClaimSchema = z.discriminatedUnion('stage', [
  z.object({ stage: z.literal(['toFile', 'filed', 'waived']), ...claimFields }),
  z
    .object({ stage: z.literal('paid'), ...claimFields, ...PAYMENT_FIELDS })
    .superRefine(checkPayment),
]);

export const beihilfeSettingsSchema = z.object({
  people: z.array(
    z.object({
      id: z.string(),
      percent: createNumberTextSchema(0, 100, 'costs.validation.percent'),
    }),
  ),
  deadlineMonths: createNumberTextSchema(
    1,
    MAX_BEIHILFE_DEADLINE_MONTHS,
    'costs.validation.months',
  ),
});

export const paperClaimSchema = invoiceKind.schema.pick({ personId: true, treatmentDate: true });
