import { SELF_PERSON_ID } from './entries';
import { sortByKey } from '../../utils/sortByKey';
import { getFullName } from '../getFullName';
import { RELATIONS } from './kinds/person';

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
