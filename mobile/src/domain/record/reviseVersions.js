import isEqual from 'fast-deep-equal';

import { getOrigin, getSortTime, joinFields, readFields, splitValue } from './fields';
import { joinTexts } from './freeTexts';
import { KINDS } from './kinds';
import { mergeFields, uniteIds } from './mergeFields';
import { sortNewestFirst } from './versions';
import { AppError } from '../../utils/AppError';

/**
 * What one action of the user does to the record.
 *
 * @typedef {import('./versions').Version} Version
 * @typedef {{ newVersions: Version[], supersededVersions: Version[] }} Edit
 *
 * Who edits, and when.
 *
 * @typedef {{ createVersionId: () => string, savedAt: string, deviceName: string }} Author
 */

/** @returns {Version} */
export function buildFirstVersion(
  { entryId, kind, value },
  { createVersionId, savedAt, deviceName },
) {
  return { id: createVersionId(), entryId, kind, value, createdAt: savedAt, savedAt, deviceName };
}

/** For a value that the user did not enter. Its origin has no ids, so any edit replaces its fields. */
export function buildInitialVersion(entry, author) {
  const version = buildFirstVersion(entry, author);
  return { ...version, origin: { ids: [], savedAt: version.savedAt, deviceName: null } };
}

/** Keeps what the user saves in force over a dispute's other options, whatever the clocks say. */
function buildSortOverride(versions, fields, savedAt) {
  const revisions = [...fields.values()].map(({ revision }) => revision);
  const latestTime = [...versions, ...revisions].map(getSortTime).sort().pop();
  return savedAt > latestTime
    ? {}
    : { sortedAt: new Date(Date.parse(latestTime) + 1).toISOString() };
}

/**
 * Builds the successor of `versions`. It supersedes all but those that hold another answer to one
 * of the `openDisputes`, so that an edit never settles a dispute in passing.
 */
function buildSuccessor(versions, { value, fields, changedFields, openDisputes }, author) {
  const successor = buildFirstVersion({ ...versions[0], value }, author);
  const { id, savedAt, deviceName } = successor;
  const origin = getOrigin(versions[0]);
  const sortOverride = openDisputes.length > 0 ? buildSortOverride(versions, fields, savedAt) : {};
  const revisions = [
    ...[...fields].map(([name, { revision }]) => [name, revision]),
    ...changedFields.map(([name, replacedIds]) => [
      name,
      { ids: [...replacedIds, id], savedAt, deviceName, ...sortOverride },
    ]),
  ];
  const changes = Object.fromEntries(revisions.filter(([, { ids }]) => !isEqual(ids, origin.ids)));
  const keptIds = openDisputes
    .flatMap(({ options }) => options.slice(1))
    .flatMap((option) => option.versionIds);
  return {
    newVersions: [
      { ...successor, ...sortOverride, createdAt: versions[0].createdAt, origin, changes },
    ],
    supersededVersions: versions.filter((version) => !keptIds.includes(version.id)),
  };
}

const listAllIds = (versions, name) =>
  uniteIds(versions.map((version) => readFields(version).getField(name)));

/** @returns {Edit} `value` as the successor of the versions that the user saw. */
export function reviseVersions(openedVersions, value, author) {
  const versions = sortNewestFirst(openedVersions);
  const { fields, disputes } = mergeFields(versions);
  const parts = splitValue(value, KINDS[versions[0].kind]);
  const changedFields = [...new Set([...fields.keys(), ...parts.keys()])]
    .filter((name) => !isEqual(parts.get(name), fields.get(name)?.part))
    .map((name) => [name, fields.get(name)?.revision.ids ?? listAllIds(versions, name)]);
  return buildSuccessor(versions, { value, fields, changedFields, openDisputes: disputes }, author);
}

/** The option index that keeps the texts of all options. */
export const JOINED_OPTION_INDEX = -1;

// Free texts to which each phone may have added something true.
const JOINABLE_FIELD_NAMES = ['allergies', 'notes', 'privateNote'];

/** Whether JOINED_OPTION_INDEX settles `dispute` with a valid text that none of its options has. */
export function isJoinable(kind, { fieldNames: [name, ...otherNames], options }) {
  if (otherNames.length > 0 || !JOINABLE_FIELD_NAMES.includes(name)) return false;
  const texts = options.map(({ value }) => value[name]);
  const joinedText = texts.reduce(joinTexts);
  return (
    !texts.includes(joinedText) &&
    KINDS[kind].schema.safeParse({ ...options[0].value, [name]: joinedText }).success
  );
}

function listChosenFields({ names: [name], options }, optionIndex) {
  if (optionIndex !== JOINED_OPTION_INDEX) return [...(options[optionIndex]?.fields ?? [])];
  const texts = options.map(({ fields }) => fields.get(name).part[name]);
  return [[name, { part: { [name]: texts.reduce(joinTexts) } }]];
}

/**
 * A chosen value counts as a new edit that follows all of its dispute's options, so opposite
 * choices on two phones are a dispute again.
 *
 * @param {(number | undefined)[]} optionIndexes For each dispute; undefined leaves it open.
 * @returns {Edit}
 */
export function resolveDisputes(openedVersions, optionIndexes, author) {
  const versions = sortNewestFirst(openedVersions);
  const rules = KINDS[versions[0].kind];
  const { fields, disputes } = mergeFields(versions);
  const chosenFields = disputes.flatMap((dispute, index) =>
    listChosenFields(dispute, optionIndexes[index]),
  );
  const value = joinFields(new Map([...fields, ...chosenFields]), rules);
  if (!rules.schema.safeParse(value).success) {
    throw new AppError('record_choice_invalid', `optionIndexes=${optionIndexes} fail the schema`);
  }
  const changedFields = chosenFields.map(([name]) => [name, listAllIds(versions, name)]);
  const openDisputes = disputes.filter((_dispute, index) => optionIndexes[index] === undefined);
  return buildSuccessor(versions, { value, fields, changedFields, openDisputes }, author);
}
