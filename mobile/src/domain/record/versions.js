import { getOrigin, getSortTime, joinFields } from './fields';
import { readVersion } from './kinds';
import { mergeFields } from './mergeFields';
import { sortByKey } from '../../utils/sortByKey';
import { getAttachmentFileIds } from '../media/attachments';

/**
 * One immutable state of an entry. The timestamps only order and label what the user sees.
 *
 * @typedef {object} Version
 * @property {string} id
 * @property {string} entryId
 * @property {string} kind
 * @property {object} value
 * @property {string} createdAt
 * @property {string} savedAt
 * @property {string} [sortedAt] Replaces `savedAt` in the order, where that is too early.
 * @property {string | null} deviceName Null for a version of release 1.0.0.
 * @property {import('./fields').Revision} [origin] Absent in an entry's first version.
 * @property {Record<string, import('./fields').Revision>} [changes] The fields changed since `origin`.
 */

/**
 * Fields on which the phones disagree. Each option's `value` is the entry's with that answer, and
 * the first option is the one in force until the user chooses.
 *
 * @typedef {{
 *   fieldNames: string[],
 *   options: { value: object, savedAt: string, deviceName: string | null }[],
 * }} Dispute
 */

/**
 * The surviving versions of one entry, and the `value` that results from merging them by field.
 *
 * @typedef {{
 *   id: string,
 *   kind: string,
 *   value: object,
 *   versions: Version[],
 *   disputes: Dispute[],
 *   isConflicted: boolean,
 *   isSupported: boolean,
 * }} Entry
 */

export const sortNewestFirst = (versions) =>
  sortByKey(versions, (version) => `${getSortTime(version)}/${version.id}`).reverse();

function mergeValues(versions) {
  const { rules } = readVersion(versions[0]);
  const { fields, disputes } = mergeFields(versions);
  function describeOption(option) {
    const revisions = [...option.fields.values()].map(({ revision }) => revision);
    const { savedAt, deviceName } = sortByKey(revisions, (revision) => revision.savedAt).pop();
    return {
      value: joinFields(new Map([...fields, ...option.fields]), rules),
      savedAt,
      deviceName,
    };
  }
  return {
    value: joinFields(fields, rules),
    disputes: disputes.map(({ names, options }) => ({
      fieldNames: names,
      options: options.map(describeOption),
    })),
  };
}

/**
 * @param {Version[]} unsortedVersions At least one, all of the same entry.
 * @returns {Entry} The same entry on every phone that has these versions.
 */
export function createEntry(unsortedVersions) {
  const versions = sortNewestFirst(unsortedVersions);
  const { entryId: id, kind } = versions[0];
  const isSupported = versions.every((version) => readVersion(version).isSupported);
  const { value, disputes } =
    isSupported && versions.length > 1
      ? mergeValues(versions)
      : { value: readVersion(versions[0]).value, disputes: [] };
  return { id, kind, value, versions, disputes, isConflicted: disputes.length > 0, isSupported };
}

/** Returns `version` under a new id, with the same history of its fields. */
export const copyVersion = (version, id) => ({ ...version, id, origin: getOrigin(version) });

export function groupByEntryId(versions) {
  const groups = new Map();
  for (const version of versions) {
    groups.set(version.entryId, [...(groups.get(version.entryId) ?? []), version]);
  }
  return groups;
}

/** Returns the ids of the entries that must exist for as long as the version does. */
export function listReferencedEntryIds(version) {
  const { rules, value } = readVersion(version);
  return rules.listReferencedIds(value);
}

/** Returns the ids of the stored files of `versions`, thumbnails included. */
export function listVersionFileIds(versions) {
  const attachments = versions.flatMap((version) => version.value.attachments ?? []);
  return [...new Set(getAttachmentFileIds(attachments))];
}
