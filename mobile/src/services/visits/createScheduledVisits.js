import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';

import { isVisitScheduled } from '../../domain/visits/visits';

const ROW = { collection: 'visits', id: 'scheduled' };

const toScheduledVisits = (visits) =>
  visits.filter(isVisitScheduled).map(({ id, slotAt }) => ({ id, slotAt }));

/** Keeps the booked slots on the device, so that their reminders work offline and while locked. */
export function createScheduledVisits({ storage, crashReporter }) {
  const store = createStore(() => ({
    /** @type {{ id: string, slotAt: string }[]} */
    visits: [],
  }));

  async function load() {
    store.setState({ visits: (await storage.readRow(ROW.collection, ROW.id)) ?? [] });
  }

  async function saveVisits(unsortedVisits) {
    const visits = [...unsortedVisits].sort((left, right) => left.id.localeCompare(right.id));
    // Each change reschedules every notification, and most polls return the same visits.
    if (isEqual(visits, store.getState().visits)) return;
    store.setState({ visits });
    // The server holds the booking, so a failed write must not report the booking as failed.
    await storage
      .commit({ puts: [{ ...ROW, value: visits }] })
      .catch((error) => crashReporter.recordError('scheduled_visits_write', error));
  }

  const replaceVisits = (currentVisits) => saveVisits(toScheduledVisits(currentVisits));

  function updateVisit(visit) {
    const otherVisits = store.getState().visits.filter(({ id }) => id !== visit.id);
    return saveVisits([...otherVisits, ...toScheduledVisits([visit])]);
  }

  return { store, load, replaceVisits, updateVisit };
}
