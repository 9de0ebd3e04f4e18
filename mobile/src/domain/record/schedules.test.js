import { findOverlappingSchedule, getActiveSince } from './schedules';
import { buildEntries, buildEntry, buildPlanItem } from '../../../test/factories/record';
import { buildMedicationReminder, buildPlanItemReminder } from '../../../test/factories/reminders';

const TODAY = '2027-01-12';

describe('findOverlappingSchedule', () => {
  function findOverlap(existingFields, fields, id) {
    const existing = buildEntry('reminder', buildMedicationReminder(existingFields), 'existing');
    const reminder = { id, value: buildMedicationReminder(fields) };
    return findOverlappingSchedule(buildEntries([existing]), reminder, TODAY);
  }

  it.each([
    ['at another time of day', {}, { times: ['20:00'] }],
    ['on one common weekday', { weekdays: [1, 3] }, { weekdays: [3, 5] }],
    ['on one common date', { endDate: '2027-02-01' }, { startDate: '2027-02-01' }],
  ])('finds a reminder of the same medicine %s', (_name, existingFields, fields) => {
    expect(findOverlap(existingFields, fields)).toMatchObject({ reminderId: 'existing' });
  });

  it.each([
    ['is for another medicine', { refId: 'medicine-2' }, {}],
    ['is switched off', { isActive: false }, {}],
    ['has ended', { endDate: '2027-01-11' }, {}],
    ['is for other weekdays', { weekdays: [1, 3] }, { weekdays: [2, 4] }],
    ['ends before the start', { endDate: '2027-01-31' }, { startDate: '2027-02-01' }],
    ['ends before the common weekday', { endDate: '2027-01-13' }, { weekdays: [5] }],
  ])('ignores a reminder that %s', (_name, existingFields, fields) => {
    expect(findOverlap(existingFields, fields)).toBeUndefined();
  });

  it.each([
    ['20:00', undefined],
    ['08:00', 'existing'],
  ])('for items of one plan at 08:00 and %s returns %s', (time, expectedReminderId) => {
    const items = ['08:00', time].map((itemTime) =>
      buildPlanItem({ medicineId: 'medicine-1', times: [itemTime] }),
    );
    const plan = buildEntry('plan', { items });
    const [existingValue, value] = items.map((item) =>
      buildPlanItemReminder({ planId: plan.id, item }),
    );
    const entries = buildEntries([plan, buildEntry('reminder', existingValue, 'existing')]);

    expect(findOverlappingSchedule(entries, { value }, TODAY)?.reminderId).toBe(expectedReminderId);
  });

  it('ignores the stored version of the reminder itself', () => {
    expect(findOverlap({}, {}, 'existing')).toBeUndefined();
  });
});

describe('getActiveSince', () => {
  it.each([
    ['a changed time', '2027-01-01', {}, { times: ['09:00'] }],
    ['an added time', TODAY, {}, { times: ['08:00', '20:00'] }],
    ['an added weekday', TODAY, { weekdays: [1] }, { weekdays: [1, 2] }],
    ['switching on', TODAY, { isActive: false }, {}],
  ])('after %s returns %s', (_name, expectedDate, previousFields, fields) => {
    const previousValue = buildMedicationReminder(previousFields);

    expect(getActiveSince(previousValue, buildMedicationReminder(fields), TODAY)).toBe(
      expectedDate,
    );
  });
});
