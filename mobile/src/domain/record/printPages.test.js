import { SELF_PERSON_ID } from './entries';
import { renderPlanPage, renderSummaryPage } from './printPages';
import { buildMergedEntry } from '../../../test/factories/conflicts';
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

    expect(text).toContain('Next due|Tetanus|01/05/2016|01/05/2006|01/05/2026 · Overdue|Created');
  });

  it('shows the label of the last dose', () => {
    expect(renderSummaryText(buildEntry('vaccination', { dose: '3rd dose' }))).toContain(
      'Tetanus|02/03/2020 · 3rd dose|–|–|Created',
    );
  });

  it.each([
    ['COVID-19', 'Covid 19'],
    ['TBE', 'FSME'],
  ])('has one series for %s and a later %s', (vaccine, laterVaccine) => {
    const text = renderSummaryText(
      buildEntry('vaccination', { vaccine, date: '2021-05-01', nextDue: '2021-06-01' }),
      buildEntry('vaccination', { vaccine: laterVaccine, date: '2021-06-05' }),
    );

    expect(text).toContain(`Next due|${laterVaccine}|05/06/2021|01/05/2021|–|Created`);
  });

  it('counts the earlier doses that it does not list', () => {
    const doses = [2020, 2021, 2022, 2023, 2024, 2025].map((year) =>
      buildEntry('vaccination', { date: `${year}-10-01` }),
    );

    expect(renderSummaryText(...doses)).toContain(
      '01/10/2025|01/10/2024, 01/10/2023, 01/10/2022, +2|',
    );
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

describe('after edits on two phones', () => {
  const renderPersonText = (changes) => {
    const child = buildMergedEntry('person', changes);
    return extractText(renderSummaryPage(buildEntries([child]), child, CONTEXT));
  };
  const buildReminder = (changes) =>
    buildMergedEntry('reminder', changes, { fields: { refId: medicine.id } });

  it('the summary has the allergy from one and the corrected name from the other', () => {
    expect(renderPersonText([{ name: 'Milla' }, { allergies: 'Penicillin' }])).toContain(
      'Milla|Born 3 May 2017|Allergies|Penicillin|Current',
    );
  });

  it.each([
    [[{ allergies: 'Pollen' }, { allergies: 'Penicillin' }], 'Allergies|Pollen|or|Penicillin'],
    [[{ name: 'Milla' }, { name: 'Mia' }], 'Milla|or|Mia'],
    [[{ birthDate: '2017-05-04' }, { birthDate: '2018-05-03' }], '4 May 2017|or|Born 3 May 2018'],
  ])('the summary shows both of %j', (changes, expectedText) => {
    expect(renderPersonText(changes)).toContain(expectedText);
  });

  it('the summary explains its alternatives', () => {
    expect(renderPersonText([{ name: 'Milla' }, { name: 'Mia' }])).toContain('on two phones');
  });

  it('the summary escapes an alternative', () => {
    expect(renderPersonText([{ name: 'Milla' }, { name: '<b>' }])).toContain('or|&lt;b&gt;');
  });

  it('the summary shows both doses of a reminder in one row', () => {
    const reminder = buildReminder([{ dose: '5 ml' }, { dose: '2.5 ml' }]);

    expect(renderSummaryText(medicine, reminder)).toContain('200 µg|5 ml|or|2.5 ml|daily 08:00');
  });

  it('the summary lists a reminder that only one phone has ended', () => {
    const reminder = buildReminder([{ endDate: '2027-01-05' }, { endDate: '2027-02-05' }]);

    expect(renderSummaryText(medicine, reminder)).toContain('not currently taken|or|daily 08:00');
  });

  it('the summary lists a plan that is current only with one date from each phone', () => {
    const changes = [
      { validFrom: '2027-02-01', validTo: '2027-03-01' },
      { validFrom: '2026-02-01', validTo: '2026-03-01' },
    ];
    const plan = buildMergedEntry('plan', changes, { fields: { items } });

    expect(renderSummaryText(medicine, plan)).toContain('not currently taken|or|07:00, 19:00');
  });

  it('the summary shows both dates of a vaccination', () => {
    const changes = [{ date: '2020-03-03' }, { date: '2021-03-03' }];

    expect(renderSummaryText(buildMergedEntry('vaccination', changes))).toContain(
      'Tetanus|03/03/2020|or|03/03/2021',
    );
  });

  it('a plan shows both strengths, and both doses of each item', () => {
    const strengths = [{ strength: '5 mg' }, { strength: '20 mg' }];
    const drops = buildMergedEntry('medicine', strengths, { fields: { form: null } });
    const planItems = [buildPlanItem({ medicineId: drops.id }), items[0]];
    const changes = ['5 ml', '2.5 ml'].map((dose) => ({
      items: planItems.map((item) => ({ ...item, dose })),
    }));
    const plan = buildMergedEntry('plan', changes, { fields: { items: planItems } });

    const html = renderPlanPage(buildEntries([person, drops, medicine, plan]), plan, CONTEXT);

    expect(extractText(html)).toMatch(
      /Cetirizine 5 mg\|or\|Cetirizine 20 mg\|5 ml\|or\|2.5 ml.*200 µg\|5 ml\|or\|2.5 ml/,
    );
  });
});
