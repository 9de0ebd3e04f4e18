import { describeAlternatives, describeName } from './alternatives';
import { SELF_PERSON_ID, findEntry, listEntries } from './entries';
import { sortByKey } from '../../utils/sortByKey';
import { getFullName } from '../getFullName';
import { RELATIONS } from './kinds/person';
import { LISTED_KINDS } from './sections';

/** The policyholder is not stored until their first edit, so that a new phone causes no conflict. */
export function createPrefilledSelf(account) {
  return {
    id: SELF_PERSON_ID,
    kind: 'person',
    value: {
      name: getFullName(account),
      birthDate: account.birthDate,
      relation: 'self',
      allergies: null,
    },
    versions: [],
    disputes: [],
    isConflicted: false,
    isSupported: true,
  };
}

const getSortKey = ({ id, value }) =>
  `${RELATIONS.indexOf(value.relation)}/${value.birthDate}/${id}`;

/** Sorts by relation, then the oldest first. */
export function sortPeople(people) {
  return sortByKey(people, getSortKey);
}

/** Returns `{ personId, entryList }` for each person whom listed entries name but the record lacks. */
export function listMissingPeople(entries) {
  const entryList = listEntries(entries, LISTED_KINDS).filter(
    ({ value }) => !findEntry(entries, value.personId),
  );
  return [...new Set(entryList.map(({ value }) => value.personId))].map((personId) => ({
    personId,
    entryList: entryList.filter(({ value }) => value.personId === personId),
  }));
}

/** Returns the first word of the name of `person`, or all of it if another of `people` shares that. */
export function getShortName(person, people, t) {
  const getFirstWord = ({ name }) => name.split(' ')[0];
  const hasNamesake = people.some(
    ({ id, value }) => id !== person.id && getFirstWord(value) === getFirstWord(person.value),
  );
  return hasNamesake ? describeName(person, t) : describeAlternatives(person, getFirstWord, t);
}
