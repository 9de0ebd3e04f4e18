import { getPartition } from '../record/partitions';

/**
 * Whether the cloud copy lacks `mark`. `recentEditIds` is limited, so with more pending edits than
 * it holds, every mark that this phone made since `lastSyncAt` counts.
 */
export function isMarkUnsent(mark, { recordPartitions, syncedPartitions, lastSyncAt, deviceId }) {
  const partition = getPartition(mark.id);
  const { editCount = 0, recentEditIds = [] } = recordPartitions[partition] ?? {};
  const pendingCount = editCount - (syncedPartitions[partition]?.syncedEditCount ?? 0);
  if (pendingCount <= 0) return false;
  if (recentEditIds.slice(-pendingCount).includes(mark.id)) return true;
  return (
    pendingCount > recentEditIds.length &&
    mark.deviceId === deviceId &&
    (lastSyncAt === null || mark.markedAt > lastSyncAt)
  );
}
