import { createHttpClient } from './http.mjs';

/** Controls the partner stand-in. dev/partner/scenario.mjs describes the scenario's fields. */
export function createPartnerClient({ partnerUrl, partnerApiKey }) {
  const http = createHttpClient(partnerUrl, partnerApiKey);
  return {
    updateScenario: (changes) => http.patch('/control/scenario', changes),
    /** Returns every visit request that reached the partner since the last reset. */
    listVisitRequests: () => http.listItems('/control/visit-requests'),
    /** A visit's `idempotencyKey` is its id in Tilia. */
    listVisits: () => http.listItems('/control/visits'),
    listRedemptions: () => http.listItems('/control/redemptions'),
    cancelVisit: (idempotencyKey) => http.post(`/control/visits/${idempotencyKey}/cancel`),
    forgetVisit: (idempotencyKey) => http.post(`/control/visits/${idempotencyKey}/forget`),
    /** Restores the default scenario and frees all slots. */
    reset: () => http.post('/control/reset'),
  };
}
