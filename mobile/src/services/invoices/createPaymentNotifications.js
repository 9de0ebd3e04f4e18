import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';

import { listDueDates, listPaymentEvents } from '../../domain/invoices/paymentNotifications';
import { subscribeToSelection } from '../../utils/subscribeToSelection';

const DUE_DATES_ROW = { collection: 'paymentDueDates', id: 'current' };

const hasAccount = ({ account }) => account !== null;

/**
 * The invoices load last, and the scheduler waits for every source. So their due dates have a row of
 * their own, which lets it schedule doses at once without cancelling the payments' notifications.
 */
export function createPaymentNotifications({ crashReporter, record, session, storage }) {
  const store = createStore(() => ({ dueDates: [] }));

  async function load() {
    const dueDates = await storage.readRow(DUE_DATES_ROW.collection, DUE_DATES_ROW.id);
    store.setState({ dueDates: dueDates ?? [] });
  }

  function updateDueDates(invoices) {
    const dueDates = listDueDates(invoices);
    if (isEqual(dueDates, store.getState().dueDates)) return;
    store.setState({ dueDates });
    storage
      .commit({ puts: [{ ...DUE_DATES_ROW, value: dueDates }] })
      .catch((error) => crashReporter.recordError('payment_due_dates', error));
  }

  const selectLoadedInvoices = ({ entries, isLoaded }) => (isLoaded ? entries.invoice : null);

  function buildNotifications() {
    // Without an account, no screen shows an invoice or marks it as paid.
    const dueDates = hasAccount(session.store.getState()) ? store.getState().dueDates : [];
    return { lowPriorityEvents: listPaymentEvents(dueDates) };
  }

  function subscribe(listener) {
    const unsubscribeFunctions = [
      store.subscribe(listener),
      subscribeToSelection(session.store, hasAccount, listener),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  return {
    load,
    start: () => [subscribeToSelection(record.store, selectLoadedInvoices, updateDueDates)],
    buildNotifications,
    subscribe,
  };
}
