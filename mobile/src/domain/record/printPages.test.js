import { SELF_PERSON_ID } from './entries';
import { renderPlanPage, renderSummaryPage } from './printPages';
import { buildMergedEntry } from '../../../test/factories/conflicts';
import { buildDosage, buildEntries, buildEntry, buildPeriod } from '../../../test/factories/record';
import { translateToEnglish } from '../../../test/translateToEnglish';
import { createFormatters } from '../../i18n/createFormatters';

const CONTEXT = { t: translateToEnglish, formatters: createFormatters('en'), today: '2027-01-12' };

const person = buildEntry('person', { allergies: 'Penicillin' }, SELF_PERSON_ID);
const medicine = buildEntry('medicine', { name: 'Budesonide', strength: '200 µg', form: null });
const plan = buildEntry('plan');

const buildSchedule = (dosageFields, fields) =>
  buildEntry('schedule', {
    medicineId: medicine.id,
    dosage: buildDosage({ amount: '2 puffs', ...dosageFields }),
    ...fields,
  });
const WEEKLY = { recurrence: { type: 'weekdays', weekdays: [1] } };

const extractText = (html) => html.slice(html.indexOf('<body')).replace(/(\s*<[^>]+>\s*)+/g, '|');

const renderSummaryText = (...entryList) =>
  extractText(renderSummaryPage(buildEntries([person, ...entryList]), person, CONTEXT));
const renderPlanText = (...entryList) =>
  extractText(renderPlanPage(buildEntries([person, plan, ...entryList]), plan, CONTEXT));

describe('the summary', () => {
  it('starts with the person and their allergies', () => {
    expect(renderSummaryText()).toContain('Mila|Born 3 May 2017|Allergies|Penicillin');
  });

  it.each([
    [
      'a weekly dosage',
      buildSchedule(WEEKLY),
      '2 puffs once a week on Monday at 08:00 · From 01/01/2027, no end',
    ],
    [
      'a silenced dosage',
      buildSchedule({}, { isNotifying: false }),
      '2 puffs daily at 08:00 · From 01/01/2027, no end',
    ],
    [
      'a dosage that starts tomorrow',
      buildSchedule({ startDate: '2027-01-13', endDate: '2027-01-19' }),
      '2 puffs daily at 08:00 · 13/01/2027 to 19/01/2027',
    ],
  ])('lists %s as current', (_name, schedule, expectedText) => {
    expect(renderSummaryText(medicine, schedule)).toContain(
      `Current medication|Medicine|Dosage|Notes|Budesonide 200 µg|${expectedText}|`,
    );
  });

  it('lists a medicine that has only a note as current', () => {
    expect(renderSummaryText(buildEntry('medicine', { notes: '1-0-1' }))).toContain(
      'Notes|Cetirizine 10 mg · tablet|No dosage recorded|1-0-1',
    );
  });

  it.each([
    ['whose course is over', [medicine, buildSchedule({ endDate: '2027-01-11' })]],
    ['whose dosage was stopped', [medicine, buildSchedule({ stoppedOn: '2027-01-11' })]],
    [
      'that was stopped without a dosage',
      [buildEntry('medicine', { ...medicine.value, stoppedOn: '2027-01-11' })],
    ],
  ])('does not list a medicine %s as current', (_name, entryList) => {
    expect(renderSummaryText(...entryList)).toContain(
      'Current medication|None recorded|No longer taken|Budesonide 200 µg (ended on 11 January 2027)',
    );
  });

  it('lists every step of a taper', () => {
    const periods = [
      buildPeriod({ amount: '40 mg', endDate: '2027-01-14' }),
      buildPeriod({ amount: '20 mg', startDate: '2027-01-15' }),
    ];

    expect(renderSummaryText(medicine, buildSchedule({ periods }))).toMatch(
      /40 mg .* to 14\/01\/2027\n20 mg .* From 15\/01\/2027/,
    );
  });

  it('says when a running dosage was last changed', () => {
    const dosage = buildDosage({ amount: '1 puff' });
    const history = [
      { fromDate: '2027-01-01', dosage: buildDosage() },
      { fromDate: '2027-01-08', dosage },
    ];

    expect(renderSummaryText(medicine, buildSchedule({}, { dosage, history }))).toContain(
      'Last changed on 08/01/2027',
    );
  });

  it('shows two contradicting dosages as alternatives in one row', () => {
    const schedules = [
      buildSchedule({ amount: '5 ml', startDate: '2026-12-01' }),
      buildSchedule({ amount: '2.5 ml' }, { planId: plan.id }),
    ];

    expect(renderSummaryText(medicine, plan, ...schedules)).toMatch(
      /Please ask.*Budesonide 200 µg\|5 ml [^|]+\|or\|2.5 ml /,
    );
  });

  it('guesses no dosage of a newer app', () => {
    const schedule = buildSchedule({ recurrence: { type: 'monthly' } });

    expect(renderSummaryText(medicine, schedule)).toContain(
      'Budesonide 200 µg|A dosage from a newer version of Tilia is missing here.',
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

  it('lists a dose that was entered twice once', () => {
    const doses = ['2020-03-02', '2020-03-02', '2019-01-07', '2019-01-07'].map((date) =>
      buildEntry('vaccination', { date, dose: null, nextDue: null }),
    );

    expect(renderSummaryText(...doses)).toContain('|02/03/2020|07/01/2019|');
  });

  it('lists the check-ups that are done, in their order', () => {
    const checkups = [
      { name: 'U7', date: '2019-04-02' },
      { name: 'U6', date: null },
      { name: 'U5', isDismissed: true },
    ].map((fields) => buildEntry('checkup', { ...fields, personId: person.id }));

    expect(renderSummaryText(...checkups)).toContain('|Check-ups|U6, U7 (02/04/2019)|');
  });

  it('lists every earlier dose', () => {
    const doses = [2020, 2021, 2022, 2023, 2024, 2025].map((year) =>
      buildEntry('vaccination', { date: `${year}-10-01` }),
    );

    expect(renderSummaryText(...doses)).toContain(
      '01/10/2025|01/10/2024, 01/10/2023, 01/10/2022, 01/10/2021, 01/10/2020|',
    );
  });

  it.each([
    [SELF_PERSON_ID, true],
    ['other', false],
  ])("with a newer app's medicine of personId=%s, warns=%s", (personId, isWarningExpected) => {
    const newerMedicine = buildEntry('medicine', { personId, name: { brand: 'Insulin' } });

    expect(renderSummaryText(newerMedicine).includes('may be incomplete')).toBe(isWarningExpected);
  });

  it('warns while entries are damaged', () => {
    const context = { ...CONTEXT, hasDamagedEntries: true };

    expect(renderSummaryPage(buildEntries([person]), person, context)).toContain(
      'may be incomplete',
    );
  });

  it('names the person on every sheet, as text', () => {
    const namedPerson = buildEntry('person', { name: 'Mila "</style>' });

    expect(renderSummaryPage(buildEntries([namedPerson]), namedPerson, CONTEXT)).toContain(
      'content: "Mila \\22 \\3c /style> · Born 3 May 2017";',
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

describe('a plan', () => {
  it('has the allergies and its validity', () => {
    expect(renderPlanText(medicine, buildSchedule({}, { planId: plan.id }))).toContain(
      'Penicillin|Since 2 November 2020|',
    );
  });

  it('names the weekday of a weekly medicine', () => {
    expect(renderPlanText(medicine, buildSchedule(WEEKLY, { planId: plan.id }))).toContain(
      'Budesonide 200 µg|2 puffs once a week on Monday at 08:00',
    );
  });

  it('shows a dosage outside the plan that contradicts its item', () => {
    const schedules = [buildSchedule({}, { planId: plan.id }), buildSchedule({ amount: '1 puff' })];

    expect(renderPlanText(medicine, ...schedules)).toMatch(/2 puffs [^|]+\|or\|1 puff /);
  });
});

describe('after edits on two phones', () => {
  const renderPersonText = (changes) => {
    const child = buildMergedEntry('person', changes);
    return extractText(renderSummaryPage(buildEntries([child]), child, CONTEXT));
  };
  const buildDisputedSchedule = (changes, fields) =>
    buildMergedEntry(
      'schedule',
      changes.map((dosageFields) => ({ dosage: buildDosage(dosageFields) })),
      { fields: { medicineId: medicine.id, ...fields } },
    );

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

  it('the summary shows both amounts of a schedule in one row', () => {
    const schedule = buildDisputedSchedule([{ amount: '5 ml' }, { amount: '2.5 ml' }]);

    expect(renderSummaryText(medicine, schedule)).toMatch(/200 µg\|5 ml [^|]+\|or\|2.5 ml /);
  });

  it('the summary lists a schedule that only one phone has ended', () => {
    const schedule = buildDisputedSchedule([{ endDate: '2027-01-05' }, { endDate: '2027-02-05' }]);

    expect(renderSummaryText(medicine, schedule)).toMatch(
      /Notes\|Budesonide.* to 05\/01\/2027\|or\|.* to 05\/02\/2027/,
    );
  });

  it('the summary shows both dates of a vaccination', () => {
    const changes = [{ date: '2020-03-03' }, { date: '2021-03-03' }];

    expect(renderSummaryText(buildMergedEntry('vaccination', changes))).toContain(
      'Tetanus|03/03/2020|or|03/03/2021',
    );
  });

  it('a plan shows both strengths and both amounts of an item', () => {
    const strengths = [{ strength: '5 mg' }, { strength: '20 mg' }];
    const drops = buildMergedEntry('medicine', strengths, { fields: { form: null } });
    const schedule = buildDisputedSchedule([{ amount: '5 ml' }, { amount: '2.5 ml' }], {
      medicineId: drops.id,
      planId: plan.id,
    });

    expect(renderPlanText(drops, schedule)).toMatch(
      /Cetirizine 5 mg\|or\|Cetirizine 20 mg\|5 ml [^|]+\|or\|2.5 ml /,
    );
  });
});
