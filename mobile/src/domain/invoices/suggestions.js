import { getInvoiceTitle } from './invoices';
import { sortByKey } from '../../utils/sortByKey';
import { normalizeIdentifier } from '../normalizeInput';
import { includesWord, listSpellings } from '../textSearch';

const MAX_SUGGESTION_COUNT = 8;

/** "Dr. Müller" equals "dr mueller". */
const toComparisonKey = (name) => normalizeIdentifier(listSpellings(name)[1]);

const isSameName = (first, second) =>
  first !== null && second !== null && toComparisonKey(first) === toComparisonKey(second);

/** Returns `{ name, searchText, payee, iban }` for each provider of `invoices`, the latest first. */
export function listProviders(invoices) {
  const providers = new Map();
  const latestFirst = sortByKey(
    [...invoices.values()].filter(({ value }) => getInvoiceTitle(value)),
    ({ value, versions }) => value.invoiceDate ?? versions[0].createdAt,
  ).reverse();
  const seenNames = new Set();
  for (const { value } of latestFirst) {
    const name = getInvoiceTitle(value);
    if (seenNames.has(name)) continue;
    seenNames.add(name);
    const key = toComparisonKey(name);
    if (providers.has(key)) continue;
    const { payee, iban } = value;
    providers.set(key, { name, searchText: listSpellings(name).join(' '), payee, iban });
  }
  return [...providers.values()];
}

/** Returns those of `providers` that contain every word of `text`, except the one it names. */
export function filterProviders(providers, text) {
  const words = text.split(/\s+/).filter(Boolean).map(listSpellings);
  return providers
    .filter(({ name }) => name !== text.trim())
    .filter(({ searchText }) => words.every((spellings) => includesWord(searchText, spellings)))
    .slice(0, MAX_SUGGESTION_COUNT);
}

function isSameProvider(first, second) {
  const listNames = ({ provider, payee }) => [provider, payee];
  return (
    (first.iban !== null && first.iban === second.iban) ||
    listNames(first).some((name) => listNames(second).some((other) => isSameName(name, other)))
  );
}

/** Without two references, the invoice date tells a duplicate from a repeated treatment. */
function isSameDocument(first, second) {
  if (first.reference === null || second.reference === null) {
    return first.invoiceDate !== null && first.invoiceDate === second.invoiceDate;
  }
  return normalizeIdentifier(first.reference) === normalizeIdentifier(second.reference);
}

/** Returns an entry of `invoices` other than `invoiceId` with the provider, amount and reference of `value`. */
export function findDuplicateInvoice(invoices, { invoiceId, value }) {
  if (value.amountCents === null) return undefined;
  return [...invoices.values()].find(
    (other) =>
      other.id !== invoiceId &&
      other.value.amountCents === value.amountCents &&
      isSameDocument(other.value, value) &&
      isSameProvider(other.value, value),
  );
}
