// Steps of a doctor visit, in every project's language.
import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { pressRow, signIn } from './app.mjs';
import { pressButton, pressButtonContaining } from './controls.mjs';
import { getProjectLanguage, translate } from './translate.mjs';

export const SYMPTOMS = 'Sore throat since Sunday, 38.2 °C';

export const DOCTOR_ABSENT = { waitSeconds: 3600 };
export const DOCTOR_PRESENT = { waitSeconds: 0 };
export const CALL_ENDED = { waitSeconds: 0, callSeconds: 0 };

export const getSymptomsInput = (page, childName) =>
  page.getByRole('textbox', {
    name: translate(`visits.symptoms.label${childName ? '_child' : ''}`, { name: childName }),
  });

export const getSlots = (page) =>
  page.getByRole('radiogroup', { name: translate('visits.time.slotsLabel') }).getByRole('radio');

export const getRoom = (page) => page.getByTitle(translate('visits.call.room')).contentFrame();

export async function openBooking(page) {
  await pressRow(page, 'visits.title');
}

export async function startBooking(page, policyholder) {
  await signIn(page, policyholder);
  await openBooking(page);
}

/** Selects the last slot of the week, which is never imminent, and returns its time as `HH:mm`. */
export async function selectLastSlot(page) {
  await page.getByRole('radio', { name: translate('visits.mode.scheduled') }).click();
  const days = page.getByRole('radiogroup', { name: translate('common.chooseDate') });
  await days.getByRole('radio', { disabled: false }).last().click();
  await getSlots(page).last().click();
  return getSlots(page).last().innerText();
}

export async function continueToSymptoms(page) {
  await pressButtonContaining(page, translate('common.continue'));
}

export async function continueToConsent(page) {
  await continueToSymptoms(page);
  await getSymptomsInput(page).fill(SYMPTOMS);
  await pressButton(page, 'visits.symptoms.submit');
}

export async function endCall(page) {
  await getRoom(page).locator('#hang-up').click();
}

/** Books a visit through the API and waits until the partner's scenario brings it to `status`. */
export async function createVisit({ api }, status, fields) {
  const id = randomUUID();
  await api.patch('/account', { language: getProjectLanguage() });
  await api.post('/visits', {
    id,
    mode: 'now',
    slotAt: null,
    symptoms: SYMPTOMS,
    consentVersion: 2,
    ...fields,
  });
  await expect.poll(async () => (await api.get(`/visits/${id}`)).status).toBe(status);
  return id;
}

/** Ends on Home with a visit whose doctor joins only after the scenario changes. */
export async function signInWithWaitingVisit(page, partner, policyholder) {
  await partner.updateScenario(DOCTOR_ABSENT);
  await createVisit(policyholder, 'waiting');
  await signIn(page, policyholder);
}
