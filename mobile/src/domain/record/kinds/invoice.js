import * as z from 'zod';

import { PERSONAL_ENTRY } from './common';
import { joinLabels } from '../../../utils/joinLabels';
import {
  attachmentsSchema,
  createOptionalTextSchema,
  entryIdSchema,
  optionalDateSchema,
  optionalNotesSchema,
  optionalTextSchema,
  percentSchema,
} from '../fieldSchemas';
import { createFieldDescribers } from '../fieldTexts';

// The limits of a SEPA transfer.
export const MAX_AMOUNT_CENTS = 99_999_999_999;
const MAX_IBAN_LENGTH = 34;
const MAX_REFERENCE_LENGTH = 140;

const withNullDefault = (schema) => schema.nullable().default(null);
const centsSchema = z.int().min(0).max(MAX_AMOUNT_CENTS);
const getEarliestKnown = (values) => values.filter(Boolean).sort()[0] ?? null;

const ratesSchema = z.looseObject({
  coveragePercent: percentSchema,
  beihilfePercent: percentSchema,
  tariffBeihilfePercent: percentSchema.optional(),
  deductibleCents: centsSchema,
  premiumRefundCents: centsSchema,
});

function describeRates({ coveragePercent, beihilfePercent }, t) {
  return joinLabels(
    t('costs.payerRates.insurer', { percent: coveragePercent }),
    beihilfePercent > 0 && t('costs.payerRates.beihilfe', { percent: beihilfePercent }),
  );
}

/**
 * The private details of a submission. Its id is that of the first submission, and stays through
 * every resend. While it is kept for later, it also holds what will be sent.
 *
 * It outlives its person, so it holds no reference: `getInvoices` resolves `personId`.
 *
 * @type {import('./common').Kind}
 */
export const invoiceKind = {
  ...PERSONAL_ENTRY,
  schema: z.object({
    personId: withNullDefault(entryIdSchema),
    provider: optionalTextSchema,
    amountCents: withNullDefault(centsSchema),
    invoiceDate: optionalDateSchema,
    treatmentDate: optionalDateSchema,
    dueDate: optionalDateSchema,
    paidDate: optionalDateSchema,
    payee: optionalTextSchema,
    iban: createOptionalTextSchema(MAX_IBAN_LENGTH),
    reference: createOptionalTextSchema(MAX_REFERENCE_LENGTH),
    privateNote: optionalNotesSchema,

    /** The person's rates when the invoice was entered. `combineRates` says how they count. */
    rates: withNullDefault(ratesSchema),
    /** The amount that the user copied from a payer's statement. It makes no invoice one to pay. */
    statedAmountCents: withNullDefault(centsSchema),
    /** What the insurer paid according to a statement that came by post. */
    postalReimbursementCents: withNullDefault(centsSchema),
    beihilfeFiledDate: optionalDateSchema,
    beihilfePaidCents: withNullDefault(centsSchema),
    /** The family does not claim this invoice from Beihilfe. */
    isBeihilfeWaived: z.boolean().default(false),

    keptAt: withNullDefault(z.iso.datetime()),
    type: withNullDefault(z.string()),
    foreign: z.boolean().default(false),
    /** For the insurer. */
    note: optionalNotesSchema,
    /** The pages that the insurer does not have. */
    attachments: attachmentsSchema,
  }),
  startsBlank: true,
  listFields: ['attachments'],
  fieldCombiners: {
    paidDate: getEarliestKnown,
    keptAt: getEarliestKnown,
    beihilfeFiledDate: getEarliestKnown,
  },
  listReferencedIds: () => [],
  applyDeletions: (value) => value,
  getName: ({ provider, payee }) => provider ?? payee,
  getDate: ({ invoiceDate }) => invoiceDate,
  describeFields(value, context) {
    const { t, formatters } = context;
    const describeField = (name, formatValue = String) => ({
      name,
      label: t(`invoices.fields.${name}`),
      text: value[name] === null ? null : formatValue(value[name]),
    });
    return [
      describeField('provider'),
      describeField('amountCents', formatters.formatMoney),
      ...['invoiceDate', 'treatmentDate', 'dueDate', 'paidDate'].map((name) =>
        describeField(name, formatters.formatDate),
      ),
      ...['payee', 'iban', 'reference', 'privateNote', 'note'].map((name) => describeField(name)),
      describeField('rates', (rates) => describeRates(rates, t)),
      describeField('statedAmountCents', formatters.formatMoney),
      describeField('postalReimbursementCents', formatters.formatMoney),
      describeField('beihilfePaidCents', formatters.formatMoney),
      describeField('type', (type) => t(`submissions.types.${type}`)),
      createFieldDescribers(value, context).describeFiles(),
    ];
  },
};
