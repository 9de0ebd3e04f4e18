import fc from 'fast-check';

import {
  FREQUENCIES,
  createDosageFields,
  getCourseDates,
  getFrequencyChanges,
  getIntervalStartDate,
  toDosage,
  toDosageFields,
} from './dosageForm';
import { listDosageDoses, summarizeCourse } from './dosages';
import { listDosageErrors } from './dosageValidation';
import { resizeRows } from './doseRows';
import { dosageSchema } from './scheduleSchemas';

const TODAY = '2027-01-12';
const TIMES = ['08:00', '14:00', '20:00'];

const buildFields = (overrides) => ({ ...createDosageFields({ startDate: TODAY }), ...overrides });
const buildRows = (...amounts) =>
  amounts.map((amount, index) => ({ time: TIMES[index], amounts: [amount].flat() }));
const getPeriod = (overrides) => toDosage(buildFields(overrides)).periods[0];

describe('amounts', () => {
  it('applies a single amount to all times', () => {
    const { doses } = getPeriod({ doseRows: buildRows('', '5 ml', '') });

    expect(doses.map(({ amount }) => amount)).toEqual(['5 ml', '5 ml', '5 ml']);
  });

  it.each(['0', '0 ml', '0,0', '-', '–', '٠'])('plans no dose for the amount %j', (zero) => {
    expect(getPeriod({ doseRows: buildRows('1', zero, '½') }).doses).toEqual([
      { time: '08:00', amount: '1' },
      { time: '20:00', amount: '½' },
    ]);
  });

  it.each(['0,5 ml', '0.25', '1-2 tablets'])('keeps the amount %j as typed', (amount) => {
    expect(getPeriod({ doseRows: buildRows(amount) }).doses).toEqual([{ time: '08:00', amount }]);
  });
});

it.each([
  [{ doseRows: buildRows('1', '', '1') }, 'doseRows', 'amountMissing'],
  [{ doseRows: buildRows('0', '0') }, 'doseRows', 'onlyZeros'],
  [{ doseRows: buildRows('1-0-½') }, 'doseRows', 'wholeDay'],
  [{ doseRows: buildRows('1 - 0 - 1 - 0 Tabletten') }, 'doseRows', 'wholeDay'],
  [{ doseRows: buildRows('x'.repeat(101)) }, 'doseRows', 'amountTooLong'],
  [{ doseRows: [...buildRows('1'), ...buildRows('2')] }, 'doseRows', 'duplicateTime'],
  [{ frequency: 'weekly' }, 'weekdays', 'weekday'],
  [{ frequency: 'weekdays' }, 'weekdays', 'weekday'],
  [{ frequency: 'weekly', weekdays: [1], endDate: '2027-01-16' }, 'endDate', 'noDose'],
  [{ frequency: 'interval' }, 'intervalCount', 'intervalCount'],
  [{ frequency: 'interval', intervalCount: '1,5' }, 'intervalCount', 'intervalCount'],
  [{ frequency: 'interval', intervalCount: '366' }, 'intervalCount', 'intervalCount'],
  [{ frequency: 'steps', doseRows: buildRows(['2', '1']) }, 'stepLengths', 'stepLength'],
  [{ frequency: 'asNeeded' }, 'asNeededAmount', 'amountRequired'],
  [{ frequency: 'asNeeded', asNeededAmount: '1', maxCount: '0' }, 'maxCount', 'maxCount'],
  [
    { frequency: 'asNeeded', asNeededAmount: '1', minIntervalHours: '4-6' },
    'minIntervalHours',
    'minInterval',
  ],
])('rejects %j at %s', (overrides, fieldName, messageName) => {
  expect(listDosageErrors(buildFields(overrides))).toEqual([
    [fieldName, expect.stringContaining(`validation.${messageName}`)],
  ]);
});

it('requires an amount of an item of a plan', () => {
  expect(listDosageErrors(buildFields(), { isAmountRequired: true })).toEqual([
    ['doseRows', 'medicines.validation.amountRequired'],
  ]);
});

it.each([
  ['', null],
  ['6', 360],
  ['4,5', 270],
  [' 4.5 ', 270],
  ['٦', 360],
])('reads the minimum interval %j as %j minutes', (minIntervalHours, expectedMinutes) => {
  const { recurrence } = getPeriod({ frequency: 'asNeeded', minIntervalHours });

  expect(recurrence.minIntervalMinutes).toBe(expectedMinutes);
});

it.each([
  ['day', ['3', '2'], ['2027-01-12', '2027-01-14', '2027-01-15', '2027-01-16']],
  ['week', ['2', ''], ['2027-01-12', '2027-01-25', '2027-01-26', null]],
])('chains steps in the unit %s of the lengths %j', (stepUnit, stepLengths, expectedDates) => {
  const { periods } = toDosage(buildFields({ frequency: 'steps', stepUnit, stepLengths }));

  expect(periods.flatMap(({ startDate, endDate }) => [startDate, endDate])).toEqual(expectedDates);
});

it('starts a new rhythm of a running dosage today', () => {
  const fields = buildFields({ startDate: '2026-11-02' });

  const changes = getFrequencyChanges(fields, 'steps', { initialFields: fields, today: TODAY });

  expect(changes.startDate).toBe(TODAY);
});

it('carries no amount from a saved taper into another frequency', () => {
  const fields = buildFields({ frequency: 'steps', doseRows: buildRows(['40 mg', '10 mg']) });

  const changes = getFrequencyChanges(fields, 'daily', { initialFields: fields, today: TODAY });

  expect(changes.doseRows).toEqual([{ time: '08:00', amounts: [] }]);
});

it.each([
  ['2027-01-10', { startDate: '2027-01-10', endDate: '2027-01-16' }],
  ['2026-11-02', { startDate: TODAY, endDate: '2027-01-18' }],
])('gives a dosage from %s the seven days %j', (startDate, expectedDates) => {
  expect(getCourseDates(startDate, 7, TODAY)).toEqual(expectedDates);
});

it.each([
  [['08:00'], 3, TIMES],
  [TIMES, 2, ['08:00', '20:00']],
  [['07:00', '19:00'], 3, ['07:00', '14:00', '19:00']],
  [['07:00', '19:00'], 1, ['07:00']],
])('resizes the times %j to %i', (times, count, expectedTimes) => {
  const rows = times.map((time) => ({ time, amounts: [] }));

  expect(resizeRows(rows, count).map(({ time }) => time)).toEqual(expectedTimes);
});

describe('three doses a day for seven days', () => {
  const buildCourse = (firstDoseTime) =>
    toDosage(
      buildFields({
        doseRows: buildRows('5 ml', '', ''),
        ...getCourseDates(TODAY, 7, TODAY),
        courseDayCount: 7,
        firstDoseTime,
      }),
    );
  const listTimes = (dosage, date) => listDosageDoses(dosage, date).map(({ time }) => time);

  it.each([
    ['09:41', TIMES],
    ['15:00', ['14:00', '20:00']],
    ['18:30', ['20:00']],
  ])('entered at %s have the doses %j on the first day', (time, expectedTimes) => {
    expect(listTimes(buildCourse(time), TODAY)).toEqual(expectedTimes);
  });

  it.each([
    ['09:41', { lastDate: '2027-01-18', lastTime: '20:00' }],
    ['15:00', { lastDate: '2027-01-19', lastTime: '08:00' }],
    ['18:30', { lastDate: '2027-01-19', lastTime: '14:00' }],
  ])('entered at %s are 21 doses up to %j', (time, expectedEnd) => {
    expect(summarizeCourse(buildCourse(time))).toEqual({ doseCount: 21, ...expectedEnd });
  });

  it('end with the doses that the first day lacked', () => {
    expect(listTimes(buildCourse('18:30'), '2027-01-19')).toEqual(['08:00', '14:00']);
  });
});

it('keeps a chosen last day of a dosage that starts in the evening', () => {
  const fields = { doseRows: buildRows('1', '1'), firstDoseTime: '14:00', endDate: '2027-01-18' };

  expect(summarizeCourse(toDosage(buildFields(fields)))).toEqual({
    doseCount: 13,
    lastDate: '2027-01-18',
    lastTime: '14:00',
  });
});

describe('a dose every 14 days since 2 November', () => {
  const initialFields = buildFields({
    frequency: 'interval',
    intervalCount: '14',
    startDate: '2026-11-02',
  });

  it.each([
    ['a new interval from its last dose', { intervalCount: '10' }, '2027-01-11'],
    ['a new unit from its last dose', { intervalUnit: 'week' }, '2027-01-11'],
    ['the restored interval from its first day', { startDate: '2027-01-11' }, '2026-11-02'],
    ['from a chosen day', { intervalCount: '10', startDate: '2027-01-20' }, '2027-01-20'],
  ])('counts %s', (_name, changes, expectedDate) => {
    const fields = { ...initialFields, ...changes };

    expect(getIntervalStartDate(fields, { initialFields, today: TODAY })).toBe(expectedDate);
  });
});

describe('any valid fields', () => {
  const OPTIONS = { seed: 16, numRuns: 300 };
  const count = fc.integer({ min: 1, max: 40 }).map(String);
  const stepAmounts = fc.array(fc.constantFrom('1', '½', '5 ml', '0', ''), {
    minLength: 3,
    maxLength: 3,
  });
  const dosages = fc
    .record({
      frequency: fc.constantFrom(...FREQUENCIES),
      weekdays: fc.subarray([1, 3, 0]),
      intervalCount: count,
      intervalUnit: fc.constantFrom('day', 'week'),
      doseRows: fc
        .array(stepAmounts, { minLength: 1, maxLength: 3 })
        .map((list) => buildRows(...list)),
      stepUnit: fc.constantFrom('day', 'week'),
      stepLengths: fc.array(fc.oneof(count, fc.constant('')), { minLength: 2, maxLength: 3 }),
      asNeededAmount: fc.constant('5 ml'),
      minIntervalHours: fc.constantFrom('', '6', '0,33', '4.5'),
      maxCount: fc.oneof(count, fc.constant('')),
      firstDoseTime: fc.constantFrom(null, '13:00', '19:00'),
      duration: fc.constantFrom(
        ...[null, '2027-01-14', '2027-01-18', '2027-04-01'].map((endDate) => ({ endDate })),
        { endDate: '2027-01-18', courseDayCount: 7 },
      ),
    })
    .map(({ duration, ...fields }) => buildFields({ ...fields, ...duration }))
    .filter((fields) => listDosageErrors(fields).length === 0)
    .map(toDosage);

  it('give a dosage that can be stored', () => {
    fc.assert(
      fc.property(dosages, (dosage) => {
        expect(dosageSchema.safeParse(dosage).error).toBeUndefined();
      }),
      OPTIONS,
    );
  });

  it('give a dosage that opening and saving leaves unchanged', () => {
    fc.assert(
      fc.property(dosages, (dosage) => {
        expect(toDosage(toDosageFields(dosage))).toEqual(dosage);
      }),
      OPTIONS,
    );
  });
});
