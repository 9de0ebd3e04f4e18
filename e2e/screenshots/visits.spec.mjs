import { FAMILY_COVERAGE } from '../../dev/seed/contracts.mjs';
import { expectText, fillField, pressRow, restartApp, signIn } from '../support/app.mjs';
import { pressButton } from '../support/controls.mjs';
import { delayRequests } from '../support/delayRequests.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { translate } from '../support/translate.mjs';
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
  getSlots,
  getSymptomsInput,
  openBooking,
  selectLastSlot,
  signInWithWaitingVisit,
} from '../support/visits.mjs';

test.use({ cameraImage: 'portrait' });

test('scheduled visit', async ({ page, partner, createPolicyholder, captureScreen }) => {
  await signIn(page, await createPolicyholder());
  await openBooking(page);
  await captureScreen(page, 'visits-time-now');
  await pressButton(page, 'visits.past.link');
  await expectText(page, 'visits.past.emptyTitle');
  await captureScreen(page, 'visits-past-empty');
  await pressButton(page, 'visits.seeDoctor');
  await pressButton(page, 'visits.prescriptions.title');
  await expectText(page, 'visits.prescriptions.emptyTitle');
  await captureScreen(page, 'visits-prescriptions-empty');
  await pressButton(page, 'visits.seeDoctor');

  await partner.updateScenario({ outcome: 'outage' });
  const resumeSlots = await delayRequests(page, '**/visits/slots');
  await page.getByRole('radio', { name: translate('visits.mode.scheduled') }).click();
  await captureScreen(page, 'visits-time-loading');
  resumeSlots();
  await expectText(page, 'common.retry');
  await captureScreen(page, 'visits-time-outage');
  await partner.updateScenario({ outcome: 'slotTaken' });
  await pressButton(page, 'common.retry');
  await selectLastSlot(page);
  await captureScreen(page, 'visits-time-schedule');

  await continueToSymptoms(page);
  await pressButton(page, 'visits.symptoms.submit');
  await captureScreen(page, 'visits-symptoms-invalid');
  await getSymptomsInput(page).fill(SYMPTOMS);
  await captureScreen(page, 'visits-symptoms-filled');
  await pressButton(page, 'visits.symptoms.submit');
  await captureScreen(page, 'visits-consent-default');
  await pressButton(page, 'visits.consent.agree.scheduled');
  await expect(getSlots(page).last()).toBeVisible();
  await captureScreen(page, 'visits-time-slot-taken');

  await getSlots(page).first().click();
  await continueToConsent(page);
  const resumeBooking = await delayRequests(page, '**/visits');
  await pressButton(page, 'visits.consent.agree.scheduled');
  await captureScreen(page, 'visits-consent-busy');
  resumeBooking();
  await expectText(page, 'visits.confirmation.title');
  await captureScreen(page, 'visits-consent-success');

  await pressButton(page, 'visits.confirmation.continue.scheduled');
  await captureScreen(page, 'visits-scheduled-default');
  await pressButton(page, 'common.done');
  await captureScreen(page, 'visits-home-scheduled');
  await pressRow(page, 'visits.videoVisit');
  await pressButton(page, 'visits.cancel.action');
  await captureScreen(page, 'visits-scheduled-cancel');
  await pressButton(page, 'visits.cancel.confirm');
  await expectText(page, 'visits.cancelled.patient.title');
  await captureScreen(page, 'visits-cancelled-default');
});

test('visit now', async ({ page, context, partner, createPolicyholder, captureScreen }) => {
  await signInWithWaitingVisit(page, partner, await createPolicyholder());
  await pressButton(page, 'visits.home.waiting.action');
  await expectText(page, 'visits.checks.ready');
  await captureScreen(page, 'visits-waiting-default');
  await context.setOffline(true);
  await expectText(page, 'visits.waiting.offline');
  await captureScreen(page, 'visits-waiting-offline');
  await context.setOffline(false);

  await partner.updateScenario(DOCTOR_PRESENT);
  await expect(getRoom(page).getByText('Dr. Aylin Demir')).toBeVisible();
  await captureScreen(page, 'visits-call-default');
  await pressButton(page, 'common.minimize');
  await captureScreen(page, 'visits-call-leave');
  await pressButton(page, 'visits.call.leave.confirm');
  await captureScreen(page, 'visits-home-call');
  await context.setOffline(true);
  await pressButton(page, 'visits.home.inCall.action');
  await expectText(page, 'visits.call.failed');
  await captureScreen(page, 'visits-call-offline');
  await context.setOffline(false);
  await pressButton(page, 'visits.call.rejoin');
  await endCall(page);

  await expectText(page, 'visits.prescription.addToMedicines');
  await captureScreen(page, 'visits-summary-default');
  await page.getByText(SYMPTOMS).scrollIntoViewIfNeeded();
  await captureScreen(page, 'visits-summary-video');
  await pressButton(page, 'visits.prescription.deliver');
  await captureScreen(page, 'visits-delivery-default');
  await fillField(page, 'visits.delivery.postcode', '1097');
  await pressButton(page, 'visits.delivery.submit');
  await captureScreen(page, 'visits-delivery-invalid');
  await fillField(page, 'visits.delivery.postcode', '01099');
  await pressButton(page, 'visits.delivery.submit');
  await expectText(page, 'visits.redemption.delivery.title');
  await captureScreen(page, 'visits-prescription-delivery');
});

test('history and pharmacies', async ({
  page,
  context,
  partner,
  createPolicyholder,
  captureScreen,
}) => {
  const policyholder = await createPolicyholder();
  for (const outcome of ['expiredPrescription', 'referral', 'prescription']) {
    await partner.updateScenario({ ...CALL_ENDED, outcome });
    await createVisit(policyholder, outcome === 'referral' ? 'referredInPerson' : 'completed');
  }
  await signIn(page, policyholder);
  await expectText(page, 'visits.home.openPrescriptions_one');
  await captureScreen(page, 'visits-home-prescription');
  await openBooking(page);

  await context.setOffline(true);
  await expectText(page, 'visits.time.offline');
  await captureScreen(page, 'visits-time-offline');
  await pressButton(page, 'visits.past.link');
  await expectText(page, 'common.noConnection');
  await captureScreen(page, 'visits-past-error');
  await context.setOffline(false);
  await expectText(page, 'visits.status.referredInPerson');
  await captureScreen(page, 'visits-past-default');
  await page
    .getByRole('button', { name: translate('visits.status.referredInPerson') })
    .last()
    .click();
  await expectText(page, 'visits.summary.referralTitle');
  await captureScreen(page, 'visits-summary-referral');
  await pressButton(page, 'common.done');
  await pressButton(page, 'common.back');

  const resumePrescriptions = await delayRequests(page, '**/prescriptions');
  await pressButton(page, 'visits.prescriptions.title');
  await captureScreen(page, 'visits-prescriptions-loading');
  resumePrescriptions();
  await expectText(page, 'visits.redemption.expired.label');
  await captureScreen(page, 'visits-prescriptions-default');
  await page.getByRole('button', { name: 'Ibuprofen' }).last().click();
  await expectText(page, 'visits.redemption.expired.title');
  await captureScreen(page, 'visits-prescription-expired');
  await pressButton(page, 'common.back');
  await page.getByRole('button', { name: 'Ibuprofen' }).first().click();
  await expectText(page, 'visits.redemption.open.title');
  await captureScreen(page, 'visits-prescription-open');

  await pressButton(page, 'visits.prescription.redeemAtPharmacy');
  await page.getByRole('radio', { name: 'Linden-Apotheke' }).click();
  await captureScreen(page, 'visits-pharmacies-selected');
  await page.getByRole('searchbox').fill('Görlitz');
  await expectText(page, 'visits.pharmacy.emptyTitle');
  await captureScreen(page, 'visits-pharmacies-empty');
  await pressButton(page, 'visits.pharmacy.showAll');
  await pressButton(page, 'visits.pharmacy.submit', { name: 'Linden-Apotheke' });
  await expectText(page, 'visits.redemption.pharmacy.title');
  await captureScreen(page, 'visits-prescription-pharmacy');
  await context.setOffline(true);
  await expectText(page, 'common.offline.message');
  await captureScreen(page, 'visits-prescription-offline');
});

test('child', async ({ page, partner, createPolicyholder, captureScreen }) => {
  const name = 'Mila';
  await partner.updateScenario(DOCTOR_ABSENT);
  await signIn(page, await createPolicyholder(FAMILY_COVERAGE));
  await openBooking(page);
  await page.getByRole('radio', { name }).click();
  await selectLastSlot(page);
  await captureScreen(page, 'visits-child-time');
  await continueToSymptoms(page);
  await getSymptomsInput(page, name).fill(SYMPTOMS);
  await captureScreen(page, 'visits-child-symptoms');
  await restartApp(page);
  await openBooking(page);
  await captureScreen(page, 'visits-child-restored');
  await continueToSymptoms(page);
  await pressButton(page, 'visits.symptoms.submit');
  await captureScreen(page, 'visits-child-consent');
  await pressButton(page, 'visits.consent.agree.now');
  await expectText(page, 'visits.waiting.keepOpen');
  await captureScreen(page, 'visits-child-waiting');

  await partner.updateScenario({ ...CALL_ENDED, outcome: 'invalidMedia' });
  await expectText(page, 'visits.summary.omitted.media');
  await captureScreen(page, 'visits-child-summary');
  await pressButton(page, 'visits.prescription.addToMedicines_child', { name });
  await expectText(page, 'visits.prescription.added.message');
  await captureScreen(page, 'visits-child-added');
  await pressButton(page, 'visits.prescription.added.schedule');
  await captureScreen(page, 'visits-child-schedule');
});

test('partner faults', async ({ page, partner, createPolicyholder, captureScreen }) => {
  const policyholder = await createPolicyholder(FAMILY_COVERAGE);
  await partner.updateScenario(CALL_ENDED);
  await createVisit(policyholder, 'completed', { patientId: 'P-04' });
  await partner.updateScenario(DOCTOR_ABSENT);
  await partner.forgetVisit(await createVisit(policyholder, 'waiting', { patientId: 'P-03' }));
  await signIn(page, policyholder);
  await expectText(page, 'visits.cancelled.lost.title');
  await captureScreen(page, 'visits-faults-home-unread');
  await pressRow(page, 'visits.cancelled.lost.title');
  await captureScreen(page, 'visits-faults-lost');
  await pressButton(page, 'common.done');

  await partner.updateScenario({ fault: 'lostResponse' });
  await pressRow(page, 'visits.home.openPrescriptions_one');
  await pressButton(page, 'visits.prescription.deliver');
  await pressButton(page, 'visits.delivery.submit');
  await expectText(page, 'visits.redemption.pending.message');
  await captureScreen(page, 'visits-faults-redemption');
  await pressButton(page, 'common.back');

  await openBooking(page);
  await selectLastSlot(page);
  await continueToConsent(page);
  await pressButton(page, 'visits.consent.agree.scheduled');
  await expectText(page, 'visits.confirmation.message.pending');
  await captureScreen(page, 'visits-faults-consent');
  await pressButton(page, 'visits.confirmation.continue.pending');
  await captureScreen(page, 'visits-faults-booking');
  await pressButton(page, 'common.minimize');
  await createVisit(policyholder, 'requested', { patientId: 'P-03' });
  await page.getByText(translate('visits.home.pending.title')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'visits-faults-home-pending');

  await partner.updateScenario({ fault: 'none' });
  await pressButton(page, 'visits.home.waiting.action');
  await partner.updateScenario({ outcome: 'outage' });
  await expectText(page, 'visits.outage.message');
  await captureScreen(page, 'visits-faults-outage');
  await pressButton(page, 'visits.cancel.action');
  await pressButton(page, 'visits.cancel.confirm');
  await expectText(page, 'visits.pending.cancellation.message');
  await captureScreen(page, 'visits-faults-cancellation');
});

test.describe('without permissions', () => {
  test.use({ permissions: [] });

  test('waiting room and call', async ({ page, partner, createPolicyholder, captureScreen }) => {
    await signInWithWaitingVisit(page, partner, await createPolicyholder());
    await expectText(page, 'visits.home.waiting.title');
    await captureScreen(page, 'visits-home-waiting');
    await pressButton(page, 'visits.home.waiting.action');
    await expectText(page, 'visits.checks.microphone.missing');
    await captureScreen(page, 'visits-waiting-denied');
    await partner.updateScenario(DOCTOR_PRESENT);
    await expect(getRoom(page).getByText('Dr. Aylin Demir')).toBeVisible();
    await captureScreen(page, 'visits-call-denied');
  });
});
