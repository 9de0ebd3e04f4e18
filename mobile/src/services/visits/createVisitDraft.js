import { createStore } from 'zustand/vanilla';

const ROW = { collection: 'visits', id: 'draft' };

/** Keeps the typed symptoms in an encrypted row, so that they survive a kill. */
export function createVisitDraft({ crashReporter, storage }) {
  const store = createStore(() => ({
    /** @type {{ visitId: string, patientId: string | null, symptoms: string } | null} */
    draft: null,
  }));

  // A draft is only a precaution: its failure blocks neither the launch nor the booking.
  const reportFailure = (error) => crashReporter.recordError('visit_draft', error);

  async function load() {
    const draft = await storage.readRow(ROW.collection, ROW.id).catch(reportFailure);
    store.setState({ draft: draft ?? null });
  }

  async function saveDraft(draft) {
    store.setState({ draft });
    await storage.commit({ puts: [{ ...ROW, value: draft }] }).catch(reportFailure);
  }

  async function deleteDraft() {
    if (!store.getState().draft) return;
    store.setState({ draft: null });
    await storage.commit({ deletes: [ROW] }).catch(reportFailure);
  }

  async function deleteDraftIfBooked(visits) {
    if (visits.some(({ id }) => id === store.getState().draft?.visitId)) await deleteDraft();
  }

  return { store, load, saveDraft, deleteDraft, deleteDraftIfBooked };
}
