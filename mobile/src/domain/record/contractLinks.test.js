import { listContractLinks } from './contractLinks';
import { buildCoInsuredPerson } from '../../../test/factories/account';

const MILA = buildCoInsuredPerson();
const TWIN = buildCoInsuredPerson({ id: 'P-04', givenName: 'Nele' });

const buildPerson = (value, id = value.name) => ({
  id,
  value: { birthDate: MILA.birthDate, ...value },
});
const listStatuses = (people, coInsuredPersons = [MILA]) =>
  listContractLinks(people, coInsuredPersons).map(({ status }) => status);

it.each([
  ['linked', { name: 'Mimi', coInsuredId: MILA.id }],
  ['matched', { name: 'mila' }],
  ['matched', { name: 'Mila Mustermann' }],
  ['matched', { name: 'Mila', coInsuredId: 'no longer on the contract' }],
  ['ambiguous', { name: 'Mimi' }],
  ['ambiguous', { name: 'Mila', birthDate: '2017-03-05' }],
  ['missing', { name: 'Emil', birthDate: '2021-08-19' }],
])('is %s beside %j', (expectedStatus, value) => {
  expect(listStatuses([buildPerson(value)])).toEqual([expectedStatus]);
});

it('tells twins apart by name', () => {
  expect(listStatuses([buildPerson({ name: 'Nele' })], [MILA, TWIN])).toEqual([
    'missing',
    'matched',
  ]);
});

it('does not match one person to two co-insured persons', () => {
  const twins = [MILA, { ...TWIN, givenName: 'Mila Nele' }];

  expect(listStatuses([buildPerson({ name: 'Mila' })], twins)).toEqual(['ambiguous', 'ambiguous']);
});

it('never matches the policyholder', () => {
  expect(listStatuses([buildPerson({ name: 'Mila' }, 'self')])).toEqual(['missing']);
});
