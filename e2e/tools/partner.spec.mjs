import { randomUUID } from 'node:crypto';

import { startTemporaryStack } from '../../dev/stack/temporaryStack.mjs';
import { expect, test } from '../support/fixtures.mjs';

const VISIT_REQUEST = {
  mode: 'now',
  symptoms: 'Sore throat',
  language: 'en',
  patient: { givenName: 'Hanna', surname: 'Müller-Lindt', birthDate: '1986-03-14' },
};

async function postVisit(request, { partnerUrl, partnerApiKey }, idempotencyKey) {
  const response = await request.post(`${partnerUrl}/visits`, {
    headers: { Authorization: `Bearer ${partnerApiKey}`, 'Idempotency-Key': idempotencyKey },
    data: VISIT_REQUEST,
    failOnStatusCode: true,
  });
  return response.json();
}

test('a repeated idempotency key returns the same visit after a restart', async ({ request }) => {
  const { endpoints, services, stop } = await startTemporaryStack();
  try {
    const idempotencyKey = randomUUID();
    const { id } = await postVisit(request, endpoints, idempotencyKey);

    await services.partner.stop();
    await services.partner.start();

    expect(await postVisit(request, endpoints, idempotencyKey)).toMatchObject({ id });
  } finally {
    await stop();
  }
});

function requestVisit(api, fields) {
  return api.post('/visits', {
    id: randomUUID(),
    mode: 'now',
    symptoms: 'Sore throat',
    consentVersion: 2,
    ...fields,
  });
}

const EXPECTED_VISITS = {
  prescription: { status: 'completed', prescriptions: [{ redemption: 'open' }] },
  noPrescription: { status: 'completed', prescriptions: [] },
  referral: { status: 'referredInPerson', prescriptions: [] },
  invalidMedia: { status: 'completed', media: [], prescriptions: [{ redemption: 'open' }] },
  expiredPrescription: { status: 'completed', prescriptions: [{ redemption: 'expired' }] },
};

for (const [outcome, expectedVisit] of Object.entries(EXPECTED_VISITS)) {
  test(`the API reports the outcome ${outcome}`, async ({ partner, createPolicyholder }) => {
    const { api } = await createPolicyholder();
    await partner.updateScenario({ outcome, waitSeconds: 1, callSeconds: 0 });

    const { id } = await requestVisit(api);

    await expect.poll(() => api.get(`/visits/${id}`)).toMatchObject(expectedVisit);
  });
}

test('the API reports the outcome slotTaken', async ({ partner, createPolicyholder }) => {
  const { api } = await createPolicyholder();
  const slots = await api.listItems('/visits/slots');
  await partner.updateScenario({ outcome: 'slotTaken' });

  const booking = requestVisit(api, { mode: 'scheduled', slotAt: slots.at(-1).startsAt });

  await expect(booking).rejects.toMatchObject({ code: 'slot_unavailable' });
});

test.describe('the room', () => {
  test.beforeEach(async ({ page, request, endpoints, partner }) => {
    await partner.updateScenario({ waitSeconds: 0 });
    const { roomUrl } = await postVisit(request, endpoints, randomUUID());
    await page.goto(roomUrl);
  });

  test('disables the audio track on Mute', async ({ page }) => {
    await page.getByRole('button', { name: 'Mute' }).click();

    const isEnabled = await page
      .getByLabel('Your camera')
      .evaluate((video) => video.srcObject.getAudioTracks()[0].enabled);
    expect(isEnabled).toBe(false);
  });

  test('ends the call on Hang up', async ({ page }) => {
    await page.getByRole('button', { name: 'Hang up' }).click();

    await expect(page.getByRole('heading', { name: 'The call has ended' })).toBeVisible();
  });

  test.describe('in a German browser without camera permission', () => {
    test.use({ locale: 'de-DE', permissions: [] });

    test('reports the unavailable camera in German', async ({ page }) => {
      await expect(page.getByText('Kamera nicht verfügbar')).toBeVisible();
    });
  });
});
