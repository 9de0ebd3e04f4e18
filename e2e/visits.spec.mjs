import { expectHome, restartApp, signIn } from './support/app.mjs';
import { getHeading, openTab, pressButton } from './support/controls.mjs';
import { expect, test } from './support/fixtures.mjs';
import { listScheduledNotifications } from './support/notifications.mjs';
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
  getSlots,
  getSymptomsInput,
  openBooking,
  selectLastSlot,
  signInWithWaitingVisit,
} from './support/visits.mjs';
import { FAMILY_COVERAGE } from '../dev/seed/contracts.mjs';

const getDoctorInRoom = (page) => getHeading(getRoom(page), 'Dr. Aylin Demir');

async function startBooking(page, policyholder) {
  await signIn(page, policyholder);
  await openBooking(page);
}

/** Books the last slot, returns to Home and returns the slot's time. */
async function scheduleVisit(page) {
  const time = await selectLastSlot(page);
  await continueToConsent(page);
  await pressButton(page, 'visits.consent.agree.scheduled');
  await pressButton(page, 'visits.confirmation.continue.scheduled');
  await pressButton(page, 'common.done');
  return time;
}

// Runs in the page. All sizes are read first, because nested texts inherit theirs.
function doubleTextSizes() {
  const texts = [...document.querySelectorAll('body *')]
    .filter((element) => [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE))
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
  for (const { element, fontSize, lineHeight } of texts) {
    element.style.fontSize = `calc(2 * ${fontSize})`;
    element.style.lineHeight = `calc(2 * ${lineHeight})`;
  }
}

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

test('the partner receives nothing before consent', async ({
  page,
  partner,
  createPolicyholder,
}) => {
  await startBooking(page, await createPolicyholder());
  await continueToConsent(page);
  await expect(getHeading(page, 'Your consent')).toBeVisible();
  expect(await partner.listVisitRequests()).toEqual([]);

  await pressButton(page, 'visits.consent.agree.now');

  await expect.poll(partner.listVisitRequests).toMatchObject([{ symptoms: SYMPTOMS }]);
});

test('a scheduled visit is on Home with a reminder after an offline restart', async ({
  page,
  context,
  createPolicyholder,
}) => {
  await startBooking(page, await createPolicyholder());
  const time = await scheduleVisit(page);
  const homeRow = page.getByRole('button', { name: 'Video visit' });
  await expect(homeRow).toBeVisible();

  await context.setOffline(true);
  await restartApp(page);

  await expect(homeRow).toContainText(time);
  await expect.poll(() => listScheduledNotifications(page)).not.toEqual([]);
});

test('cancelling a scheduled visit removes it from Home and ends its reminder', async ({
  page,
  createPolicyholder,
}) => {
  await startBooking(page, await createPolicyholder());
  await scheduleVisit(page);
  await expect.poll(() => listScheduledNotifications(page)).not.toEqual([]);

  await page.getByRole('button', { name: 'Video visit' }).click();
  await pressButton(page, 'visits.cancel.action');
  await pressButton(page, 'visits.cancel.confirm');

  await expect(getHeading(page, 'This visit was cancelled')).toBeVisible();
  await pressButton(page, 'common.done');
  await expect(page.getByRole('button', { name: 'Video visit' })).toBeHidden();
  await expect.poll(() => listScheduledNotifications(page)).toEqual([]);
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

test('a slot taken meanwhile offers fresh slots and keeps the symptoms', async ({
  page,
  partner,
  createPolicyholder,
}) => {
  await partner.updateScenario({ outcome: 'slotTaken' });
  await startBooking(page, await createPolicyholder());
  const takenTime = await selectLastSlot(page);
  await continueToConsent(page);

  await pressButton(page, 'visits.consent.agree.scheduled');

  await expect(page.getByRole('alert')).toContainText('That time is no longer free.');
  await expect(getSlots(page).last()).not.toHaveText(takenTime);
  await getSlots(page).last().click();
  await continueToSymptoms(page);
  await expect(getSymptomsInput(page)).toHaveValue(SYMPTOMS);
  await pressButton(page, 'visits.symptoms.submit');
  await pressButton(page, 'visits.consent.agree.scheduled');
  await expect(getHeading(page, 'Consent given')).toBeVisible();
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
  await expect(page.getByRole('button', { name: 'Set up a schedule' })).toBeVisible();
  await pressButton(page, 'common.notNow');
  await pressButton(page, 'common.done');

  await openTab(page, 'Record');
  await openPerson(page, 'Mila');
  await openSection(page, 'medicine');
  await expect(page.getByRole('button', { name: 'Ibuprofen' })).toHaveCount(1);
});

test('a booking whose response is lost is confirmed once, also after booking again', async ({
  page,
  partner,
  createPolicyholder,
}) => {
  const policyholder = await createPolicyholder();
  await partner.updateScenario({ ...DOCTOR_ABSENT, fault: 'lostResponse' });
  await startBooking(page, policyholder);
  await continueToConsent(page);
  await pressButton(page, 'visits.consent.agree.now');
  await expect(getHeading(page, 'Being confirmed')).toBeVisible();

  await pressButton(page, 'common.minimize');
  await openBooking(page);
  await pressButton(page, 'visits.time.returnToVisit');
  await partner.updateScenario({ fault: 'none' });

  await expect(getHeading(page, 'You’re next')).toBeVisible();
  expect(await policyholder.api.listItems('/visits')).toHaveLength(1);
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

test.describe('in another time zone', () => {
  test.use({ timezoneId: 'Europe/London' });

  test("the partner's 20:30 slot is shown in the phone's time", async ({
    page,
    createPolicyholder,
  }) => {
    await startBooking(page, await createPolicyholder());

    expect(await selectLastSlot(page)).toBe('19:30');
  });
});

test.describe('at 320 dp', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the consent scrolls to every action at 200% text size', async ({
    page,
    createPolicyholder,
  }) => {
    await startBooking(page, await createPolicyholder());
    await selectLastSlot(page);
    await continueToConsent(page);
    const consent = page.getByRole('dialog', { name: 'Your consent' });
    const agreeButton = consent.getByRole('button', { name: 'Agree and book' });
    await expect(consent).toBeVisible();

    await page.evaluate(doubleTextSizes);
    await expect(agreeButton.getByText('Agree and book')).toHaveCSS('font-size', '32px');
    await expect(agreeButton).not.toBeInViewport();
    await consent.hover();
    await page.mouse.wheel(0, 10_000);

    for (const name of ['Close', 'Agree and book', 'Not now']) {
      await expect(consent.getByRole('button', { name })).toBeInViewport({ ratio: 1 });
    }
    await agreeButton.click();
    await expect(getHeading(page, 'Consent given')).toBeVisible();
  });
});
