const RUNNING_STATUSES = ['synced', 'syncing', 'pending', 'waitingForFiles'];

/**
 * Tells where a file is of which this phone has no intact copy.
 *
 * @param {{ id: string, isDamaged: boolean }} file `isDamaged` refers to this phone's copy.
 * @param {ReturnType<import('./syncStatus').describeSync>} sync
 * @returns {'downloading' | 'refetching' | 'inCloud' | 'unreadable' | 'awaitingUpload' |
 *   'otherPhone' | 'damaged' | 'lost'}
 */
export function getFileLocation({ id, isDamaged }, { status, remoteFiles, isFileCheckCurrent }) {
  const isRunning = RUNNING_STATUSES.includes(status);
  const remoteState = remoteFiles[id];
  if (remoteState === 'unreadable') return isDamaged ? 'lost' : 'unreadable';
  if (isRunning && (remoteState === 'listed' || !isFileCheckCurrent))
    return isDamaged ? 'refetching' : 'downloading';
  if (remoteState === 'listed') return 'inCloud';
  if (isRunning) return isDamaged ? 'lost' : 'awaitingUpload';
  return isDamaged ? 'damaged' : 'otherPhone';
}
