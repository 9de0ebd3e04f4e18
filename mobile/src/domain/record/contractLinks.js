import { utf8ToBytes } from '@noble/hashes/utils.js';
import { hex } from '@scure/base';
import nacl from 'tweetnacl';

import { buildDeletion, buildUpdate, combineEdits } from './edits';
import { SELF_PERSON_ID, findEntry, listEntries } from './entries';
import { requiredTextSchema } from './fieldSchemas';
import { getSuccessorIds } from './formerIds';
import { personKind } from './kinds/person';
import { hasSameGivenName } from './personNames';
import { buildInitialVersion } from './reviseVersions';
import { getFullName } from '../getFullName';

/**
 * How one co-insured person of the contract relates to the people in the record.
 *
 * @typedef {import('./versions').Entry} Entry
 * @typedef {object} ContractLink
 * @property {object} coInsured
 * @property {'linked' | 'matched' | 'ambiguous' | 'missing'} status It is 'ambiguous' if somebody
 *   in the record has the given name or the birthDate, but nobody is the only one with both.
 * @property {Entry | null} person The linked or the matching person.
 *
 * Without a `personId`, a person is added to the record.
 *
 * @typedef {{ coInsured: object, personId?: string }} LinkRequest
 */

const ID_DIGEST_LENGTH = 12;

/** Returns those of `people` who are neither the policyholder nor linked to `coInsuredPersons`. */
export function listLinkablePeople(people, coInsuredPersons) {
  const isLinked = ({ value }) => coInsuredPersons.some(({ id }) => id === value.coInsuredId);
  return people.filter((person) => person.id !== SELF_PERSON_ID && !isLinked(person));
}

const hasBirthDate = (person, coInsured) => person.value.birthDate === coInsured.birthDate;
const hasGivenName = (person, coInsured) =>
  hasSameGivenName(person.value.name, coInsured.givenName);
const isMatch = (person, coInsured) =>
  hasBirthDate(person, coInsured) && hasGivenName(person, coInsured);

/** @returns {ContractLink[]} */
export function listContractLinks(people, coInsuredPersons) {
  const linkablePeople = listLinkablePeople(people, coInsuredPersons);
  const listMatches = (coInsured) => linkablePeople.filter((person) => isMatch(person, coInsured));
  const countMatches = (person) =>
    coInsuredPersons.filter((coInsured) => isMatch(person, coInsured)).length;

  return coInsuredPersons.map((coInsured) => {
    const linkedPerson = people.find(({ value }) => value.coInsuredId === coInsured.id);
    if (linkedPerson) return { coInsured, status: 'linked', person: linkedPerson };

    const matches = listMatches(coInsured);
    if (matches.length === 1 && countMatches(matches[0]) === 1) {
      return { coInsured, status: 'matched', person: matches[0] };
    }
    const isSimilar = (person) =>
      countMatches(person) === 0 &&
      (hasBirthDate(person, coInsured) || hasGivenName(person, coInsured));
    const isAmbiguous = matches.length > 0 || linkablePeople.some(isSimilar);
    return { coInsured, status: isAmbiguous ? 'ambiguous' : 'missing', person: null };
  });
}

/**
 * The id is derived, so that two phones that add the same person create one entry. That of a
 * deleted or merged person is not reused, because their log still refers to it. Row ids are not
 * encrypted, so it holds only a digest of `coInsuredId`.
 */
function derivePersonId(entries, coInsuredId) {
  const digest = hex.encode(nacl.hash(utf8ToBytes(coInsuredId)).slice(0, ID_DIGEST_LENGTH));
  const successorIds = getSuccessorIds(entries);
  const deletedIds = [...entries.deletion.values()].map(({ value }) => value.entryId);
  for (let attempt = 1; ; attempt += 1) {
    const id = `insured${attempt}-${digest}`;
    if (!findEntry(entries, id) && !successorIds.has(id) && !deletedIds.includes(id)) return id;
  }
}

function buildAddition(entries, coInsured, author) {
  const fullName = getFullName(coInsured);
  const value = personKind.schema.parse({
    name: requiredTextSchema.safeParse(fullName).success ? fullName : coInsured.givenName,
    birthDate: coInsured.birthDate,
    relation: coInsured.relation,
    coInsuredId: coInsured.id,
  });
  const entryId = derivePersonId(entries, coInsured.id);
  return {
    newVersions: [buildInitialVersion({ entryId, kind: 'person', value }, author)],
    supersededVersions: [],
  };
}

const buildIdUpdate = (entries, person, coInsuredId, author) =>
  buildUpdate(entries, { ...person, value: { ...person.value, coInsuredId } }, author);

const listLinkedPeople = (entries, coInsuredId) =>
  [...entries.person.values()].filter(({ value }) => value.coInsuredId === coInsuredId);

/** A sync may have come in between: a request for a linked or a deleted person changes nothing. */
export function buildLinks(entries, requests, author) {
  const edits = requests
    .filter(({ coInsured }) => listLinkedPeople(entries, coInsured.id).length === 0)
    .filter(({ personId }) => !personId || entries.person.has(personId))
    .map(({ coInsured, personId }) =>
      personId
        ? buildIdUpdate(entries, entries.person.get(personId), coInsured.id, author)
        : buildAddition(entries, coInsured, author),
    );
  return combineEdits(edits);
}

export function buildUnlink(entries, coInsuredId, author) {
  const people = listLinkedPeople(entries, coInsuredId);
  return combineEdits(people.map((person) => buildIdUpdate(entries, person, null, author)));
}

export function buildUnlinkOfAll(entries, author) {
  const people = [...entries.person.values()].filter(({ value }) => value.coInsuredId);
  return combineEdits(people.map((person) => buildIdUpdate(entries, person, null, author)));
}

/**
 * Reverts `linkEdit`, a result of `buildLinks`. An added person who has since been edited or
 * has entries, perhaps from another phone, is only unlinked.
 */
export function buildLinkReversal(entries, linkEdit, author) {
  const previousIds = new Set(linkEdit.supersededVersions.map(({ entryId }) => entryId));
  const isUnusedAddition = (person, versionId) =>
    !previousIds.has(person.id) &&
    person.versions.every(({ id }) => id === versionId) &&
    !listEntries(entries).some(({ value }) => value.personId === person.id);

  const edits = linkEdit.newVersions.flatMap(({ id, entryId }) => {
    const person = entries.person.get(entryId);
    if (!person) return [];
    return isUnusedAddition(person, id)
      ? buildDeletion(entries, [person], author)
      : buildIdUpdate(entries, person, null, author);
  });
  return combineEdits(edits);
}
