import { listCheckupPeriods } from '@tilia/mobile/src/domain/record/checkupPeriods';
import { SELF_PERSON_ID } from '@tilia/mobile/src/domain/record/entries';
import { getCheckupId } from '@tilia/mobile/src/domain/record/kinds/checkup';

import { deriveUuid, getRelativeDate } from './derive';
import { FAMILY_COVERAGE } from '../../seed/contracts.mjs';

const FLU = 'Influenza (flu)';
const MMR = 'Measles, mumps, rubella (MMR)';
const TDAP = 'Tetanus, diphtheria, whooping cough';
const CHICKENPOX = 'Chickenpox (varicella)';

const PEOPLE = [
  ['Hanna', 'self', '1986-03-14', 'Penicillin (rash)'],
  ['Jonas', 'partner', '1984-09-27'],
  ['Mila', 'child', '2017-05-03', 'House dust mites, birch pollen'],
  ['Emil', 'child', '2021-12-20'],
];

const VACCINATIONS = [
  ['Hanna', MMR, 'Booster', '2015-04-20'],
  ['Hanna', 'Hepatitis A', '1st dose', '2019-02-11', '2019-08-11'],
  ['Hanna', 'Hepatitis A', '2nd dose', '2019-09-02'],
  ['Hanna', TDAP, 'Booster', '2021-06-08', '2031-06-08'],
  ['Hanna', 'COVID-19', '3rd dose', '2022-01-17'],
  ['Hanna', FLU, null, getRelativeDate({ days: -85 }), getRelativeDate({ days: 280 })],
  [
    'Jonas',
    TDAP,
    'Booster',
    getRelativeDate({ years: -10, days: -70 }),
    getRelativeDate({ days: -70 }),
  ],
  ['Jonas', MMR, 'Booster', '2016-12-05'],
  ['Jonas', 'COVID-19', '3rd dose', '2022-01-17'],
  [
    'Jonas',
    'TBE',
    'Booster',
    getRelativeDate({ days: -260 }),
    getRelativeDate({ years: 5, days: -260 }),
  ],
  ['Mila', '6-in-1', '1st dose', '2017-07-06'],
  ['Mila', '6-in-1', '2nd dose', '2017-09-07'],
  ['Mila', '6-in-1', '3rd dose', '2018-04-12'],
  ['Mila', 'Pneumococcal', '1st dose', '2017-07-06'],
  ['Mila', 'Pneumococcal', '2nd dose', '2017-09-07'],
  ['Mila', 'Pneumococcal', '3rd dose', '2018-04-12'],
  ['Mila', MMR, '1st dose', '2018-05-08'],
  ['Mila', MMR, '2nd dose', '2018-08-21'],
  ['Mila', CHICKENPOX, '1st dose', '2018-05-08'],
  ['Mila', CHICKENPOX, '2nd dose', '2018-08-21'],
  ['Mila', TDAP, 'Booster', '2022-09-13', getRelativeDate({ months: 4 })],
  ['Mila', FLU, null, getRelativeDate({ days: -85 }), getRelativeDate({ days: 280 })],
  ['Emil', '6-in-1', '1st dose', '2022-02-21'],
  ['Emil', '6-in-1', '2nd dose', '2022-04-20'],
  ['Emil', '6-in-1', '3rd dose', '2022-11-25'],
  ['Emil', 'Pneumococcal', '1st dose', '2022-02-21'],
  ['Emil', 'Pneumococcal', '2nd dose', '2022-04-20'],
  ['Emil', 'Pneumococcal', '3rd dose', '2022-11-25'],
  ['Emil', MMR, '1st dose', '2022-12-22'],
  ['Emil', MMR, '2nd dose', '2023-03-28'],
  ['Emil', 'TBE', '1st dose', getRelativeDate({ months: -1 }), getRelativeDate({})],
];

const MEDICINES = [
  ['Hanna', 'Levothyroxine', '50 µg', 'tablet', 'Half an hour before breakfast'],
  ['Hanna', 'Ibuprofen', '400 mg', 'tablet', 'For migraine, with a meal'],
  ['Jonas', 'Pantoprazole', '20 mg', 'tablet'],
  ['Mila', 'Budesonide', '200 µg', 'inhaler', 'Rinse the mouth afterwards'],
  ['Mila', 'Cetirizine', '10 mg', 'tablet'],
  ['Mila', 'Salbutamol', '100 µg', 'inhaler', 'Before sport. A spare is in the school bag.'],
  ['Emil', 'Amoxicillin', '250 mg/5 ml', 'syrup', 'Shake well and keep in the fridge'],
  ['Emil', 'Paracetamol', '40 mg/ml', 'syrup', 'Dose by weight, see the leaflet'],
];

const PLANS = [
  ['Hanna', { days: -300 }, null],
  ['Jonas', { days: -130 }, { days: -102 }],
  ['Mila', { days: -68 }, null],
];

export const getPersonId = (name) => (name === 'Hanna' ? SELF_PERSON_ID : deriveUuid(name));

const findCoInsuredId = (name) =>
  FAMILY_COVERAGE.coInsuredPersons.find(({ givenName }) => givenName === name)?.id ?? null;

const buildPerson = ([name, relation, birthDate, allergies = null]) => ({
  kind: 'person',
  id: getPersonId(name),
  value: { name, birthDate, relation, allergies, coInsuredId: findCoInsuredId(name) },
  savedOn: getRelativeDate({ days: -300 }),
});

const buildVaccination = ([personName, vaccine, dose, date, nextDue = null]) => ({
  kind: 'vaccination',
  id: deriveUuid(`${personName}/${vaccine}/${dose}`),
  value: { personId: getPersonId(personName), vaccine, dose, date, nextDue, attachments: [] },
  savedOn: date,
});

const buildMedicine = ([personName, name, strength, form, notes = null]) => ({
  kind: 'medicine',
  id: deriveUuid(name),
  value: { personId: getPersonId(personName), name, strength, form, notes, attachments: [] },
  savedOn: getRelativeDate({ days: -300 }),
});

const buildPlan = ([personName, start, end]) => ({
  kind: 'plan',
  id: deriveUuid(`plan/${personName}`),
  value: {
    personId: getPersonId(personName),
    validFrom: getRelativeDate(start),
    validTo: end && getRelativeDate(end),
    attachments: [],
  },
  savedOn: getRelativeDate(start),
});

/** A child has had every check-up whose period is over. */
function listDoneCheckups([personName, relation, birthDate]) {
  if (relation !== 'child') return [];
  const personId = getPersonId(personName);
  return listCheckupPeriods(birthDate)
    .filter(({ endDate }) => endDate < getRelativeDate({}))
    .map(({ name, endDate }) => ({
      kind: 'checkup',
      id: getCheckupId(personId, name),
      value: { personId, name, isDismissed: false, date: endDate, attachments: [] },
      savedOn: endDate,
    }));
}

export const listFamilyEntries = () => [
  ...PEOPLE.map(buildPerson),
  ...VACCINATIONS.map(buildVaccination),
  ...PEOPLE.flatMap(listDoneCheckups),
  ...MEDICINES.map(buildMedicine),
  ...PLANS.map(buildPlan),
];
