import { createPrescriptionService } from './createPrescriptionService';
import { createScheduledVisits } from './createScheduledVisits';
import { createVisitService } from './createVisitService';

export function createVisitServices(dependencies) {
  const scheduledVisits = createScheduledVisits(dependencies);
  return {
    scheduledVisits,
    visits: createVisitService({ ...dependencies, scheduledVisits }),
    prescriptions: createPrescriptionService(dependencies),
  };
}
