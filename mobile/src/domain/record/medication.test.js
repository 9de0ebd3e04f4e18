import { getMedication, listLastSchedules } from './medication';
import { buildEntries, buildEntry } from '../../../test/factories/record';
import { buildSchedule, onWeekdays } from '../../../test/factories/reminders';

it('lists the dosage that ended last first, so that a rejected one is not resumed', () => {
  const medicine = buildEntry('medicine', {}, 'medicine-1');
  const [chosenSchedule, rejectedSchedule] = [
    { startDate: '2026-03-01', stoppedOn: '2027-01-10' },
    { startDate: '2026-09-01', stoppedOn: '2026-09-02' },
  ].map((fields) => buildEntry('schedule', buildSchedule(fields)));
  const entries = buildEntries([medicine, chosenSchedule, rejectedSchedule]);

  const { pastSchedules } = getMedication(entries, medicine, '2027-01-12');

  expect(pastSchedules).toEqual([chosenSchedule, rejectedSchedule]);
});

it.each([
  [2, 'is for the other days', onWeekdays(6, 0)],
  [2, 'is as needed', { recurrence: { type: 'asNeeded', amount: '5 ml' } }],
  [1, 'was replaced on that day', { amount: '2 tablets' }],
  [1, 'was stopped earlier', { ...onWeekdays(6, 0), stoppedOn: '2027-01-05' }],
  [1, 'has run out since', { ...onWeekdays(6, 0), endDate: '2027-01-11' }],
])('has %i last schedules if the other stopped one %s', (count, _name, otherFields) => {
  const pastSchedules = [onWeekdays(1, 2, 3, 4, 5), otherFields].map((fields) =>
    buildEntry('schedule', buildSchedule({ stoppedOn: '2027-01-10', ...fields })),
  );

  expect(listLastSchedules(pastSchedules, '2027-01-12')).toEqual(pastSchedules.slice(0, count));
});
