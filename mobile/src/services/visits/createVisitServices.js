import { createScheduledVisits } from './createScheduledVisits';

export function createVisitServices(dependencies) {
  return { scheduledVisits: createScheduledVisits(dependencies) };
}
