import { getPinDelayMs, validateNewPin } from './pinRules';

it.each([
  ['000000', 'pin_guessable'],
  ['123456', 'pin_guessable'],
  ['567890', 'pin_guessable'],
  ['654321', 'pin_guessable'],
  ['48a916', 'pin_not_numeric'],
])('rejects the PIN %s with %s', (pin, code) => {
  expect(() => validateNewPin(pin)).toThrow(expect.objectContaining({ code }));
});

it.each(['482916', '001207', '123457'])('accepts the PIN %s', (pin) => {
  expect(() => validateNewPin(pin)).not.toThrow();
});

it.each([
  [4, 0],
  [5, 30_000],
  [6, 60_000],
  [8, 240_000],
  [2000, 3_600_000],
])('delays the attempt after %d failures by %d ms', (failedAttemptCount, expectedDelayMs) => {
  expect(getPinDelayMs(failedAttemptCount)).toBe(expectedDelayMs);
});
