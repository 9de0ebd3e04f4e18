import { clear, createStore, get, promisifyRequest, values } from 'idb-keyval';

const rowStore = createStore('tilia-rows', 'rows');

// Keys are [collection, id], and an array sorts after every string.
const createCollectionRange = (collection) => IDBKeyRange.bound([collection], [collection, []]);

const listRows = (collection) =>
  rowStore('readonly', (store) =>
    promisifyRequest(store.getAll(createCollectionRange(collection))),
  );

export const database = {
  readRow: async (collection, id) => (await get([collection, id], rowStore))?.payload ?? null,
  readRows: listRows,
  readAllPayloads: async () => (await values(rowStore)).map((row) => row.payload),
  listRowIds: async (collection) => (await listRows(collection)).map((row) => row.id),
  readFileReferences: () => values(rowStore),
  writeRows: ({ puts, deletes }) =>
    rowStore('readwrite', (store) => {
      deletes.forEach((row) => store.delete([row.collection, row.id]));
      puts.forEach((row) => store.put(row, [row.collection, row.id]));
      return promisifyRequest(store.transaction);
    }),
  deleteAllRows: () => clear(rowStore),
};
