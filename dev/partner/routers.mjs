import path from 'node:path';

import express from 'express';
import { z } from 'zod';

import { PartnerError } from './PartnerError.mjs';
import { searchPharmacies } from './pharmacies.mjs';
import { createRedemption, getRedemption, serializeRedemption } from './redemptions.mjs';
import { DEFAULT_SCENARIO, scenarioChangesSchema } from './scenario.mjs';
import { listFreeSlots } from './slots.mjs';
import {
  cancelVisit,
  createVisit,
  endCall,
  getVisit,
  serializeCall,
  serializeVisit,
} from './visits.mjs';
import { FONT_PATHS } from '../documents/fonts.mjs';

const ROOM_DIRECTORY = path.join(import.meta.dirname, 'room');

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

/** The room page and the visit's video, for which the token in the URL is the only credential. */
export function createRoomRouter(state) {
  const router = express.Router();

  router.use('/assets', express.static(ROOM_DIRECTORY, { index: false }));
  for (const [name, fontPath] of Object.entries(FONT_PATHS)) {
    router.get(`/assets/${name}.ttf`, (_request, response) => response.sendFile(fontPath));
  }

  router.param('token', (_request, response, next, token) => {
    response.locals.visit = getVisit(state, 'roomToken', token);
    next();
  });

  router.get('/:token', (_request, response) => {
    response.sendFile('index.html', { root: ROOM_DIRECTORY });
  });

  router.get('/:token/call', (_request, response) => {
    response.json(serializeCall(response.locals.visit));
  });

  router.delete('/:token/call', (_request, response) => {
    endCall(state, response.locals.visit);
    response.json(serializeCall(response.locals.visit));
  });

  router.get('/:token/exercise.mp4', (_request, response) => {
    response.sendFile('exercise.mp4', { root: ROOM_DIRECTORY });
  });

  return router;
}

/** The routes behind dev/clients/partner.mjs. A real partner has none of them. */
export function createControlRouter(state) {
  const router = express.Router();

  router.patch('/scenario', (request, response) => {
    response.json(Object.assign(state.scenario, scenarioChangesSchema.parse(request.body)));
  });

  router.get('/visit-requests', (_request, response) => {
    response.json({ items: state.visitRequests });
  });

  router.post('/reset', (_request, response) => {
    Object.assign(state, { scenario: { ...DEFAULT_SCENARIO }, visitRequests: [], takenSlots: [] });
    response.sendStatus(204);
  });

  return router;
}
