import express from 'express';

import { DEFAULT_SCENARIO, scenarioChangesSchema } from './scenario.mjs';
import { cancelVisit, forgetVisit, getVisit } from './visits.mjs';

/** The routes behind dev/clients/partner.mjs. A real partner has none of them. */
export function createControlRouter(state) {
  const router = express.Router();

  router.patch('/scenario', (request, response) => {
    response.json(Object.assign(state.scenario, scenarioChangesSchema.parse(request.body)));
  });

  router.get('/visit-requests', (_request, response) => {
    response.json({ items: state.visitRequests });
  });

  router.get('/visits', (_request, response) => {
    response.json({ items: state.visits });
  });

  router.post('/visits/:key/cancel', (request, response) => {
    cancelVisit(state, getVisit(state, 'idempotencyKey', request.params.key));
    response.sendStatus(204);
  });

  router.post('/visits/:key/forget', (request, response) => {
    forgetVisit(state, getVisit(state, 'idempotencyKey', request.params.key));
    response.sendStatus(204);
  });

  router.get('/redemptions', (_request, response) => {
    response.json({ items: state.redemptions });
  });

  router.post('/reset', (_request, response) => {
    Object.assign(state, { scenario: { ...DEFAULT_SCENARIO }, visitRequests: [], takenSlots: [] });
    response.sendStatus(204);
  });

  return router;
}
