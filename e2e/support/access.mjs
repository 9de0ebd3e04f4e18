import { enterPin, fillField } from './app.mjs';
import { pickDateOrTime, pressButton } from './controls.mjs';
import { translate } from './translate.mjs';

export const WRONG_PIN = '135790';

export async function submitRegistration(page, { policyNumber, surname, birthDate, postcode }) {
  await fillField(page, 'auth.register.policyNumber', policyNumber);
  await fillField(page, 'auth.register.surname', surname);
  await pickDateOrTime(page, translate('auth.register.birthDate'), birthDate);
  await fillField(page, 'auth.register.postcode', postcode);
  await pressButton(page, 'auth.register.submit');
}

export async function submitActivation(page, { userId, activationCode, password }) {
  await fillField(page, 'auth.userId', userId);
  await fillField(page, 'auth.activate.code', activationCode);
  await fillField(page, 'auth.newPassword', password);
  await pressButton(page, 'auth.activate.submit');
}

export async function enterWrongPins(page, attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) {
    await enterPin(page, 'auth.unlock', WRONG_PIN);
  }
}
