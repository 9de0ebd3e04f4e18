import { restartApp } from './support/app.mjs';
import { getHeading, pressButton } from './support/controls.mjs';
import { expect, test } from './support/fixtures.mjs';
import { listScheduledNotifications } from './support/notifications.mjs';
import {
  DOCTOR_ABSENT,
  SYMPTOMS,
  continueToConsent,
  continueToSymptoms,
  getSlots,
  getSymptomsInput,
  openBooking,
  selectLastSlot,
  startBooking,
} from './support/visits.mjs';

/** Books the last slot, returns to Home and returns the slot's time. */
async function scheduleVisit(page) {
  const time = await selectLastSlot(page);
  await continueToConsent(page);
  await pressButton(page, 'visits.consent.agree.scheduled');
  await pressButton(page, 'visits.confirmation.continue.scheduled');
  await pressButton(page, 'common.done');
  return time;
}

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
  test.use({ viewport: { width: 320, height: 568 }, fontScale: 2 });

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
