import { mapWithoutBlocking } from '../../utils/mapWithoutBlocking';

const FORMAT_VERSION = 1;
const SUBMISSION_FIELD_NAMES = [
  'id',
  'reference',
  'type',
  'status',
  'foreign',
  'originalPosted',
  'pageCount',
  'note',
  'files',
  'directory',
  'createdAt',
  'sentAt',
  'history',
  'rejectReason',
  'replacesId',
  'replacedById',
  'reimbursement',
  'postalStatementOn',
  'invoiceId',
  'invoice',
  'shares',
];

const isFile = (value) => typeof value?.byteCount === 'number';

/**
 * Resolves to the JSON of `{ formatVersion, [listName]: items }`. A file, at any depth and in any
 * kind, is reduced to a list of known fields, so that no key leaves the phone. `getPath(file)` returns
 * its path in the archive, or undefined.
 */
export async function serializeJsonList(listName, items, getPath) {
  function replaceFile(_name, value) {
    if (!isFile(value)) return value;
    const { name, mediaType, pageCount, byteCount } = value;
    return { name, mediaType, pageCount, byteCount, path: getPath(value) ?? null };
  }
  // One call for a ten-year record would block the UI.
  const texts = await mapWithoutBlocking(items, (item) => JSON.stringify(item, replaceFile, 2));
  return `{"formatVersion": ${FORMAT_VERSION}, "${listName}": [\n${texts.join(',\n')}\n]}\n`;
}

/** This app cannot merge the versions of a newer app's entry, so it lists their values. */
export function describeEntry({ id, kind, value, versions, disputes, isSupported }) {
  return {
    id,
    kind,
    createdAt: versions[0]?.createdAt ?? null,
    savedAt: versions[0]?.savedAt ?? null,
    deviceName: versions[0]?.deviceName ?? null,
    value,
    disputes,
    ...(!isSupported && { concurrentValues: versions.slice(1).map((version) => version.value) }),
  };
}

/** Returns the facts of a joined row, without the flags that only the screens need. */
export const describeSubmission = (row) =>
  Object.fromEntries(SUBMISSION_FIELD_NAMES.map((name) => [name, row[name]]));
