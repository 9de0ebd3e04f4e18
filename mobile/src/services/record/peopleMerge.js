import { buildMergeRefusal, findCurrentPair } from '../../domain/record/duplicatePeople';
import { buildPeopleMerge, planPeopleMerge } from '../../domain/record/mergePeople';
import { AppError } from '../../utils/AppError';
import { toCalendarDate } from '../../utils/dates';

const createOutdatedError = ({ keptPerson, duplicate }) =>
  new AppError(
    'people_merge_outdated',
    `The offer for keptPerson=${keptPerson.id} and duplicate=${duplicate.id} no longer holds`,
  );

/** A sync may have changed `pair` since it was shown, so `buildEdit` gets its current state. */
function editPair(record, pair, buildEdit) {
  return record.applyEdit([pair.keptPerson.id], (entries, author) => {
    const currentPair = findCurrentPair(entries, pair);
    if (!currentPair) throw createOutdatedError(pair);
    return buildEdit(entries, currentPair, author);
  });
}

export function mergePeople(record, pair) {
  return editPair(record, pair, (entries, currentPair, author) => {
    const plan = planPeopleMerge(entries, currentPair, toCalendarDate(new Date()));
    if (!plan.isPossible) throw createOutdatedError(pair);
    return buildPeopleMerge(entries, plan, author);
  });
}

export const declinePeopleMerge = (record, pair) => editPair(record, pair, buildMergeRefusal);
