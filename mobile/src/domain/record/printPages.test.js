import { SELF_PERSON_ID } from './entries';
import { renderPlanPage, renderSummaryPage } from './printPages';
import { buildEntries, buildEntry, buildPlanItem } from '../../../test/factories/record';
import { buildMedicationReminder } from '../../../test/factories/reminders';
import { translateToEnglish } from '../../../test/translateToEnglish';
import { createFormatters } from '../../i18n/createFormatters';

const CONTEXT = { t: translateToEnglish, formatters: createFormatters('en'), today: '2027-01-12' };

const person = buildEntry('person', { allergies: 'Penicillin' }, SELF_PERSON_ID);
const medicine = buildEntry('medicine', { name: 'Budesonide', strength: '200 µg', form: null });
const items = [
  buildPlanItem({ medicineId: medicine.id, dose: '2 puffs', times: ['07:00', '19:00'] }),
];

const extractText = (html) => html.slice(html.indexOf('<body')).replace(/(\s*<[^>]+>\s*)+/g, '|');

const renderSummaryText = (...entryList) =>
  extractText(renderSummaryPage(buildEntries([person, ...entryList]), person, CONTEXT));

describe('the summary', () => {
  it('starts with the person and their allergies', () => {
    expect(renderSummaryText()).toContain('Mila|Born 3 May 2017|Allergies|Penicillin');
  });

  it('lists the items of a current plan', () => {
    expect(renderSummaryText(medicine, buildEntry('plan', { items }))).toContain(
      'Budesonide 200 µg|2 puffs|07:00, 19:00',
    );
  });

  it('does not list the items of an ended plan as current', () => {
    expect(
      renderSummaryText(medicine, buildEntry('plan', { items, validTo: '2027-01-11' })),
    ).toContain(
      'Current medication|None recorded|Medicines without a current schedule|Budesonide 200 µg',
    );
  });

  it('names the weekday of a medicine that is taken weekly', () => {
    const reminder = buildEntry(
      'reminder',
      buildMedicationReminder({ refId: medicine.id, dose: '1 puff', weekdays: [1] }),
    );

    expect(renderSummaryText(medicine, reminder)).toMatch(
      /Budesonide 200 µg\|1 puff\|Mon[^|]*08:00/,
    );
  });

  it('has one row for each vaccine', () => {
    const text = renderSummaryText(
      buildEntry('vaccination', { date: '2006-05-01' }),
      buildEntry('vaccination', { date: '2016-05-01', nextDue: '2026-05-01' }),
    );

    expect(text).toContain('Next due|Tetanus|2|01/05/2016|01/05/2026 · Overdue|Created');
  });

  it('leaves out the entries of other people', () => {
    expect(
      renderSummaryText(buildEntry('medicine', { personId: 'other', name: 'Insulin' })),
    ).not.toContain('Insulin');
  });

  it('escapes the text of the user', () => {
    expect(renderSummaryText(buildEntry('vaccination', { vaccine: '<img src="x">' }))).toContain(
      '&lt;img src=&quot;x&quot;&gt;',
    );
  });
});

it('prints a plan with its validity and the allergies', () => {
  const plan = buildEntry('plan', { items: [{ ...items[0], times: [] }] });

  expect(
    extractText(renderPlanPage(buildEntries([person, medicine, plan]), plan, CONTEXT)),
  ).toMatch(/Penicillin\|Since 2 November 2020\|.*Budesonide 200 µg\|2 puffs\|As needed/);
});
