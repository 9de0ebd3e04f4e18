import { buildUpdate } from './edits';
import { SELF_PERSON_ID, listEntries } from './entries';
import { hasSameGivenName, hasSameName } from './personNames';
import { sortByKey } from '../../utils/sortByKey';

/**
 * Two entries that seem to be one person. Every phone assigns the same roles, so concurrent merges
 * write the same values.
 *
 * @typedef {import('./versions').Entry} Entry
 * @typedef {{ keptPerson: Entry, duplicate: Entry }} PersonPair
 */

/** A person added from the contract has a full name, where the user may have typed a given name. */
function hasSameIdentity({ value: first }, { value: second }) {
  if (first.coInsuredId && first.coInsuredId === second.coInsuredId) return true;
  const isOneLinked = Boolean(first.coInsuredId) !== Boolean(second.coInsuredId);
  const hasEqualNames = isOneLinked ? hasSameGivenName : hasSameName;
  return first.birthDate === second.birthDate && hasEqualNames(first.name, second.name);
}

const isDeclaredDistinct = (person, otherPerson) =>
  person.value.distinctIds?.includes(otherPerson.id);

const isSamePerson = (first, second) =>
  hasSameIdentity(first, second) &&
  !isDeclaredDistinct(first, second) &&
  !isDeclaredDistinct(second, first);

/** A merge would drop a dispute's other options, and cannot rewrite a newer app's entry. */
export function isMergeable(entries, { keptPerson, duplicate }) {
  const personIds = [keptPerson.id, duplicate.id];
  return listEntries(entries)
    .filter(({ id, value }) => personIds.includes(id) || personIds.includes(value.personId))
    .every(({ isSupported, isConflicted }) => isSupported && !isConflicted);
}

/** @returns {PersonPair[]} */
export function listDuplicatePeople(entries) {
  const people = sortByKey([...entries.person.values()], ({ id }) =>
    id === SELF_PERSON_ID ? '' : id,
  );
  return people
    .flatMap((keptPerson, index) =>
      people.slice(index + 1).map((duplicate) => ({ keptPerson, duplicate })),
    )
    .filter(({ keptPerson, duplicate }) => isSamePerson(keptPerson, duplicate));
}

/** Returns the current state of `pair`, or undefined if it is no longer offered. */
export function findCurrentPair(entries, pair) {
  return listDuplicatePeople(entries).find(
    ({ keptPerson, duplicate }) =>
      keptPerson.id === pair.keptPerson.id && duplicate.id === pair.duplicate.id,
  );
}

/** Returns the edit that ends the offer to merge the pair, on every phone. */
export function buildMergeRefusal(entries, { keptPerson, duplicate }, author) {
  const distinctIds = [...(keptPerson.value.distinctIds ?? []), duplicate.id];
  return buildUpdate(
    entries,
    { ...keptPerson, value: { ...keptPerson.value, distinctIds } },
    author,
  );
}
