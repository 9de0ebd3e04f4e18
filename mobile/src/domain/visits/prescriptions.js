const FINAL_ERROR_CODES = [
  'prescription_expired',
  'prescription_already_redeemed',
  'redemption_in_progress',
];

export const isRedeemable = ({ redemption, pendingMethod }) =>
  redemption === 'open' && !pendingMethod;

/** Returns `redemption`, or else `pending`, `failed` (and open again) or `unconfirmed` (and over). */
export function getRedemptionState({ redemption, pendingMethod, redemptionFailure }) {
  if (pendingMethod) return 'pending';
  if (!redemptionFailure) return redemption;
  return redemption === 'open' ? 'failed' : 'unconfirmed';
}

/** Whether a retry with another pharmacy or address would fail too. */
export const isFinalRedemptionError = ({ code }) => FINAL_ERROR_CODES.includes(code);

export function getPrescriptionTitle({ medication, strength }) {
  return strength ? `${medication} ${strength}` : medication;
}

export function formatStreetAddress({ street, postcode, city }) {
  return `${street}\n${postcode} ${city}`;
}
