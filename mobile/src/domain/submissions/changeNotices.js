import * as z from 'zod';

import { zContract } from '../../api/generated/schemas';
import { getFullName } from '../getFullName';
import { formatIban, ibanTextSchema } from '../invoices/iban';
import { calendarDateSchema, requiredTextSchema } from '../record/fieldSchemas';
import { renderPrintPage } from '../record/printLayout';
import { createLineSchema, createPostcodeSchema } from '../schemaRules';

const { givenName, surname, street, postcode, city } = zContract.shape;

/** For each subject: the schemas of its fields, and the `[name, previous, next]` rows of its PDF. */
const SUBJECTS = {
  address: {
    shape: {
      street: createLineSchema(street),
      postcode: createPostcodeSchema(postcode, 'auth.validation.postcode'),
      city: createLineSchema(city),
      country: createLineSchema(z.string().max(city.maxLength)),
    },
    listRows: (notice, account) => [
      ...['street', 'postcode', 'city'].map((name) => [name, account[name], notice[name]]),
      ...(notice.country ? [['country', null, notice.country]] : []),
    ],
  },
  name: {
    shape: {
      previousName: createLineSchema(requiredTextSchema),
      givenName: createLineSchema(givenName),
      surname: createLineSchema(surname),
    },
    listRows: (notice) => [['name', notice.previousName, getFullName(notice)]],
  },
  bankAccount: {
    shape: {
      accountHolder: createLineSchema(requiredTextSchema),
      iban: ibanTextSchema.pipe(z.string()),
    },
    listRows: (notice) => [
      ['accountHolder', null, notice.accountHolder],
      ['iban', null, formatIban(notice.iban)],
    ],
  },
};

export const CHANGE_SUBJECTS = Object.keys(SUBJECTS);

export const listChangeFieldNames = (subject) => Object.keys(SUBJECTS[subject].shape);

export const changeNoticeSchema = z.discriminatedUnion(
  'subject',
  CHANGE_SUBJECTS.map((subject) =>
    z.object({
      subject: z.literal(subject),
      validFrom: calendarDateSchema,
      ...SUBJECTS[subject].shape,
    }),
  ),
);

export const buildChangeNoticeDefaults = (account, today) => ({
  subject: 'address',
  validFrom: today,
  street: '',
  postcode: '',
  city: '',
  country: '',
  previousName: getFullName(account),
  givenName: account.givenName,
  surname: '',
  accountHolder: getFullName(account),
  iban: '',
});

/** Returns the printable HTML of a parsed `notice`. */
export function renderChangeNotice(notice, { account, t, formatters, today }) {
  // The insurer works in German, and the user must be able to read what they send.
  const translate = (key, values) =>
    [...new Set([t(key, { ...values, lng: 'de' }), t(key, values)])].join(' / ');
  const formatDate = (date) => formatters.formatPattern(date, 'dd.MM.yyyy');
  const rows = SUBJECTS[notice.subject].listRows(notice, account);

  return renderPrintPage({
    overline: translate('changeNotice.print.overline'),
    title: getFullName(account),
    subtitle: `${translate('changeNotice.print.policyNumber')}: ${account.policyNumber}`,
    sections: [
      {
        heading: translate(`changeNotice.print.subjects.${notice.subject}`),
        columns: ['field', 'previous', 'next'].map((name) =>
          translate(`changeNotice.print.columns.${name}`),
        ),
        rows: [...rows, ['validFrom', null, formatDate(notice.validFrom)]].map(
          ([name, ...values]) => [translate(`changeNotice.fields.${name}`), ...values],
        ),
      },
    ],
    footer: translate('changeNotice.print.footer', { date: formatDate(today) }),
  });
}
