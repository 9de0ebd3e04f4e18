import { toCalendarDate } from '../../utils/dates';
import { listPossibleValues } from '../record/alternatives';
import { getStrengthOn } from '../record/strengths';

/** Whether the phones disagree on a field of the medicine that is shown with its doses. */
export function isMedicineDisputed(medicine) {
  return listPossibleValues(medicine).some((value) =>
    ['name', 'strength', 'notes'].some((name) => value[name] !== medicine.value[name]),
  );
}

/** The fields that an intake on `date` copies. It copies no name that is disputed. */
export function copyMedicine(entries, medicineId, date) {
  const medicine = entries.medicine.get(medicineId);
  const { personId, name } = medicine.value;
  return isMedicineDisputed(medicine)
    ? { personId, medicineId, medicineName: null, strength: null }
    : { personId, medicineId, medicineName: name, strength: getStrengthOn(medicine.value, date) };
}

/** Returns the value of an intake that answers no scheduled dose. `takenAt` is a Date or ISO text. */
export function buildIntake(entries, { medicineId, amount, takenAt }) {
  const date = toCalendarDate(new Date(takenAt));
  return {
    ...copyMedicine(entries, medicineId, date),
    date,
    status: 'taken',
    amount,
    takenAt: new Date(takenAt).toISOString(),
    markedAt: new Date().toISOString(),
    snoozedUntil: null,
    occurrence: null,
  };
}
