const COLLECTION = 'readReceipts';

/** Sends `read: true` for statements. A receipt is stored until its request succeeds or fails permanently. */
export function createReadReceiptQueue({ api, crashReporter, liveUpdates, serverAccess, storage }) {
  async function sendReceipt(id) {
    try {
      await api.request({ method: 'patch', url: `/statements/${id}`, data: { read: true } });
    } catch (error) {
      if (!error.isPermanent) return;
    }
    await storage.commit({ deletes: [{ collection: COLLECTION, id }] });
  }

  async function sendStoredReceipts() {
    for (const id of await storage.listRowIds(COLLECTION)) await sendReceipt(id);
  }

  // A full disk must neither interrupt the reader nor keep the receipt from being sent.
  const reportStorageError = (error) => crashReporter.recordError('read_receipt', error);

  async function markAsRead(id) {
    await storage
      .commit({ puts: [{ collection: COLLECTION, id, value: { id } }] })
      .catch(reportStorageError);
    if (serverAccess.store.getState().isAvailable) await sendReceipt(id).catch(reportStorageError);
  }

  const start = () => [
    liveUpdates.subscribe(({ type }) => {
      if (type === 'ready') sendStoredReceipts().catch(reportStorageError);
    }),
  ];

  return { start, markAsRead };
}
