const getRowKey = ({ collection, id }) => `${collection}/${id}`;

/** Tracks which rows refer to which stored files. */
export function createFileReferenceIndex() {
  const fileIdsByRow = new Map();
  const referenceCounts = new Map();

  function addToCounts(fileIds, increment) {
    for (const fileId of fileIds) {
      referenceCounts.set(fileId, (referenceCounts.get(fileId) ?? 0) + increment);
    }
  }

  const isReferenced = (fileId) => referenceCounts.get(fileId) > 0;
  const listFileIds = (row) => fileIdsByRow.get(getRowKey(row)) ?? [];

  /** Records committed rows and returns the ids of the files that lost their last reference. */
  function updateRows(rows) {
    const previousFileIds = new Set();
    for (const { fileIds = [], ...row } of rows) {
      const replacedFileIds = listFileIds(row);
      replacedFileIds.forEach((fileId) => previousFileIds.add(fileId));
      addToCounts(replacedFileIds, -1);
      addToCounts(fileIds, 1);
      fileIdsByRow.set(getRowKey(row), fileIds);
    }
    return [...previousFileIds].filter((fileId) => !isReferenced(fileId));
  }

  return { isReferenced, listFileIds, updateRows };
}
