import { searchEntries } from './search';
import { buildEntries, buildEntry, buildPlanItem } from '../../../test/factories/record';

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
  const plan = buildEntry('plan', { items: [buildPlanItem({ medicineId: medicine.id })] });

  expect(await searchEntries(buildEntries([medicine, plan]), 'budes')).toEqual([medicine, plan]);
});
