import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { isMarkUnsent } from '../../domain/reminders/unsentMarks';
import { useRecordStore } from '../record/useRecord';
import { useSyncState } from '../sync/useSyncState';
import { useServices } from '../useServices';

// A request on a poor connection can hang for a long time before it fails.
const SLOW_CHECK_THRESHOLD_MS = 3000;
// A faster upload is not shown, so that the row does not flicker.
const SLOW_UPLOAD_THRESHOLD_MS = 1500;

const hasSyncFailed = ({ status, blobError }) =>
  blobError !== null || ['offline', 'signedOut'].includes(status);

/** Returns true once `condition` has held for `durationMs` without interruption. */
function useIsSustained(condition, durationMs) {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!condition) return undefined;
    const timeoutId = setTimeout(() => setHasElapsed(true), durationMs);
    return () => {
      clearTimeout(timeoutId);
      setHasElapsed(false);
    };
  }, [condition, durationMs]);
  return condition && hasElapsed;
}

/** Syncs whenever the screen gains focus. Returns false until that sync has ended. */
function useSyncOnFocus(isNeeded) {
  const { sync } = useServices();
  const [hasEnded, setHasEnded] = useState(false);
  useFocusEffect(
    useCallback(() => {
      if (!isNeeded) return undefined;
      let isFocused = true;
      sync.syncNow().then(() => isFocused && setHasEnded(true));
      return () => {
        isFocused = false;
        setHasEnded(false);
      };
    }, [sync, isNeeded]),
  );
  return hasEnded;
}

/**
 * Tells whether this phone has the marks of the other phones.
 *
 * @returns {'off' | 'checking' | 'slow' | 'failed' | 'checked'}
 */
export function useDoseCheck(isNeeded) {
  const state = useSyncState();
  const { isAvailable } = useStore(useServices().serverAccess.store);
  const isRestoring = state.command?.name === 'restore' && state.command.status === 'pending';
  const isOn = isNeeded && (state.isEnabled || isRestoring);
  const hasFocusSyncEnded = useSyncOnFocus(isOn);
  // After a restore, `lastSyncAt` is null until the log has followed the reminders.
  const isChecking =
    isRestoring || !hasFocusSyncEnded || !isAvailable || state.isSyncingBlob || !state.lastSyncAt;
  const isSlow = useIsSustained(
    isOn && isAvailable && state.isSyncingBlob,
    SLOW_CHECK_THRESHOLD_MS,
  );

  if (!isOn) return 'off';
  if (hasSyncFailed(state)) return 'failed';
  if (!isChecking) return 'checked';
  return isSlow ? 'slow' : 'checking';
}

/** Tells this phone's marks from the others', also if the phones have the same name. */
export function useMarkDevices() {
  const { t } = useTranslation();
  const { id, name } = useStore(useServices().deviceName.store);
  const isOwnMark = (mark) => mark.deviceId === id;
  const getDeviceLabel = (mark) =>
    mark.deviceName === name && !isOwnMark(mark)
      ? t('reminders.marks.otherPhone', { deviceName: name })
      : mark.deviceName;
  return { isOwnMark, getDeviceLabel };
}

/** @returns {'sending' | 'unsent' | null} Null if sync is off or the cloud copy has all `marks`. */
export function useUploadStatus(marks) {
  const state = useSyncState();
  const uploadState = {
    recordPartitions: useRecordStore((record) => record.partitions),
    syncedPartitions: state.partitions,
    lastSyncAt: state.lastSyncAt,
    deviceId: useStore(useServices().deviceName.store, ({ id }) => id),
  };
  const isUnsent = state.isEnabled && marks.some((mark) => isMarkUnsent(mark, uploadState));
  const isSlow = useIsSustained(isUnsent, SLOW_UPLOAD_THRESHOLD_MS);

  if (isUnsent && hasSyncFailed(state)) return 'unsent';
  return isSlow ? 'sending' : null;
}
