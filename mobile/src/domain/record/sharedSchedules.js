// The dosages of two people who are being merged.
import isEqual from 'fast-deep-equal';

import { isAsNeeded, listRemainingPeriods } from './dosages';
import { replaceFormerIds } from './formerIds';
import { toComparisonKey } from './freeTexts';
import { hasSameMedicineName, matchItems } from './sharedEntries';
import { getLatestDate } from '../../utils/calendar';

function describeRemainingDoses({ dosage }, today) {
  return listRemainingPeriods(dosage, today).map((period) => {
    const { startDate, endDate, recurrence, doses } = period;
    return {
      // An interval counts from its start.
      startDate: recurrence.type === 'interval' ? startDate : getLatestDate([startDate, today]),
      endDate,
      firstDoseIndex: startDate < today ? 0 : (period.firstDoseIndex ?? 0),
      lastDoseIndex: period.lastDoseIndex ?? doses.length - 1,
      recurrence: {
        ...recurrence,
        weekdays: [...(recurrence.weekdays ?? [])].sort(),
        amount: toComparisonKey(recurrence.amount),
      },
      doses: doses.map(({ time, amount }) => `${time}/${toComparisonKey(amount)}`).sort(),
    };
  });
}

const hasListedDoses = ({ value }) =>
  value.history.length > 0 && !value.dosage.periods.every(isAsNeeded);

const getRank = (schedule) => Number(schedule.value.isNotifying) + Number(hasListedDoses(schedule));

/**
 * Of two schedules that ask for the same doses, one is stopped and not deleted, so that its earlier
 * days stay. The other takes over its position in a plan, unless it has one of its own.
 */
function combineSchedules([first, second], today) {
  const [running, redundant] = getRank(second) > getRank(first) ? [second, first] : [first, second];
  const { planId, planIndex, dosage } = redundant.value;
  const isPlanInherited = running.value.planId === null && planId !== null;
  const applyChanges = (entry, changes) => ({ ...entry, value: { ...entry.value, ...changes } });
  return [
    applyChanges(running, isPlanInherited && { planId, planIndex }),
    applyChanges(redundant, {
      dosage: { ...dosage, stoppedOn: today },
      ...(isPlanInherited && { planId: null }),
    }),
  ];
}

/**
 * Compares the two people's `scheduleLists` from `today` on. Returns the `sharedSchedules` with their
 * new values, and the `contradictorySchedules`, which give one medicine in different doses.
 */
export function compareSchedules(scheduleLists, { medicines, successorIds, today }) {
  const isRunning = ({ value }) =>
    listRemainingPeriods(value.dosage, today).length > 0 && medicines.has(value.medicineId);
  const describeSchedule = ({ value }) => ({
    medicineId: replaceFormerIds(value, successorIds).medicineId,
    periods: describeRemainingDoses(value, today),
  });
  const isContradiction = ({ value: first }, { value: second }) =>
    first.personId !== second.personId &&
    hasSameMedicineName(medicines.get(first.medicineId), medicines.get(second.medicineId));

  const runningLists = scheduleLists.map((schedules) => schedules.filter(isRunning));
  const matches = matchItems(...runningLists, (first, second) =>
    isEqual(describeSchedule(first), describeSchedule(second)),
  );
  const unmatchedSchedules = runningLists
    .flat()
    .filter((schedule) => !matches.flat().includes(schedule) && hasListedDoses(schedule));
  return {
    sharedSchedules: matches.flatMap((match) => combineSchedules(match, today)),
    contradictorySchedules: unmatchedSchedules.filter((schedule) =>
      unmatchedSchedules.some((other) => isContradiction(schedule, other)),
    ),
  };
}
