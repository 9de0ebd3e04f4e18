import { searchEntries } from './search';
import { buildAttachment, buildEntries, buildEntry } from '../../../test/factories/record';

it.each([
  ['Röntgen Knie', 'RONTGEN'],
  ['Röntgen Knie', 'roentgen'],
  ['Roentgen Knie', 'Röntgen'],
  ['Ro\u0308ntgen Knie', 'röntgen'],
  ['Dr. Weiß', 'weiss'],
  ['Crème', 'creme'],
  ['Dr. Yılmaz', 'YILMAZ'],
  ['200 µg', '200 ug'],
  ['Left wrist', '  wrist, left '],
  ['Test (1+1)', '(1+1)'],
])('finds "%s" by "%s"', async (title, query) => {
  const document = buildEntry('document', { title });

  expect(await searchEntries(buildEntries([document, buildEntry('medicine')]), query)).toEqual([
    document,
  ]);
});

it('narrows the matches by the name of their person', async () => {
  const people = ['Mila', 'Emil'].map((name) => buildEntry('person', { name }));
  const vaccinations = people.map(({ id }) => buildEntry('vaccination', { personId: id }));

  expect(await searchEntries(buildEntries([...people, ...vaccinations]), 'emil tetanus')).toEqual([
    vaccinations[1],
  ]);
});

it('finds a person by an allergy, without their other entries', async () => {
  const person = buildEntry('person', { allergies: 'Penicillin' });
  const entries = buildEntries([person, buildEntry('medicine', { personId: person.id })]);

  expect(await searchEntries(entries, 'penicillin')).toEqual([person]);
});

it('finds a plan by its medicine', async () => {
  const medicine = buildEntry('medicine', { name: 'Budesonide' });
  const plan = buildEntry('plan');
  const schedule = buildEntry('schedule', { medicineId: medicine.id, planId: plan.id });

  expect(await searchEntries(buildEntries([medicine, plan, schedule]), 'budes')).toEqual([
    medicine,
    plan,
  ]);
});

describe('by kind and date', () => {
  const entriesByName = {
    xray: buildEntry('document', {
      kind: 'xray',
      title: 'Wrist',
      date: '2026-03-14',
      attachments: [{ id: 'image' }],
    }),
    letter: buildEntry('document', {
      title: 'Findings',
      date: '2027-01-05',
      attachments: [{ id: 'photo' }],
    }),
    vaccination: buildEntry('vaccination', { vaccine: 'TBE', nextDue: '2030-10-01' }),
  };

  it.each([
    ['x-ray', 'xray'],
    ['xray', 'xray'],
    ['Röntgen', 'xray'],
    ['letter', 'letter'],
    ['Arztbrief', 'letter'],
    ['Impfung', 'vaccination'],
    ['FSME', 'vaccination'],
    ['2027', 'letter'],
    ['March 2026', 'xray'],
    ['März 2026', 'xray'],
    ['14.03.2026', 'xray'],
    ['2030', 'vaccination'],
  ])('"%s" finds only the %s', async (query, name) => {
    const entries = buildEntries(Object.values(entriesByName));

    expect(await searchEntries(entries, query)).toEqual([entriesByName[name]]);
  });
});

it.each(['u7', 'check-up', 'booklet'])('finds a check-up that is done by "%s"', async (query) => {
  const attachments = [buildAttachment({ name: 'Booklet.pdf' })];
  const checkup = buildEntry('checkup', { name: 'U7', attachments });

  expect(await searchEntries(buildEntries([checkup]), query)).toEqual([checkup]);
});

it('finds no dismissed check-up', async () => {
  const checkup = buildEntry('checkup', { name: 'U7', isDismissed: true });

  expect(await searchEntries(buildEntries([checkup]), 'u7')).toEqual([]);
});
