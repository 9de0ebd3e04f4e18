import { createReminderLabels } from './createReminderLabels';
import { buildEntries, buildEntry } from '../../../test/factories/record';
import {
  buildMark,
  buildMedicationReminder,
  buildVaccinationReminder,
} from '../../../test/factories/reminders';
import { translateToEnglish } from '../../../test/translateToEnglish';
import { createFormatters } from '../../i18n/createFormatters';

function createLabels(savedEntries = []) {
  return createReminderLabels({
    t: translateToEnglish,
    formatters: createFormatters('en'),
    entries: buildEntries(savedEntries),
    today: '2027-01-12',
  });
}

it.each([
  ['daily 08:00, 20:00', { times: ['08:00', '20:00'] }],
  ['Fri–Sun 08:00', { weekdays: [0, 5, 6] }],
  ['Mon, Wed, Fri 08:00', { weekdays: [1, 3, 5] }],
  ['daily 08:00 · from tomorrow', { startDate: '2027-01-13' }],
  ['daily 08:00 · until today', { endDate: '2027-01-12' }],
  ['daily 08:00 · ended', { endDate: '2027-01-11' }],
])('summarizes a reminder as "%s"', (expectedSummary, fields) => {
  const reminder = buildEntry('reminder', buildMedicationReminder(fields));

  expect(createLabels().describeReminder(reminder).summary).toBe(expectedSummary);
});

it('summarizes a past appointment without its lead time', () => {
  const reminder = buildEntry('reminder', buildVaccinationReminder({ date: '2027-01-11' }));

  expect(createLabels().describeReminder(reminder).summary).toBe('yesterday 15:30 · passed');
});

it.each([
  ['Anna', 'Emil'],
  ['Anna Lena', 'Anna Maria'],
])('calls Anna Lena "%s" when her sibling is %s', (expectedName, siblingName) => {
  const people = ['Anna Lena', siblingName].map((name) => buildEntry('person', { name }));

  expect(createLabels(people).getPersonName(people[0].id)).toBe(expectedName);
});

it('states no time for a dose that was marked on a later day', () => {
  const mark = buildMark({ date: '2027-01-10' });

  expect(createLabels().formatDoseStatus({ status: 'taken', mark })).toBe('taken');
});
