import { detailsFormSchema, pickChangedFields, toFormValues } from './detailsForm';
import { BLANK_INVOICE } from './invoices';
import { SAMPLE_PAYMENT } from '../../../test/factories/giroCode';
import { createFormatters } from '../../i18n/createFormatters';

const parseForm = (input) =>
  detailsFormSchema.safeParse({ ...toFormValues(BLANK_INVOICE, createFormatters('en')), ...input });

it.each(['en', 'de'])('finds no change in an untouched form with language=%s', (language) => {
  const value = { ...BLANK_INVOICE, ...SAMPLE_PAYMENT };

  const fields = detailsFormSchema.parse(toFormValues(value, createFormatters(language)));

  expect(pickChangedFields(fields, value)).toEqual({});
});

it('cleans a pasted reference, which a bank would refuse', () => {
  expect(parseForm({ reference: ' \u2068RE ٢٠٢٧\u200b-42\u2069' }).data.reference).toBe(
    'RE 2027-42',
  );
});

it('refuses a due date before the invoice date', () => {
  const { error } = parseForm({ invoiceDate: '2027-01-04', dueDate: '2027-01-03' });

  expect(error.issues).toMatchObject([{ path: ['dueDate'] }]);
});
