import express from 'express';

import { DEFAULT_SCENARIO, scenarioChangesSchema } from './scenario.mjs';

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
