import { planPeopleMerge } from './mergePeople';
import { buildDosage, buildEntries, buildEntry } from '../../../test/factories/record';

const TODAY = '2027-01-12';
const COURSE = {
  startDate: '2027-01-10',
  endDate: '2027-01-17',
  doses: ['08:00', '14:00', '20:00'].map((time) => ({ time, amount: '5 ml' })),
};

function buildChildEntries(personId, periodFields) {
  const medicine = buildEntry('medicine', { personId, name: 'Amoxicillin' });
  const dosage = buildDosage({ ...COURSE, ...periodFields });
  const history = [{ fromDate: COURSE.startDate, dosage }];
  return [
    buildEntry('person', {}, personId),
    medicine,
    buildEntry('schedule', { personId, medicineId: medicine.id, dosage, history }),
  ];
}

function planMerge(keptFields) {
  const entries = buildEntries([...buildChildEntries('a', keptFields), ...buildChildEntries('b')]);
  const pair = { keptPerson: entries.person.get('a'), duplicate: entries.person.get('b') };
  return planPeopleMerge(entries, pair, TODAY);
}

it.each([
  ['end with different doses', { lastDoseIndex: 0 }],
  ['start today with different doses', { startDate: TODAY, firstDoseIndex: 2 }],
])('treats two courses that %s as contradictory', (_name, keptFields) => {
  expect(planMerge(keptFields).contradictorySchedules).toHaveLength(2);
});

it.each([
  ['differ only on a past first day', { firstDoseIndex: 2 }],
  ['both end with the last dose of the day', { lastDoseIndex: 2 }],
])('merges two courses that %s', (_name, keptFields) => {
  expect(planMerge(keptFields).isPossible).toBe(true);
});
