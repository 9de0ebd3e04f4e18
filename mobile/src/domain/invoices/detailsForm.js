import { amountTextSchema } from './amounts';
import { formatIban, ibanTextSchema } from './iban';
import { invoiceKind } from '../record/kinds/invoice';
import { createLineSchema } from '../schemaRules';

const { shape } = invoiceKind.schema;

/** Turns the form's input into the fields of an invoice entry. */
export const detailsFormSchema = invoiceKind.schema
  .pick({
    personId: true,
    invoiceDate: true,
    treatmentDate: true,
    dueDate: true,
    paidDate: true,
    privateNote: true,
  })
  .extend({
    provider: createLineSchema(shape.provider),
    amountCents: amountTextSchema,
    payee: createLineSchema(shape.payee),
    iban: ibanTextSchema,
    reference: createLineSchema(shape.reference),
  })
  .refine(({ invoiceDate, dueDate }) => !invoiceDate || !dueDate || dueDate >= invoiceDate, {
    path: ['dueDate'],
    message: 'invoices.validation.dueBeforeInvoice',
  });

/** Returns the form's input for an invoice's `value`. */
export const toFormValues = (value, { formatAmount }) => ({
  personId: value.personId,
  provider: value.provider ?? '',
  amountCents: value.amountCents === null ? '' : formatAmount(value.amountCents),
  invoiceDate: value.invoiceDate,
  treatmentDate: value.treatmentDate,
  dueDate: value.dueDate,
  paidDate: value.paidDate,
  payee: value.payee ?? '',
  iban: value.iban ? formatIban(value.iban) : '',
  reference: value.reference ?? '',
  privateNote: value.privateNote ?? '',
});

/** Returns the `fields` that differ from `openedValue`, so that a save keeps others' changes. */
export const pickChangedFields = (fields, openedValue) =>
  Object.fromEntries(
    Object.entries(fields).filter(([name, content]) => content !== openedValue[name]),
  );
