import { createInstance } from 'i18next';

import { describeDosage, describePeriod, describeWholeDosage } from './describeDosage';
import { buildDosage, buildPeriod } from '../../../test/factories/record';
import { createFormatters } from '../../i18n/createFormatters';
import { resources } from '../../i18n/resources';

const i18n = createInstance();
i18n.init({ resources, initAsync: false, interpolation: { escapeValue: false } });

const buildContext = (language) => ({
  t: i18n.getFixedT(language),
  formatters: createFormatters(language),
  today: '2027-01-12',
});
const ENGLISH = buildContext('en');

const WEEKLY = { type: 'weekdays', weekdays: [1] };
const AS_NEEDED = { type: 'asNeeded', amount: '5 ml' };
const TAPER = buildDosage({
  periods: [
    buildPeriod({ amount: '40 mg', startDate: '2027-01-08', endDate: '2027-01-10' }),
    buildPeriod({ amount: '20 mg', startDate: '2027-01-11', endDate: '2027-01-15' }),
  ],
});

beforeAll(() => jest.useFakeTimers({ now: new Date('2027-01-12T09:00') }));
afterAll(() => jest.useRealTimers());

it.each([
  [{}, '1 tablet daily at 08:00', '1 tablet täglich um 08:00'],
  [{ amount: '' }, 'Daily at 08:00', 'Täglich um 08:00'],
  [
    { amount: '5 ml', times: ['20:00', '08:00', '14:00'] },
    '5 ml daily at 08:00, 14:00 and 20:00',
    '5 ml täglich um 08:00, 14:00 und 20:00',
  ],
  [
    {
      doses: [
        { time: '08:00', amount: '1' },
        { time: '20:00', amount: '½' },
      ],
    },
    'Daily: 1 at 08:00 and ½ at 20:00',
    'Täglich: 1 um 08:00 und ½ um 20:00',
  ],
  [
    { amount: '10 mg', recurrence: WEEKLY },
    '10 mg once a week on Monday at 08:00',
    '10 mg einmal pro Woche am Montag um 08:00',
  ],
  [
    { amount: '10 mg', recurrence: { type: 'weekdays', weekdays: [0, 3] } },
    '10 mg every Wednesday and Sunday at 08:00',
    '10 mg jeden Mittwoch und Sonntag um 08:00',
  ],
  [
    { amount: '10 mg', recurrence: { type: 'interval', count: 3, unit: 'day' } },
    '10 mg every 3 days at 08:00',
    '10 mg alle 3 Tage um 08:00',
  ],
  [
    { amount: '10 mg', recurrence: { type: 'interval', count: 2, unit: 'week' } },
    '10 mg every 2 weeks on Friday at 08:00',
    '10 mg alle 2 Wochen am Freitag um 08:00',
  ],
  [{ recurrence: AS_NEEDED }, '5 ml as needed', '5 ml bei Bedarf'],
  [
    { recurrence: { ...AS_NEEDED, minIntervalMinutes: 270, maxCountPer24Hours: 3 } },
    '5 ml as needed, at least 4 h 30 min apart, at most 3 times in 24 h',
    '5 ml bei Bedarf, mindestens 4\u00a0Std. 30\u00a0Min. Abstand, höchstens 3-mal in 24 Std.',
  ],
])('describes the period %j in both languages', (fields, ...expectedTexts) => {
  const texts = ['en', 'de'].map((language) =>
    describePeriod(buildPeriod(fields), buildContext(language)),
  );

  expect(texts).toEqual(expectedTexts);
});

it.each([
  [{}, 'no end'],
  [{ startDate: '2027-01-10', endDate: '2027-01-16' }, 'day 3 of 7 · until 16 January'],
  [{ startDate: '2027-01-13' }, 'from tomorrow · no end'],
])('ends the row of the dosage %j with "%s"', (fields, expectedEnd) => {
  expect(describeDosage(buildDosage(fields), ENGLISH)).toBe(
    `1 tablet daily at 08:00 · ${expectedEnd}`,
  );
});

it.each([
  [{ endDate: '2027-01-04' }, 'Ended on Monday, 4 January'],
  [{ stoppedOn: '2027-01-12' }, 'Stopped today'],
])('starts the row of the dosage %j with "%s"', (fields, expectedStart) => {
  expect(describeDosage(buildDosage(fields), ENGLISH)).toBe(
    `${expectedStart} · 1 tablet daily at 08:00`,
  );
});

it('names the next dose of an interval', () => {
  const dosage = buildDosage({ recurrence: { type: 'interval', count: 2, unit: 'week' } });

  expect(describeDosage(dosage, ENGLISH)).toContain('next dose on Friday, 15 January');
});

it('does not call today’s dose of an interval the next, because it may have been taken', () => {
  const recurrence = { type: 'interval', count: 2, unit: 'week' };

  expect(describeDosage(buildDosage({ recurrence, startDate: '2026-12-29' }), ENGLISH)).toContain(
    'today, then on Tuesday, 26 January',
  );
});

it('describes the step of a taper that applies today', () => {
  expect(describeDosage(TAPER, ENGLISH)).toBe(
    '20 mg daily at 08:00 · step 2 of 2 · day 5 of 8 · until 15 January',
  );
});

it('lists every step of a whole dosage with its dates', () => {
  expect(describeWholeDosage(TAPER, ENGLISH).split('\n')).toEqual([
    '40 mg daily at 08:00 · 8 January 2027 to 10 January 2027',
    '20 mg daily at 08:00 · 11 January 2027 to 15 January 2027',
  ]);
});
