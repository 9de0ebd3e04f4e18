import { getMedication } from './medication';
import { buildEntries, buildEntry } from '../../../test/factories/record';
import { buildSchedule } from '../../../test/factories/reminders';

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
