import { queryKeys } from '../../hooks/queryKeys';

const { prescriptions, visits } = queryKeys;

/** @type {Record<string, import('../../navigation/liveEventHandlers').LiveEventHandler>} */
export const VISIT_EVENT_HANDLERS = {
  ready: { staleQueryKeys: [visits.all, prescriptions.all] },
  visitUpdated: { staleQueryKeys: [visits.all] },
  doctorReady: { staleQueryKeys: [visits.all], toast: { routeName: 'Visit' } },
  visitEnded: { staleQueryKeys: [visits.all], toast: { routeName: 'Visit' } },
  prescriptionIssued: {
    staleQueryKeys: [prescriptions.all, visits.all],
    // A visit's summary lists its prescriptions.
    toast: { routeName: 'Prescription', suppressedOnRouteName: 'Visit' },
  },
  redemptionAttempted: { staleQueryKeys: [prescriptions.all, visits.all] },
  prescriptionUpdated: {
    staleQueryKeys: [prescriptions.all, visits.all],
    toast: { routeName: 'Prescription' },
  },
};
