import { listContradictionSaves, listContradictions } from './contradictions';
import { buildEntries, buildEntry } from '../../../test/factories/record';
import { buildSchedule, onWeekdays } from '../../../test/factories/reminders';

const TODAY = '2027-01-12';
const AS_NEEDED = { recurrence: { type: 'asNeeded', amount: '1 puff' } };
const WEEKLY_EVENING_ITEM = { planId: 'plan', times: ['20:00'], ...onWeekdays(4) };

const buildAlternateDays = (startDate) => ({
  startDate,
  recurrence: { type: 'interval', count: 2, unit: 'day' },
});

const buildSchedules = (...fieldsList) =>
  buildEntries(
    fieldsList.map((fields, index) =>
      buildEntry('schedule', buildSchedule(fields), `schedule-${index}`),
    ),
  );

it.each([
  [1, 'have different amounts', { amount: '5 ml' }, { amount: '2.5 ml', planId: 'plan' }],
  [1, 'are weekly and daily', onWeekdays(1), {}],
  [1, 'are weekly on different days', onWeekdays(1), onWeekdays(4)],
  [1, 'differ while one is silenced', { isNotifying: false }, { times: ['09:00'] }],
  [1, 'are both as needed', AS_NEEDED, AS_NEEDED],
  [1, 'share a time in one plan', { planId: 'plan' }, { planId: 'plan' }],
  [0, 'have different times in one plan', { planId: 'plan' }, { planId: 'plan', times: ['20:00'] }],
  [1, 'are weekly in one plan', { planId: 'plan', ...onWeekdays(1) }, WEEKLY_EVENING_ITEM],
  [0, 'divide the week', onWeekdays(1, 2, 3, 4, 5), onWeekdays(6, 0)],
  [1, 'fill the week and share a day', onWeekdays(1, 2, 3, 4, 5), onWeekdays(5, 6, 0)],
  [0, 'alternate', buildAlternateDays('2027-01-11'), buildAlternateDays('2027-01-12')],
  [1, 'fall on the same days', buildAlternateDays('2027-01-10'), buildAlternateDays('2027-01-12')],
  [0, 'are regular and as needed', {}, AS_NEEDED],
  [0, 'follow each other', { endDate: '2027-01-20' }, { startDate: '2027-01-21' }],
  [0, 'overlapped only in the past', { endDate: '2027-01-11' }, {}],
  [0, 'include a stopped one', { stoppedOn: TODAY }, {}],
  [0, 'are for different medicines', { medicineId: 'medicine-2' }, {}],
])('finds %i contradictions in schedules that %s', (expectedCount, _name, first, second) => {
  expect(listContradictions(buildSchedules(first, second), TODAY)).toHaveLength(expectedCount);
});

it.each([[['schedule-0']], [['schedule-1']], [['schedule-0', 'schedule-1']]])(
  'ends a contradiction by keeping %j',
  (keptIds) => {
    const entries = buildSchedules({ amount: '5 ml' }, { amount: '2.5 ml' });
    const [contradiction] = listContradictions(entries, TODAY);

    const saves = listContradictionSaves(contradiction, keptIds, TODAY);

    const savedEntries = saves.map(({ kind, value, entryId }) => buildEntry(kind, value, entryId));
    expect(
      listContradictions(buildEntries([...entries.schedule.values(), ...savedEntries]), TODAY),
    ).toEqual([]);
  },
);
