/** @jest-environment ./test/TimeZoneEnvironment.js */
/* global setTimeZone */
import { listAgenda, listSnoozeDates, truncateAgenda } from './agenda';
import { buildEntries, buildEntry, buildPlanItem } from '../../../test/factories/record';
import {
  buildMark,
  buildMedicationReminder,
  buildPlanItemReminder,
  buildVaccinationReminder,
} from '../../../test/factories/reminders';

const TODAY = '2027-01-12';
const YESTERDAY = '2027-01-11';

const buildReminderEntry = (fields, id = 'reminder-1') =>
  buildEntry('reminder', buildMedicationReminder(fields), id);
const buildMarkEntry = (fields) => buildEntry('doseLog', buildMark(fields));

function listItems(savedEntries, { date = TODAY, time = '12:00' } = {}) {
  const entries = buildEntries([buildEntry('medicine', {}, 'medicine-1'), ...savedEntries]);
  return listAgenda(entries, { date, now: new Date(`${TODAY}T${time}`) });
}

describe('today', () => {
  it('lists doses and appointments in order of time', () => {
    const items = listItems([
      buildReminderEntry({ times: ['08:00', '20:00'] }),
      buildEntry('reminder', buildVaccinationReminder()),
    ]);

    expect(items).toMatchObject([
      { time: '08:00', status: 'due' },
      { time: '15:30', type: 'appointment' },
      { time: '20:00', status: 'upcoming' },
    ]);
  });

  it('never shows two doses of one reminder as due', () => {
    const items = listItems([buildReminderEntry({ times: ['08:00', '20:00'] })], { time: '20:00' });

    expect(items).toMatchObject([{ status: 'unrecorded' }, { status: 'due' }]);
  });

  it.each([
    ['is switched off', { isActive: false }],
    ['starts tomorrow', { startDate: '2027-01-13' }],
    ['ended yesterday', { endDate: YESTERDAY }],
    ['is for another weekday', { weekdays: [1] }],
  ])('omits a reminder that %s', (_name, fields) => {
    expect(listItems([buildReminderEntry(fields)])).toEqual([]);
  });

  it.each([
    ['12:29', 'snoozed'],
    ['12:30', 'due'],
  ])('at %s shows a dose that is snoozed until 12:30 as %s', (time, status) => {
    const mark = buildMarkEntry({ status: 'snoozed', snoozedUntil: '2027-01-12T11:30:00.000Z' });

    expect(listItems([buildReminderEntry(), mark], { time })).toMatchObject([{ status }]);
  });
});

describe('a snoozed dose', () => {
  it('is upcoming again after its time is moved past the snooze', () => {
    const mark = buildMarkEntry({ status: 'snoozed', snoozedUntil: '2027-01-12T07:30:00.000Z' });

    expect(listItems([buildReminderEntry({ times: ['16:00'] }), mark])).toMatchObject([
      { time: '16:00', status: 'upcoming' },
    ]);
  });
});

describe('an open dose', () => {
  const replacement = buildReminderEntry({ times: ['09:00'] }, 'reminder-2');

  it.each([
    [true, 'the dose of a replaced reminder was taken', replacement, {}],
    [false, 'the dose of a replaced reminder was skipped', replacement, { status: 'skipped' }],
    [false, 'another medicine was taken', replacement, { medicineId: 'medicine-2' }],
    [false, 'its previous dose was taken', buildReminderEntry({ times: ['08:00', '09:00'] }), {}],
  ])('has isPossibleDuplicate=%s if %s', (isPossibleDuplicate, _name, reminder, markFields) => {
    expect(listItems([reminder, buildMarkEntry(markFields)]).at(-1)).toMatchObject({
      time: '09:00',
      isPossibleDuplicate,
    });
  });
});

describe('the reminder of a plan item', () => {
  const item = buildPlanItem({ medicineId: 'medicine-1', dose: '2 puffs', times: ['07:00'] });
  const reminder = buildEntry('reminder', buildPlanItemReminder({ planId: 'plan-1', item }));

  it('takes its times and dose from the item', () => {
    const plan = buildEntry('plan', { items: [item] }, 'plan-1');

    expect(listItems([plan, reminder])).toMatchObject([{ time: '07:00', dose: '2 puffs' }]);
  });

  it('ends with the plan', () => {
    const plan = buildEntry('plan', { items: [item], validTo: YESTERDAY }, 'plan-1');

    expect(listItems([plan, reminder])).toEqual([]);
  });

  it('is ignored after a merge has removed the item', () => {
    expect(listItems([buildEntry('plan', {}, 'plan-1'), reminder])).toEqual([]);
  });
});

describe('a taken dose', () => {
  it.each([
    ['its time is changed', [buildReminderEntry({ times: ['11:00'] })]],
    ['its amount is changed', [buildReminderEntry({ dose: '2 tablets' })]],
    ['its reminder is switched off', [buildReminderEntry({ isActive: false })]],
    ['its reminder is deleted', []],
    ['its reminder is deleted and created again', [buildReminderEntry({}, 'reminder-2')]],
  ])('stays as it was marked after %s', (_name, reminders) => {
    expect(listItems([...reminders, buildMarkEntry()])).toMatchObject([
      { time: '08:00', dose: '1 tablet', status: 'taken' },
    ]);
  });

  it.each(['Pacific/Honolulu', 'Pacific/Auckland'])('stays taken in %s', (timeZone) => {
    setTimeZone(timeZone);

    expect(listItems([buildReminderEntry(), buildMarkEntry()])).toMatchObject([
      { status: 'taken' },
    ]);
  });

  it('does not mark the dose of the day on which it was marked late', () => {
    const items = listItems([buildReminderEntry(), buildMarkEntry({ date: YESTERDAY })]);

    expect(items).toMatchObject([{ date: TODAY, status: 'due' }]);
  });

  it.each(['taken', 'skipped', 'snoozed'])(
    'wins over a later %s mark of another phone',
    (status) => {
      const laterMark = buildMarkEntry({ status, markedAt: '2027-01-12T07:30:00.000Z' });

      expect(listItems([buildReminderEntry(), laterMark, buildMarkEntry()])).toMatchObject([
        { status: 'taken', mark: { markedAt: '2027-01-12T07:04:00.000Z' } },
      ]);
    },
  );
});

describe('after midnight', () => {
  const reminder = buildReminderEntry({ times: ['23:30'] });

  it('keeps the open dose of the evening due', () => {
    expect(listItems([reminder], { time: '00:10' })).toMatchObject([
      { date: YESTERDAY, status: 'due' },
      { date: TODAY, status: 'upcoming' },
    ]);
  });

  it('omits a dose that was taken before midnight', () => {
    const mark = buildMarkEntry({
      date: YESTERDAY,
      time: '23:30',
      markedAt: '2027-01-11T22:35:00.000Z',
    });

    expect(listItems([reminder, mark], { time: '00:10' })).toMatchObject([{ date: TODAY }]);
  });

  it('leaves the open dose to the log after six hours', () => {
    expect(listItems([reminder], { time: '05:30' })).toMatchObject([{ date: TODAY }]);
  });
});

describe('an earlier day', () => {
  it('shows an unmarked dose as unrecorded', () => {
    expect(listItems([buildReminderEntry()], { date: YESTERDAY })).toMatchObject([
      { status: 'unrecorded' },
    ]);
  });

  it('shows no dose from before the reminder was switched on', () => {
    expect(listItems([buildReminderEntry({ activeSince: TODAY })], { date: YESTERDAY })).toEqual(
      [],
    );
  });
});

describe('listSnoozeDates', () => {
  it.each([
    ['07:00:00', '08:10'],
    ['09:00:45', '09:10'],
  ])('at %s first offers %s for a dose at 08:00', (time, expectedTime) => {
    const dates = listSnoozeDates({ date: TODAY, time: '08:00' }, new Date(`${TODAY}T${time}`));

    expect(dates[0]).toEqual(new Date(`${TODAY}T${expectedTime}`));
  });
});

describe('truncateAgenda', () => {
  const now = new Date(`${TODAY}T12:00`);

  it('keeps a dose that was just marked', () => {
    const items = listItems([
      buildReminderEntry({ times: ['08:00', '20:00'] }),
      buildMarkEntry({ markedAt: now.toISOString() }),
    ]);

    expect(truncateAgenda(items, 1, now)).toMatchObject([{ status: 'taken' }]);
  });

  it.each([
    ['keeps a list that fits', 5, ['08:00', '09:00', '10:00', '18:00', '20:00']],
    ['omits taken doses first', 4, ['09:00', '10:00', '18:00', '20:00']],
    ['omits the latest doses next', 3, ['09:00', '10:00', '18:00']],
    ['never omits a due dose', 1, ['09:00', '10:00']],
  ])('%s', (_name, maxCount, expectedTimes) => {
    const items = listItems([
      buildReminderEntry({ times: ['08:00', '09:00', '20:00'] }),
      buildReminderEntry({ times: ['10:00', '18:00'] }, 'reminder-2'),
      buildMarkEntry(),
    ]);

    expect(truncateAgenda(items, maxCount, now).map(({ time }) => time)).toEqual(expectedTimes);
  });
});
