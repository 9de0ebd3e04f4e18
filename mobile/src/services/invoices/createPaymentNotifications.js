import { listDueDates, listPaymentEvents } from '../../domain/invoices/paymentNotifications';
import { subscribeToSelection } from '../../utils/subscribeToSelection';
import { createDerivedRow } from '../storage/createDerivedRow';

const selectLoadedInvoices = ({ entries, isLoaded }) => (isLoaded ? entries.invoice : null);

const hasAccount = ({ account }) => account !== null;

/**
 * The invoices load last, and the scheduler waits for every source. So their due dates have a row of
 * their own, which lets it schedule doses at once without cancelling the payments' notifications.
 */
export function createPaymentNotifications({ crashReporter, record, session, storage }) {
  const dueDates = createDerivedRow({
    crashReporter,
    storage,
    collection: 'paymentDueDates',
    initialValue: [],
  });
  const updateDueDates = (invoices) => dueDates.saveValue(listDueDates(invoices));

  function buildNotifications() {
    // Without an account, no screen shows an invoice or marks it as paid.
    const dates = hasAccount(session.store.getState()) ? dueDates.getValue() : [];
    return { lowPriorityEvents: listPaymentEvents(dates) };
  }

  function subscribe(listener) {
    const unsubscribeFunctions = [
      dueDates.store.subscribe(listener),
      subscribeToSelection(session.store, hasAccount, listener),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  return {
    load: dueDates.load,
    start: () => [subscribeToSelection(record.store, selectLoadedInvoices, updateDueDates)],
    buildNotifications,
    subscribe,
  };
}
