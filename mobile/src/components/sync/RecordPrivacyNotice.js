import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';

import { useSyncSummary } from '../../hooks/sync/useSyncSummary';
import { Notice } from '../Notice';

function buildMessage({ isRecordLoading, lastSyncTime, waitingItems }, t) {
  if (waitingItems) return t('sync.privacy.waitingMessage', { items: waitingItems });
  if (!lastSyncTime || isRecordLoading) return t('sync.privacy.message');
  return t('sync.privacy.syncedMessage', { time: lastSyncTime });
}

export function RecordPrivacyNotice() {
  const { t } = useTranslation();
  const summary = useSyncSummary();
  return (
    <Notice icon={LockKeyhole} title={t('sync.privacy.title')} message={buildMessage(summary, t)} />
  );
}
