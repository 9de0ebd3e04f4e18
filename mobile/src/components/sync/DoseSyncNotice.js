import { useFocusEffect, useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncSummary } from '../../hooks/sync/useSyncSummary';
import { useServices } from '../../hooks/useServices';
import { Notice } from '../Notice';

// A request on a poor connection can hang for a long time before it fails.
const SLOW_SYNC_THRESHOLD_MS = 3000;

/** Syncs when the due list opens, and warns while doses marked on another phone may be missing. */
export function DoseSyncNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useServices();
  const { status, isPaused, isSyncingBlob, blobError, lastSyncTime } = useSyncSummary();
  const [isSlow, setIsSlow] = useState(false);

  useFocusEffect(
    useCallback(() => {
      sync.syncNow();
    }, [sync]),
  );
  useEffect(() => {
    if (!isSyncingBlob) return undefined;
    const timeoutId = setTimeout(() => setIsSlow(true), SLOW_SYNC_THRESHOLD_MS);
    return () => {
      clearTimeout(timeoutId);
      setIsSlow(false);
    };
  }, [isSyncingBlob]);

  const hasFailed = blobError !== null || ['offline', 'signedOut'].includes(status);
  if (!hasFailed && !isSlow) return null;
  const actions = [
    isPaused && { label: t('sync.open'), onPress: () => navigation.navigate('Sync') },
    status === 'failed' && { label: t('common.retry'), onPress: () => sync.syncNow() },
  ];
  return (
    <Notice
      role="alert"
      tone="warning"
      icon={CloudOff}
      title={t(hasFailed ? 'sync.doses.failedTitle' : 'sync.doses.slowTitle')}
      message={t(lastSyncTime ? 'sync.doses.syncedMessage' : 'sync.doses.message', {
        time: lastSyncTime,
      })}
      actions={actions.filter(Boolean)}
    />
  );
}
