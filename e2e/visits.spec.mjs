import { expectHome, restartApp, signIn } from './support/app.mjs';
import { getHeading, openTab, pressButton } from './support/controls.mjs';
import { expect, test } from './support/fixtures.mjs';
import { openPerson, openSection } from './support/record.mjs';
import {
  CALL_ENDED,
  DOCTOR_ABSENT,
  DOCTOR_PRESENT,
  SYMPTOMS,
  continueToConsent,
  continueToSymptoms,
  createVisit,
  endCall,
  getRoom,
  getSymptomsInput,
  openBooking,
  signInWithWaitingVisit,
  startBooking,
} from './support/visits.mjs';
import { FAMILY_COVERAGE } from '../dev/seed/contracts.mjs';

const getDoctorInRoom = (page) => getHeading(getRoom(page), 'Dr. Aylin Demir');

test('a visit now leads through the waiting room and the call to a delivered prescription', async ({
  page,
  partner,
  createPolicyholder,
}) => {
  const policyholder = await createPolicyholder();
  await partner.updateScenario(DOCTOR_ABSENT);
  await startBooking(page, policyholder);
  await continueToConsent(page);
  await pressButton(page, 'visits.consent.agree.now');
  await expect(getHeading(page, 'You’re next')).toBeVisible();

  await partner.updateScenario(DOCTOR_PRESENT);
  await expect(getDoctorInRoom(page)).toBeVisible();
  await expect(getRoom(page).getByRole('button', { name: 'Mute' })).toBeEnabled();

  await endCall(page);
  await expect(getHeading(page, 'Get well soon.')).toBeVisible();
  const prescriptionRow = page.getByRole('button', { name: 'Ibuprofen 600 mg' });
  await expect(prescriptionRow).toContainText('Open');

  await pressButton(page, 'visits.prescription.deliver');
  await pressButton(page, 'visits.delivery.submit');
  await expect(page.getByText('Delivery ordered')).toBeVisible();
  await expect(page.getByText(policyholder.street)).toBeVisible();
  await pressButton(page, 'common.back');
  await expect(prescriptionRow).toContainText('Delivery');
});

test('a visit cancelled in the waiting room is listed among the past visits', async ({
  page,
  partner,
  createPolicyholder,
}) => {
  await signInWithWaitingVisit(page, partner, await createPolicyholder());

  await pressButton(page, 'visits.home.waiting.action');
  await pressButton(page, 'visits.cancel.action');
  await pressButton(page, 'visits.cancel.confirm');

  await pressButton(page, 'visits.cancelled.bookAgain');
  await pressButton(page, 'visits.past.link');
  await expect(page.getByRole('button', { name: 'Cancelled' })).toBeVisible();
});

test('a referral tells the user to see a doctor on site', async ({
  page,
  partner,
  createPolicyholder,
}) => {
  await partner.updateScenario({ ...CALL_ENDED, outcome: 'referral' });
  await startBooking(page, await createPolicyholder());
  await continueToConsent(page);

  await pressButton(page, 'visits.consent.agree.now');

  await expect(getHeading(page, 'Please see a doctor on site.')).toBeVisible();
  await expect(page.getByText('Your symptoms need a physical examination.')).toBeVisible();
});

test('a killed app rejoins the call from Home', async ({ page, partner, createPolicyholder }) => {
  await partner.updateScenario(DOCTOR_PRESENT);
  await startBooking(page, await createPolicyholder());
  await continueToConsent(page);
  await pressButton(page, 'visits.consent.agree.now');
  await expect(getDoctorInRoom(page)).toBeVisible();

  await restartApp(page);
  await pressButton(page, 'visits.home.inCall.action');

  await expect(getDoctorInRoom(page)).toBeVisible();
});

test("a child's visit leads from Home to the medicine in her record", async ({
  page,
  partner,
  createPolicyholder,
}) => {
  await partner.updateScenario(DOCTOR_ABSENT);
  await startBooking(page, await createPolicyholder(FAMILY_COVERAGE));
  await page.getByRole('radio', { name: 'Mila' }).click();
  await continueToSymptoms(page);
  await getSymptomsInput(page, 'Mila').fill(SYMPTOMS);
  await pressButton(page, 'visits.symptoms.submit');
  await expect(getHeading(page, 'Your consent')).toBeVisible();

  await restartApp(page);
  await openBooking(page);
  await continueToSymptoms(page);
  await expect(getSymptomsInput(page, 'Mila')).toHaveValue(SYMPTOMS);
  await pressButton(page, 'visits.symptoms.submit');
  await expect(page.getByText('As Mila’s legal guardian')).toBeVisible();
  await pressButton(page, 'visits.consent.agree.now');
  await expect(getHeading(page, 'You’re next')).toBeVisible();
  await expect(page.getByText('For Mila', { exact: true })).toBeVisible();
  expect(await partner.listVisitRequests()).toEqual([
    {
      mode: 'now',
      slotAt: null,
      symptoms: SYMPTOMS,
      language: 'en',
      patient: { givenName: 'Mila', surname: 'Müller-Lindt', birthDate: '2017-05-03' },
    },
  ]);

  await partner.updateScenario(DOCTOR_PRESENT);
  await endCall(page);
  await expect(getHeading(page, 'Mila’s prescription')).toBeVisible();
  await pressButton(page, 'visits.prescription.addToMedicines_child', { name: 'Mila' });
  await expect(page.getByRole('button', { name: 'Add a dosage' })).toBeVisible();
  await pressButton(page, 'common.notNow');
  await pressButton(page, 'common.done');

  await openTab(page, 'Record');
  await openPerson(page, 'Mila');
  await openSection(page, 'medicine');
  await expect(page.getByRole('button', { name: 'Ibuprofen' })).toHaveCount(1);
});

test("the partner's cancellation is on Home until it is read", async ({
  page,
  partner,
  createPolicyholder,
}) => {
  const policyholder = await createPolicyholder();
  await partner.updateScenario(DOCTOR_ABSENT);
  await partner.cancelVisit(await createVisit(policyholder, 'waiting'));
  await signIn(page, policyholder);
  const notice = page.getByRole('button', { name: 'Our partner cancelled your visit' });

  await notice.click();
  await pressButton(page, 'common.done');

  await expectHome(page);
  await expect(notice).toBeHidden();
});

test('a prescription is redeemed at a pharmacy found by postcode', async ({
  page,
  partner,
  createPolicyholder,
}) => {
  const policyholder = await createPolicyholder();
  await partner.updateScenario(CALL_ENDED);
  await createVisit(policyholder, 'completed');
  await signIn(page, policyholder);
  await page.getByRole('button', { name: 'Ibuprofen 600 mg' }).click();
  await pressButton(page, 'visits.prescription.redeemAtPharmacy');

  await page.getByRole('searchbox').fill('04229');
  await page.getByRole('radio', { name: 'Auwald-Apotheke' }).click();
  await pressButton(page, 'visits.pharmacy.submit', { name: 'Auwald-Apotheke' });

  await expect(page.getByText('Sent to the pharmacy')).toBeVisible();
  await expect(page.getByText('Karl-Heine-Straße 40 04229 Leipzig')).toBeVisible();
});
