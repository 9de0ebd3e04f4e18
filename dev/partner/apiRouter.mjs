import express from 'express';
import { z } from 'zod';

import { PartnerError } from './PartnerError.mjs';
import { searchPharmacies } from './pharmacies.mjs';
import { createRedemption, getRedemption, serializeRedemption } from './redemptions.mjs';
import { listFreeSlots } from './slots.mjs';
import { cancelVisit, createVisit, getVisit, serializeVisit } from './visits.mjs';

const pharmacySearchSchema = z.object({ query: z.string() });

function getIdempotencyKey(request) {
  const key = request.get('Idempotency-Key');
  if (!key) throw new PartnerError('invalid_request', 'The Idempotency-Key header is missing');
  return key;
}

/** The routes of docs/partner.md. */
export function createApiRouter(state, publicUrl) {
  const router = express.Router();

  router.use((_request, _response, next) => {
    if (state.scenario.outcome === 'outage') {
      throw new PartnerError('unavailable', 'The scenario has outcome=outage');
    }
    next();
  });

  router.post(['/visits', '/visits/:id/cancel', '/redemptions'], (_request, response, next) => {
    const { fault, delaySeconds } = state.scenario;
    const sendJson = response.json.bind(response);
    if (fault === 'lateResponse')
      response.json = (body) => setTimeout(sendJson, delaySeconds * 1000, body);
    if (fault === 'lostResponse') response.json = () => response.destroy();
    setTimeout(next, fault === 'lateRequest' ? delaySeconds * 1000 : 0);
  });

  router.get('/slots', (_request, response) => {
    response.json({ items: listFreeSlots(state).map((startsAt) => ({ startsAt })) });
  });

  router.post('/visits', (request, response) => {
    const key = getIdempotencyKey(request);
    state.visitRequests.push(request.body);
    const existingVisit = state.visits.find(({ idempotencyKey }) => idempotencyKey === key);
    const visit = existingVisit ?? createVisit(state, key, request.body);
    response.status(existingVisit ? 200 : 201).json(serializeVisit(visit, publicUrl));
  });

  router.get('/visits/:id', (request, response) => {
    response.json(serializeVisit(getVisit(state, 'id', request.params.id), publicUrl));
  });

  router.post('/visits/:id/cancel', (request, response) => {
    const visit = getVisit(state, 'id', request.params.id);
    cancelVisit(state, visit);
    response.json(serializeVisit(visit, publicUrl));
  });

  router.post('/pharmacies/search', (request, response) => {
    response.json({ items: searchPharmacies(pharmacySearchSchema.parse(request.body).query) });
  });

  router.post('/redemptions', (request, response) => {
    const key = getIdempotencyKey(request);
    const existingRedemption = state.redemptions.find(
      ({ idempotencyKey }) => idempotencyKey === key,
    );
    const redemption = existingRedemption ?? createRedemption(state, key, request.body);
    response.status(existingRedemption ? 200 : 201).json(serializeRedemption(redemption));
  });

  router.get('/redemptions/:id', (request, response) => {
    response.json(serializeRedemption(getRedemption(state, request.params.id)));
  });

  return router;
}
