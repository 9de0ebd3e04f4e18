// A medicine keeps its earlier strengths, because "1 tablet" on an earlier day meant the one of then.
import { listDistinct } from '../../utils/listDistinct';
import { sortByKey } from '../../utils/sortByKey';

export function getStrengthOn({ strength, formerStrengths = [] }, date) {
  return formerStrengths.find(({ replacedOn }) => date < replacedOn)?.strength ?? strength;
}

export const uniteFormerStrengths = (lists) =>
  listDistinct(sortByKey(lists.flat(), ({ replacedOn, strength }) => `${replacedOn}/${strength}`));

/** Filling in a missing strength changes none, and a day's first change holds the one before it. */
export function keepStrengthHistory(value, openedValue, today) {
  const { strength, formerStrengths = [] } = openedValue ?? {};
  const isRecorded = formerStrengths.some(({ replacedOn }) => replacedOn === today);
  return !strength || strength === value.strength || isRecorded
    ? value
    : { ...value, formerStrengths: [...formerStrengths, { strength, replacedOn: today }] };
}
