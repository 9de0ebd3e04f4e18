/** Returns a text such as "1 change and 2 files", or null if both counts are 0. */
export function describeSyncCounts({ changeCount, fileCount }, t) {
  const changes = changeCount > 0 && t('sync.counts.changes', { count: changeCount });
  const files = fileCount > 0 && t('sync.counts.files', { count: fileCount });
  return changes && files ? t('sync.counts.both', { changes, files }) : changes || files || null;
}
