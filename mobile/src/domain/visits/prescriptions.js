const FINAL_ERROR_CODES = ['prescription_expired', 'prescription_already_redeemed'];

export const isRedeemable = ({ redemption }) => redemption === 'open';

/** Whether a retry with another pharmacy or address would fail too. */
export const isFinalRedemptionError = ({ code }) => FINAL_ERROR_CODES.includes(code);

export function getPrescriptionTitle({ medication, strength }) {
  return strength ? `${medication} ${strength}` : medication;
}

export function formatStreetAddress({ street, postcode, city }) {
  return `${street}\n${postcode} ${city}`;
}

/** Converts a prescription to the fields of a medicine in the record. */
export const toMedicineFields = ({ medication, strength, form, instructions }) => ({
  name: medication,
  strength: strength ?? '',
  form: form ?? '',
  notes: instructions ?? '',
});
