import { checkDose, listAsNeededMedicines } from './asNeeded';
import { buildAsNeededDosage, buildDoseFields } from '../../../test/factories/careLog';
import { buildEntries, buildEntry } from '../../../test/factories/record';

const TODAY = '2027-01-12';
const person = buildEntry('person', {}, 'self');
const syrup = buildEntry('medicine', { name: 'Paracetamol', form: 'syrup' });
const dosage = buildAsNeededDosage();

beforeAll(() => jest.useFakeTimers({ now: new Date(`${TODAY}T03:00`) }));
afterAll(() => jest.useRealTimers());

it.each([
  [1, 'another phone’s entry of the medicine', { name: 'paracetamol ', form: 'syrup' }],
  [1, 'another form of the medicine', { name: 'Paracetamol', form: 'suppository' }],
  [0, 'another medicine', { name: 'Ibuprofen' }],
  [0, 'another person’s medicine', { name: 'Paracetamol', personId: 'other' }],
])('exceeds %i limits an hour after a dose of %s', (expectedCount, _name, fields) => {
  const otherMedicine = buildEntry('medicine', fields);
  const entries = buildEntries([
    person,
    syrup,
    otherMedicine,
    buildEntry('schedule', { medicineId: syrup.id, dosage }),
    buildEntry('intake', buildDoseFields(otherMedicine, `${TODAY}T02:00`)),
  ]);
  const dose = { medicineId: syrup.id, instant: new Date(`${TODAY}T03:00`) };

  expect(checkDose(entries, dose, TODAY)).toHaveLength(expectedCount);
});

it('applies the limits that a phone has saved whose date is a day ahead', () => {
  const newDosage = buildAsNeededDosage({ maxCountPer24Hours: 2 });
  const history = [
    { fromDate: '2027-01-01', dosage },
    { fromDate: '2027-01-13', dosage: newDosage },
  ];
  const schedule = buildEntry('schedule', { medicineId: syrup.id, dosage: newDosage, history });

  const medicines = listAsNeededMedicines(buildEntries([person, syrup, schedule]), TODAY);

  expect(medicines).toMatchObject([{ limits: { maxCountPer24Hours: 2 } }]);
});
