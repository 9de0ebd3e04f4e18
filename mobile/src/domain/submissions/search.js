import { createFormatters } from '../../i18n/createFormatters';
import { resources } from '../../i18n/resources';
import { memoize } from '../../utils/memoize';
import { parseAmount } from '../invoices/amounts';
import { listPossibleValues } from '../record/alternatives';
import { includesWord, listSpellings } from '../textSearch';

const LANGUAGES = Object.keys(resources);
const FORMATTERS = LANGUAGES.map((language) => createFormatters(language));
const INVOICE_TEXT_NAMES = ['provider', 'payee', 'reference', 'iban', 'privateNote'];
const ASCII_PATTERN = /^[ -~]*$/;

// An ASCII text has one spelling, and normalizing hundreds of them would delay the first search.
const buildSearchText = (texts) =>
  texts
    .filter(Boolean)
    .flatMap((text) => (ASCII_PATTERN.test(text) ? text.toLowerCase() : listSpellings(text)))
    .join(' ');

const createLabelLookup = (group) =>
  memoize(new Map(), (name) =>
    buildSearchText(
      LANGUAGES.map((language) => resources[language].translation.submissions[group][name]),
    ),
  );
const getTypeText = createLabelLookup('types');
const getStateText = createLabelLookup('statuses');

const getMonthText = memoize(new Map(), (monthIndex) =>
  buildSearchText(
    FORMATTERS.map(({ formatPattern }) => formatPattern(new Date(2000, monthIndex), 'LLLL')),
  ),
);

const padNumber = (number) => String(number).padStart(2, '0');

function getDateText(year, month, day) {
  const numericDate = `${padNumber(day)}.${padNumber(month)}.${year}`;
  return `${getMonthText(month - 1)} ${numericDate} ${numericDate.replaceAll('.', '/')} ${day}.${month}.${year}`;
}

function getTimestampText(timestamp) {
  const date = new Date(timestamp);
  return getDateText(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

function getAmountText(cents) {
  if (cents === null) return '';
  const amount = (cents / 100).toFixed(2);
  return `${amount} ${amount.replace('.', ',')}`;
}

// The rows are rebuilt after every change, but their invoices mostly stay the same objects.
const getInvoiceText = memoize(new WeakMap(), (invoice) =>
  [
    buildSearchText(INVOICE_TEXT_NAMES.map((name) => invoice[name])),
    ...[invoice.invoiceDate, invoice.treatmentDate]
      .filter(Boolean)
      .map((date) => getDateText(...date.split('-').map(Number))),
  ].join(' '),
);

const getPersonText = memoize(new WeakMap(), (person) =>
  buildSearchText(listPossibleValues(person).map(({ name }) => name)),
);

const getRowText = memoize(new WeakMap(), (row) => {
  const fileNames = row.files.map(({ name }) => name);
  return [
    buildSearchText([row.reference, row.note, row.rejectReason, ...fileNames]),
    row.invoice && getInvoiceText(row.invoice),
    getTypeText(row.type),
    getStateText(row.state),
    getTimestampText(row.createdAt),
    getAmountText(row.amountCents),
  ].join(' ');
});

/**
 * Returns the `rows` that contain every word of `query` in their texts, person, labels (in either
 * language), dates or amount. `people` are the record's by id.
 */
export function searchRows(rows, query, people) {
  const words = query
    .replace(/€|\bEUR\b/gi, ' ')
    .split(/,?\s+|,$/)
    .filter(Boolean)
    .map((word) => ({ spellings: listSpellings(word), cents: parseAmount(word) }));
  if (words.length === 0) return rows;
  return rows.filter((row) => {
    const person = people.get(row.invoice?.personId);
    const text = `${getRowText(row)} ${person ? getPersonText(person) : ''}`;
    return words.every(
      ({ spellings, cents }) =>
        includesWord(text, spellings) || (cents !== null && cents === row.amountCents),
    );
  });
}
