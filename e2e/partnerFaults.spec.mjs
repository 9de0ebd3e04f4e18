import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import { expect, test } from './support/fixtures.mjs';
import { createBackofficeClient } from '../dev/clients/backoffice.mjs';
import { createPartnerClient } from '../dev/clients/partner.mjs';
import { activateAccount, registerPolicyholder } from '../dev/clients/policyholder.mjs';
import { FAULTS } from '../dev/partner/scenario.mjs';
import { FAMILY_COVERAGE, FULL_ACCOUNT, PASSWORD } from '../dev/seed/contracts.mjs';
import { startTemporaryStack } from '../dev/stack/temporaryStack.mjs';

const SEED = Number(process.env.TILIA_FAULT_SEED ?? 1);
const STEP_COUNT = 200;
const STEP_INTERVAL_MS = 100;
const STEPS_PER_RESTART = 60;
const POLICY_NUMBERS = ['KV 1', 'KV 2', 'KV 3', 'KV 4', 'KV 5', 'KV 6'];
const SETTINGS = {
  PARTNER_TIMEOUT_SECONDS: '1',
  PARTNER_POLL_INTERVAL_SECONDS: '0.2',
  PARTNER_SLOW_POLL_INTERVAL_SECONDS: '0.2',
};
const REDEEM_REQUESTS = [
  { method: 'pharmacy', pharmacyId: 'linden-apotheke' },
  { method: 'pharmacy', pharmacyId: 'closed-pharmacy' },
  {
    method: 'delivery',
    deliveryAddress: { name: 'Hanna', street: 'Elbweg 3', postcode: '01097', city: 'Dresden' },
  },
];

/** Returns a function that picks an item, from a Lehmer generator. */
function createPicker(seed) {
  let state = seed;
  return (items) => {
    state = (state * 48_271) % 2_147_483_647;
    return items[state % items.length];
  };
}

async function signInFamily(endpoints, policyNumber) {
  const contract = { ...FULL_ACCOUNT.contract, ...FAMILY_COVERAGE, policyNumber };
  await createBackofficeClient(endpoints).putContract(contract);
  const letter = await registerPolicyholder(endpoints, contract);
  return (await activateAccount(endpoints, letter, PASSWORD)).api;
}

const listAllItems = async (apis, path, query) =>
  (await Promise.all(apis.map((api) => api.listItems(path, query)))).flat();

/** Each action picks synchronously, so that the seed fixes the order of the picks. */
function createActions({ apis, partner, slots, pickItem }) {
  const requests = [];
  const pickRecentRequest = () => requests.at(pickItem([-1, -2, -3, -4]));

  async function bookVisit() {
    const [api, id] = [pickItem(apis), randomUUID()];
    const slotAt = pickItem([null, null, pickItem(slots).startsAt]);
    requests.push({ api, id });
    await api.post('/visits', {
      id,
      mode: slotAt ? 'scheduled' : 'now',
      slotAt,
      patientId: pickItem([null, 'P-03', 'P-04']),
      symptoms: 'Fever',
      consentVersion: 2,
    });
  }

  async function cancelVisit() {
    const { api, id } = pickRecentRequest();
    await api.post(`/visits/${id}/cancel`);
  }

  async function dropVisitAtPartner() {
    await pickItem([partner.cancelVisit, partner.forgetVisit])(pickRecentRequest().id);
  }

  async function redeemPrescription() {
    const [api, request] = [pickItem(apis), pickItem(REDEEM_REQUESTS)];
    const [prescription] = await api.listItems('/prescriptions', { redemption: 'open' });
    if (prescription) await api.post(`/prescriptions/${prescription.id}/redeem`, request);
  }

  return [
    ...Array(3).fill(bookVisit),
    ...Array(2).fill(redeemPrescription),
    cancelVisit,
    dropVisitAtPartner,
  ];
}

/** Returns each visit's status and redemptions, by its id in Tilia. */
async function readPartnerState(partner) {
  const [visits, redemptions] = [await partner.listVisits(), await partner.listRedemptions()];
  const listRedemptions = ({ id }) =>
    redemptions
      .filter(({ prescriptionId }) => prescriptionId === id)
      .map(({ method, status }) => `${method} ${status}`);
  return Object.fromEntries(
    visits.map(({ idempotencyKey, status, prescriptions }) => [
      idempotencyKey,
      { status, redemptions: prescriptions.map(listRedemptions) },
    ]),
  );
}

async function readTiliaState(apis) {
  const visits = await listAllItems(apis, '/visits');
  const prescriptions = await listAllItems(apis, '/prescriptions');
  function listRedemptions({ redemption, pendingMethod, deliveryAddress }) {
    if (redemption === 'open') return pendingMethod ? [`${pendingMethod} pending`] : [];
    return [`${deliveryAddress ? 'delivery' : 'pharmacy'} ${redemption}`];
  }
  return Object.fromEntries(
    visits.map(({ id, status }) => [
      id,
      {
        status,
        redemptions: prescriptions.filter(({ visitId }) => visitId === id).map(listRedemptions),
      },
    ]),
  );
}

test(`Tilia and the partner agree after faults and restarts, with seed ${SEED}`, async () => {
  const { endpoints, services, stop } = await startTemporaryStack({ settings: SETTINGS });
  try {
    const apis = await Promise.all(POLICY_NUMBERS.map((number) => signInFamily(endpoints, number)));
    const partner = createPartnerClient(endpoints);
    const slots = (await apis[0].listItems('/visits/slots')).slice(-12);
    const pickItem = createPicker(SEED);
    const actions = createActions({ apis, partner, slots, pickItem });
    await partner.updateScenario({ delaySeconds: 1.5, waitSeconds: 1, callSeconds: 0.2 });

    const failures = [];
    const pendingActions = [];
    for (let step = 1; step <= STEP_COUNT; step += 1) {
      await partner.updateScenario({
        fault: pickItem(Object.keys(FAULTS)),
        outcome: pickItem(['prescription', 'prescription', 'invalidMedia', 'referral', 'outage']),
      });
      // Refusals and requests that a restart cuts off are part of the test.
      pendingActions.push(pickItem(actions)().catch((error) => failures.push(error)));
      await delay(STEP_INTERVAL_MS);
      if (step % STEPS_PER_RESTART === 0) {
        await services.api.stop('SIGKILL');
        await services.api.start();
      }
    }
    await Promise.all(pendingActions);
    await partner.updateScenario({
      fault: 'none',
      outcome: 'prescription',
      leadSeconds: 8 * 24 * 3600,
      redemptionSeconds: 0,
    });

    await expect(async () => {
      const partnerState = await readPartnerState(partner);
      const tiliaState = await readTiliaState(apis);
      // A visit that the partner never had, or forgot, is cancelled in Tilia.
      const absentState = { status: 'cancelled', redemptions: [] };
      const absentVisits = Object.keys(tiliaState).map((id) => [id, absentState]);
      expect(tiliaState).toEqual({ ...Object.fromEntries(absentVisits), ...partnerState });
      expect(await listAllItems(apis, '/visits', { open: true })).toEqual([]);
    }).toPass({ timeout: 60_000 });
    expect(failures.filter(({ status }) => status === 500)).toEqual([]);
    expect(await partner.listRedemptions()).not.toEqual([]);
  } finally {
    await stop();
  }
});
