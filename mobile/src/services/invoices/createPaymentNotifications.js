import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';

import { listDueDates, listPaymentEvents } from '../../domain/invoices/paymentNotifications';
import { subscribeToSelection } from '../../utils/subscribeToSelection';

const DUE_DATES_ROW = { collection: 'paymentDueDates', id: 'current' };

/**
 * The invoices load last, and the scheduler waits for every source. So their due dates have a row of
 * their own, which lets it schedule doses at once without cancelling the payments' notifications.
 */
export function createPaymentNotifications({ crashReporter, record, storage }) {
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

  return {
    load,
    start: () => [subscribeToSelection(record.store, selectLoadedInvoices, updateDueDates)],
    buildNotifications: () => ({ lowPriorityEvents: listPaymentEvents(store.getState().dueDates) }),
    subscribe: store.subscribe,
  };
}
