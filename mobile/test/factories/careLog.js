import { addEntry, buildDosage, getEntry } from './record';
import { toCalendarDate } from '../../src/utils/dates';

export const buildAsNeededDosage = (recurrence) =>
  buildDosage({
    recurrence: {
      type: 'asNeeded',
      amount: '5 ml',
      minIntervalMinutes: 6 * 60,
      maxCountPer24Hours: 3,
      ...recurrence,
    },
  });

/** Adds a medicine with a schedule of `dosage`, and returns the medicine. */
export async function addScheduledMedicine(services, dosage, fields) {
  const medicine = await addEntry(services, 'medicine', fields);
  const { personId } = medicine.value;
  await addEntry(services, 'schedule', { personId, medicineId: medicine.id, dosage });
  return medicine;
}

/** Ibuprofen: 5 ml, at least 6 hours apart and at most three times in 24 hours. */
export const addAsNeededMedicine = (services, fields) =>
  addScheduledMedicine(services, buildAsNeededDosage(), {
    name: 'Ibuprofen',
    strength: null,
    form: 'syrup',
    ...fields,
  });

/** The fields of an unscheduled dose of `medicine` at `time`, in the local time zone. */
export function buildDoseFields(medicine, time, overrides) {
  const takenAt = new Date(time).toISOString();
  return {
    personId: medicine.value.personId,
    medicineId: medicine.id,
    medicineName: medicine.value.name,
    strength: null,
    date: toCalendarDate(new Date(time)),
    amount: '5 ml',
    takenAt,
    markedAt: takenAt,
    ...overrides,
  };
}

export const addDose = (services, medicine, time, overrides) =>
  addEntry(services, 'intake', buildDoseFields(medicine, time, overrides));

export async function addTemperature(services, time, celsius, personId = 'self') {
  const id = await services.careLog.addTemperature({ personId, celsius, instant: new Date(time) });
  return getEntry(services, { kind: 'temperature', id });
}
