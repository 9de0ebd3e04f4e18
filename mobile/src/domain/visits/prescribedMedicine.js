// How a prescription becomes one medicine in the record, however often it is added.
import { AppError } from '../../utils/AppError';
import { listContractLinks } from '../record/contractLinks';
import { listCoInsuredPersons } from '../record/coverage';
import { SELF_PERSON_ID } from '../record/entries';
import { MAX_NOTES_LENGTH, MAX_TEXT_LENGTH } from '../record/fieldSchemas';
import { findEqualMedicine } from '../record/medicineNames';
import { buildChangeSave } from '../record/saves';

const PARAGRAPH_SEPARATOR = '\n\n';

/**
 * Returns how a prescription's `patient` relates to the record, also after leaving the contract.
 *
 * @returns {import('../record/contractLinks').ContractLink}
 */
export function getPatientLink(entries, account, patient) {
  if (!patient)
    return { coInsured: null, status: 'linked', person: entries.person.get(SELF_PERSON_ID) };
  const coInsuredPersons = listCoInsuredPersons(account);
  const hasLeft = !coInsuredPersons.some(({ id }) => id === patient.id);
  const candidates = [...coInsuredPersons, ...(hasLeft ? [{ ...patient, relation: 'child' }] : [])];
  return listContractLinks([...entries.person.values()], candidates).find(
    ({ coInsured }) => coInsured.id === patient.id,
  );
}

/**
 * The id is derived, so that two phones create one entry. That of a deleted medicine is not reused,
 * because its log still refers to it.
 */
function deriveMedicineId(entries, prescription) {
  const deletedIds = [...entries.deletion.values()].map(({ value }) => value.entryId);
  for (let attempt = 1; ; attempt += 1) {
    const id = `prescribed${attempt}-${prescription.id}`;
    if (entries.medicine.has(id) || !deletedIds.includes(id)) return id;
  }
}

const truncateText = (text, maxLength) =>
  text?.length > maxLength ? `${text.slice(0, maxLength - 1)}…` : text;

const toMedicineValue = ({ medication, strength, form, instructions }, personId) => ({
  personId,
  name: truncateText(medication, MAX_TEXT_LENGTH),
  strength: truncateText(strength, MAX_TEXT_LENGTH),
  form: truncateText(form, MAX_TEXT_LENGTH),
  notes: truncateText(instructions?.trim(), MAX_NOTES_LENGTH),
});

/** Whether the notes hold the prescription itself, or start with the same `instructions`. */
function hasInstructions({ value: { notes } }, instructions, dateLabel) {
  if (!instructions) return true;
  const paragraphs = notes?.split(PARAGRAPH_SEPARATOR) ?? [''];
  return (
    paragraphs[0] === instructions ||
    paragraphs[0].endsWith(`: ${instructions}`) ||
    Boolean(notes?.includes(`${dateLabel}: ${instructions}`))
  );
}

/** Returns the medicine that already holds `prescription`, or undefined. */
export function findPrescribedMedicine(entries, prescription, { personId, dateLabel }) {
  const addedMedicine = entries.medicine.get(deriveMedicineId(entries, prescription));
  if (addedMedicine) return addedMedicine;
  const value = toMedicineValue(prescription, personId);
  const medicine = findEqualMedicine(entries, value);
  const isUpToDate =
    medicine && !medicine.value.stoppedOn && hasInstructions(medicine, value.notes, dateLabel);
  return isUpToDate ? medicine : undefined;
}

function prependInstructions(medicine, instructions, dateLabel) {
  if (hasInstructions(medicine, instructions, dateLabel)) return medicine.value.notes;
  const notes = [`${dateLabel}: ${instructions}`, medicine.value.notes]
    .filter(Boolean)
    .join(PARAGRAPH_SEPARATOR);
  if (notes.length > MAX_NOTES_LENGTH) {
    throw new AppError(
      'medicine_notes_full',
      `length=${notes.length} exceeds MAX_NOTES_LENGTH=${MAX_NOTES_LENGTH}`,
    );
  }
  return notes;
}

/**
 * Returns the input of `record.saveEntry`. A medicine that the person has already is reused, so
 * that its doses count together. Its notes then start with the instructions under `dateLabel`.
 */
export function buildMedicineSave(entries, prescription, { personId, dateLabel }) {
  const value = toMedicineValue(prescription, personId);
  const medicine = findEqualMedicine(entries, value);
  if (!medicine)
    return { kind: 'medicine', entryId: deriveMedicineId(entries, prescription), value };

  const notes = prependInstructions(medicine, value.notes, dateLabel);
  return buildChangeSave(medicine, { notes, stoppedOn: null });
}
