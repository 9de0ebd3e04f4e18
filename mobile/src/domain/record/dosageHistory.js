// A schedule's `history` says which dosage held on each day, so that no edit or merge reaches back.
import isEqual from 'fast-deep-equal';

import {
  findPeriod,
  getCurrentPeriod,
  getDosageRange,
  getDoseId,
  getMinuteDistance,
} from './dosages';
import { listDistinct } from '../../utils/listDistinct';
import { sortByKey } from '../../utils/sortByKey';

/** @typedef {{ fromDate: string, dosage: import('./dosages').Dosage }} DosageChange */

// A time that moves further is another dose, which the intake of the old time does not answer.
const MAX_DOSE_SHIFT_MINUTES = 3 * 60;

// Values are immutable, and every listed day reads their changes.
const changesByValue = new WeakMap();

/**
 * `history` can hold the concurrent changes of several phones. `dosage` is the one that counts, so
 * it holds from its own day on and the changes after that day are void.
 */
function resolveChanges({ dosage, history }) {
  if (history.length === 0) return [];
  const { fromDate } =
    history.findLast((change) => isEqual(change.dosage, dosage)) ?? history.at(-1);
  return [...history.filter((change) => change.fromDate < fromDate), { fromDate, dosage }];
}

/** @returns {DosageChange[]} Oldest first. Empty for a dosage of release 1.0.0 without a reminder. */
function listDosageChanges(value) {
  if (!changesByValue.has(value)) changesByValue.set(value, resolveChanges(value));
  return changesByValue.get(value);
}

/** Returns the dosage that held on `date`, or null before the schedule's first change. */
export function getDosageOn(value, date) {
  return listDosageChanges(value).findLast(({ fromDate }) => fromDate <= date)?.dosage ?? null;
}

/** Like `getDosageOn`, but the latest dosage holds from `today` on, even if the date of the phone that saved it was ahead. */
export function findDosage(value, date, today) {
  if (date < today) return getDosageOn(value, date);
  return value.history.length > 0 ? value.dosage : null;
}

/** Returns the day since which the dosage reads as it does, or undefined if it has since its start. */
export function findLastChangeDate(value) {
  const isCurrent = ({ dosage: { periods, stoppedOn } }) =>
    isEqual(periods, value.dosage.periods) && stoppedOn === value.dosage.stoppedOn;
  const changes = listDosageChanges(value);
  const index = changes.findLastIndex((change) => !isCurrent(change));
  const date = index >= 0 && changes[index + 1].fromDate;
  return date && date > getDosageRange(value.dosage).startDate ? date : undefined;
}

/** Gives the same result in any order of `histories`. */
export function uniteHistories(histories) {
  return listDistinct(
    sortByKey(histories.flat(), (change) => `${change.fromDate}/${JSON.stringify(change.dosage)}`),
  );
}

/** Phones that only stopped one dosage on different days agree. The first stop counts. */
export function combineStops(dosages) {
  const isSameStop = ({ periods, stoppedOn }) => stoppedOn && isEqual(periods, dosages[0].periods);
  return dosages.every(isSameStop)
    ? sortByKey(dosages, ({ stoppedOn }) => stoppedOn)[0]
    : undefined;
}

/** Returns the id of the nearest of `previousDoses` for each time that has one. No id is used twice. */
function matchDoseIds(doses, previousDoses) {
  const pairs = doses
    .flatMap(({ time }) =>
      previousDoses.map((previousDose) => ({
        time,
        id: getDoseId(previousDose),
        shiftMinutes: getMinuteDistance(time, previousDose.time),
      })),
    )
    .filter(({ shiftMinutes }) => shiftMinutes <= MAX_DOSE_SHIFT_MINUTES);
  const idsByTime = new Map();
  for (const { time, id } of sortByKey(pairs, ({ shiftMinutes }) => shiftMinutes)) {
    if (!idsByTime.has(time) && ![...idsByTime.values()].includes(id)) idsByTime.set(time, id);
  }
  return idsByTime;
}

function assignDoseIds(doses, previousDoses) {
  const idsByTime = matchDoseIds(doses, previousDoses);
  const previousIds = previousDoses.map(getDoseId);
  return doses.map((dose) => {
    let newId = dose.time;
    while (previousIds.includes(newId)) newId += '+';
    const id = idsByTime.get(dose.time) ?? newId;
    return id === dose.time ? dose : { ...dose, id };
  });
}

const omitDoseIds = (dosage) => ({
  ...dosage,
  periods: dosage.periods.map((period) => ({
    ...period,
    doses: period.doses.map(({ id: _id, ...dose }) => dose),
  })),
});

/** Only the doses of `today` can have been marked, so only its period inherits ids. */
export function inheritDoseIds(dosage, previousDosage, today) {
  const previousDoses = getCurrentPeriod(previousDosage, today).doses;
  const currentPeriod = findPeriod({ ...dosage, stoppedOn: null }, today);
  return {
    ...dosage,
    periods: dosage.periods.map((period) =>
      period === currentPeriod
        ? { ...period, doses: assignDoseIds(period.doses, previousDoses) }
        : period,
    ),
  };
}

/**
 * Returns the schedule's `value` as it is stored: a changed dosage holds from `today`, and earlier
 * days keep that of `openedValue`, which is null for a new schedule.
 */
export function keepDosageHistory(value, openedValue, today) {
  const enteredDosage = omitDoseIds(value.dosage);
  if (!openedValue) {
    const history = [{ fromDate: today, dosage: enteredDosage }];
    return value.history.length > 0 ? value : { ...value, dosage: enteredDosage, history };
  }

  if (isEqual(enteredDosage, omitDoseIds(openedValue.dosage))) {
    const { dosage, history } = openedValue;
    const isFirstActivation = history.length === 0 && value.isNotifying;
    return {
      ...value,
      dosage,
      history: isFirstActivation ? [{ fromDate: today, dosage }] : history,
    };
  }

  const dosage = inheritDoseIds(enteredDosage, openedValue.dosage, today);
  const earlierChanges = listDosageChanges(openedValue).filter(({ fromDate }) => fromDate < today);
  return {
    ...value,
    dosage,
    history: [...earlierChanges, { fromDate: today, dosage }],
  };
}
