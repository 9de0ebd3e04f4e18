import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { PartnerError } from './PartnerError.mjs';
import { findPharmacy } from './pharmacies.mjs';
import { getBerlinDate, getSecondsSince } from './time.mjs';

const redemptionRequestSchema = z.discriminatedUnion('method', [
  z.object({ method: z.literal('pharmacy'), prescriptionId: z.string(), pharmacyId: z.string() }),
  z.object({
    method: z.literal('delivery'),
    prescriptionId: z.string(),
    deliveryAddress: z.object({
      name: z.string(),
      street: z.string(),
      postcode: z.string(),
      city: z.string(),
    }),
  }),
]);

function assertRedeemable(state, prescriptionId) {
  const prescription = state.visits
    .flatMap((visit) => visit.prescriptions)
    .find(({ id }) => id === prescriptionId);
  if (!prescription) {
    throw new PartnerError('not_found', `No prescription has id=${prescriptionId}`);
  }
  if (state.redemptions.some((redemption) => redemption.prescriptionId === prescriptionId)) {
    throw new PartnerError('already_redeemed', `prescriptionId=${prescriptionId} is redeemed`);
  }
  if (prescription.validUntil < getBerlinDate()) {
    throw new PartnerError('prescription_expired', `validUntil=${prescription.validUntil} is past`);
  }
}

export function createRedemption(state, idempotencyKey, body) {
  const { prescriptionId, method, pharmacyId } = redemptionRequestSchema.parse(body);
  assertRedeemable(state, prescriptionId);
  const pharmacy = findPharmacy(pharmacyId) ?? null;
  if (method === 'pharmacy' && !pharmacy) {
    throw new PartnerError('pharmacy_not_found', `No pharmacy has id=${pharmacyId}`);
  }
  const redemption = {
    id: randomUUID(),
    idempotencyKey,
    createdAt: new Date().toISOString(),
    prescriptionId,
    method,
    status: 'accepted',
    pharmacy,
  };
  state.redemptions.push(redemption);
  return redemption;
}

export function getRedemption(state, id) {
  const redemption = state.redemptions.find((candidate) => candidate.id === id);
  if (!redemption) throw new PartnerError('not_found', `No redemption has id=${id}`);
  if (getSecondsSince(redemption.createdAt) >= state.scenario.redemptionSeconds) {
    redemption.status = 'redeemed';
  }
  return redemption;
}

export function serializeRedemption({ id, prescriptionId, method, status, pharmacy }) {
  return { id, prescriptionId, method, status, pharmacy };
}
