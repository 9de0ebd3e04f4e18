/** `rows` exposes the raw rows by `collection/id`. */
export function createFakeDatabase() {
  const rows = new Map();
  const listRows = (collection) =>
    [...rows.values()].filter((row) => row.collection === collection);

  return {
    rows,
    readRow: async (collection, id) => rows.get(`${collection}/${id}`)?.payload ?? null,
    readRows: async (collection) => listRows(collection),
    readAllPayloads: async () => [...rows.values()].map((row) => row.payload),
    listRowIds: async (collection) => listRows(collection).map((row) => row.id),
    readFileReferences: async () => [...rows.values()].filter((row) => row.fileIds.length > 0),
    async writeRows({ puts, deletes }) {
      deletes.forEach((row) => rows.delete(`${row.collection}/${row.id}`));
      puts.forEach((row) => rows.set(`${row.collection}/${row.id}`, row));
    },
    deleteAllRows: async () => rows.clear(),
  };
}
