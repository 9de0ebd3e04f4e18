import { createReminderLabels } from './createReminderLabels';
import { buildEntries, buildEntry } from '../../../test/factories/record';
import { buildVaccinationReminder } from '../../../test/factories/reminders';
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

it('summarizes a past appointment without its lead time', () => {
  const reminder = buildVaccinationReminder({ date: '2027-01-11' });

  expect(createLabels().describeAppointment(reminder).summary).toBe('yesterday 15:30 · passed');
});

it.each([
  ['Anna', 'Emil'],
  ['Anna Lena', 'Anna Maria'],
])('calls Anna Lena "%s" when her sibling is %s', (expectedName, siblingName) => {
  const people = ['Anna Lena', siblingName].map((name) => buildEntry('person', { name }));

  expect(createLabels(people).getPersonName(people[0].id)).toBe(expectedName);
});
