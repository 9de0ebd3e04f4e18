import { MAX_PIN_ATTEMPT_COUNT } from './limits';
import { AppError } from '../../utils/AppError';

const BASE_DELAY_MS = 30_000;
const MAX_DELAY_MS = 60 * 60_000;
const DIGIT_SEQUENCES = ['01234567890', '09876543210'];

/** Throws unless `pin` consists of digits that neither repeat one digit nor count up or down. */
export function validateNewPin(pin) {
  // A hardware keyboard can enter letters, which the number pad could never repeat.
  if (/\D/.test(pin)) throw new AppError('pin_not_numeric', 'pin contains a non-digit character');
  if (new Set(pin).size === 1 || DIGIT_SEQUENCES.some((sequence) => sequence.includes(pin))) {
    throw new AppError('pin_guessable', 'pin is one repeated digit or a sequence');
  }
}

/** The delay before the next attempt on a phone where no sign-in can replace the PIN. */
export function getPinDelayMs(failedAttemptCount) {
  if (failedAttemptCount < MAX_PIN_ATTEMPT_COUNT) return 0;
  return Math.min(BASE_DELAY_MS * 2 ** (failedAttemptCount - MAX_PIN_ATTEMPT_COUNT), MAX_DELAY_MS);
}
