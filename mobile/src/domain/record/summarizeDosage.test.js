import { describePreviousDose, summarizeDosage } from './summarizeDosage';
import { buildDosage, buildEntries, buildEntry, buildPeriod } from '../../../test/factories/record';
import { buildMark, onWeekdays } from '../../../test/factories/reminders';
import { translateToEnglish } from '../../../test/translateToEnglish';
import { createFormatters } from '../../i18n/createFormatters';

const TUESDAY = '2027-01-12';
const CONTEXT = { t: translateToEnglish, formatters: createFormatters('en'), today: TUESDAY };

function summarizeFields(fields, options = {}) {
  const dosage = buildDosage({ startDate: TUESDAY, ...fields });
  const { title, lines } = summarizeDosage(dosage, options, CONTEXT);
  return [title, ...lines];
}

beforeAll(() => jest.useFakeTimers({ now: new Date(`${TUESDAY}T09:00`) }));
afterAll(() => jest.useRealTimers());

it.each([
  [
    'a course',
    { amount: '5 ml', times: ['08:00', '14:00', '20:00'], endDate: '2027-01-18' },
    ['5 ml three times a day for 7 days', '21 doses. The last is on Monday, 18 January at 20:00.'],
  ],
  [
    'a course that starts in the evening',
    {
      amount: '5 ml',
      times: ['08:00', '14:00', '20:00'],
      endDate: '2027-01-19',
      firstDoseIndex: 2,
      lastDoseIndex: 1,
    },
    [
      '5 ml three times a day for 7 days',
      'The first dose is today at 20:00. 21 doses. The last is on Tuesday, 19 January at 14:00.',
    ],
  ],
  [
    'a weekly medicine',
    onWeekdays(5),
    [
      '1 tablet once a week on Friday at 08:00',
      'The first dose is on Friday, 15 January at 08:00. No end date.',
    ],
  ],
  [
    'a taper',
    {
      periods: [
        buildPeriod({ amount: '40 mg', startDate: TUESDAY, endDate: '2027-01-14' }),
        buildPeriod({ amount: '5 mg', startDate: '2027-01-15' }),
      ],
    },
    ['40 mg once a day for 3 days, then 5 mg once a day', 'No end date.'],
  ],
  [
    'a course under way',
    { startDate: '2027-01-10', endDate: '2027-01-13' },
    ['1 tablet once a day for 4 days', 'The last dose is tomorrow at 08:00.'],
  ],
  [
    'a course in the past',
    { startDate: '2027-01-04', endDate: '2027-01-04' },
    ['1 tablet once a day for 1 day', 'It already ended on Monday, 4 January.'],
  ],
])('states %s', (_name, fields, expectedTexts) => {
  expect(summarizeFields(fields)).toEqual(expectedTexts);
});

it('says when an edit removes the dose of today', () => {
  expect(summarizeFields(onWeekdays(5), { openedDosage: buildDosage() })).toContainEqual(
    expect.stringContaining('No dose is planned for today'),
  );
});

describe('a medicine that was weekly on Monday', () => {
  const schedule = buildEntry('schedule', { dosage: buildDosage(onWeekdays(1)) });
  const intake = buildEntry('intake', {
    date: '2027-01-11',
    takenAt: new Date('2027-01-11T08:04').toISOString(),
  });

  it.each([
    [onWeekdays(3), [intake], 'Last taken yesterday at 08:04. The next dose is tomorrow at 08:00.'],
    [onWeekdays(3), [], 'The previous dose was due yesterday. The next dose is tomorrow at 08:00.'],
    [{}, [intake], 'Last taken yesterday at 08:04. The next dose is today at 08:00.'],
  ])('sets its last dose beside the next one of %j (%#)', (fields, intakes, expectedText) => {
    const entries = buildEntries([schedule, ...intakes]);
    const previousDose = describePreviousDose(schedule.value.medicineId, { ...CONTEXT, entries });

    expect(summarizeFields(fields, { previousDose })[1]).toContain(expectedText);
  });
});

describe('a weekly dose that was taken this morning', () => {
  const openedDosage = buildDosage(onWeekdays(2));
  const schedule = buildEntry('schedule', { dosage: openedDosage }, 'schedule-1');
  const entries = buildEntries([schedule, buildEntry('intake', buildMark())]);

  function summarizeEdit(fields) {
    const previousDose = describePreviousDose(schedule.value.medicineId, { ...CONTEXT, entries });
    return summarizeFields({ ...onWeekdays(2), ...fields }, { openedDosage, previousDose }).join(
      ' ',
    );
  }

  it.each([
    [{ amount: '2 tablets' }, 'on Tuesday, 19 January at 08:00'],
    [{ times: ['10:00'] }, 'on Tuesday, 19 January at 10:00'],
    [{ times: ['20:00'] }, 'today at 20:00'],
  ])('is followed after the edit %j by one %s', (fields, expectedText) => {
    expect(summarizeEdit(fields)).toContain(`The next dose is ${expectedText}.`);
  });

  it('is not announced with a new amount', () => {
    expect(summarizeEdit({ amount: '2 tablets' })).not.toContain('Today too');
  });
});
