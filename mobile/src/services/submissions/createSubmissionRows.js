import { shallow } from 'zustand/vanilla/shallow';

import { getInvoices } from '../../domain/invoices/invoices';
import { buildRateTable } from '../../domain/invoices/rates';
import { buildSubmissionRows } from '../../domain/submissions/rows';
import { toCalendarDate } from '../../utils/dates';

function buildState({ index, people, account, isRecordRead, ...sources }) {
  const { rows, paperRows } = buildSubmissionRows({
    ...sources,
    serverSubmissions: index.submissions,
    isIndexComplete: index.isComplete,
    rateTable: buildRateTable(account, [...people.values()]),
  });
  return {
    rows,
    paperRows,
    invoices: sources.invoices,
    countedRows: rows.filter(({ isCounted }) => isCounted),
    rowsById: new Map(rows.map((row) => [row.id, row])),
    isLoaded: index.isComplete && isRecordRead,
  };
}

/**
 * A read-only store of the joined rows. They are built on the first read after a change, once for
 * all readers. Until `isLoaded`, rows or their private details may be missing.
 */
export function createSubmissionRows({
  record,
  session,
  submissionIndex,
  unlinkedItems,
  uploadQueue,
}) {
  let inputs = null;
  let state = null;

  function readInputs() {
    const { entries, isLoaded, error } = record.store.getState();
    return {
      index: submissionIndex.store.getState(),
      localSubmissions: uploadQueue.store.getState().submissions,
      unlinkedItems: unlinkedItems.getValue(),
      invoices: getInvoices(entries),
      people: entries.person,
      account: session.store.getState().account,
      isRecordRead: isLoaded || error !== null,
      today: toCalendarDate(Date.now()),
    };
  }

  function getState() {
    const currentInputs = readInputs();
    if (!shallow(inputs, currentInputs)) {
      inputs = currentInputs;
      state = buildState(inputs);
    }
    return state;
  }

  function subscribe(listener) {
    const services = [record, session, submissionIndex, unlinkedItems, uploadQueue];
    const unsubscribeFunctions = services.map(({ store }) => store.subscribe(() => listener()));
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  return { store: { getState, subscribe } };
}
