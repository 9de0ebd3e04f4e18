import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';

import { useSyncSummary } from '../../hooks/sync/useSyncSummary';
import { Notice } from '../Notice';

export function RecordPrivacyNotice() {
  const { t } = useTranslation();
  const { lastSyncTime } = useSyncSummary();
  return (
    <Notice
      icon={LockKeyhole}
      title={t('sync.privacy.title')}
      message={t(lastSyncTime ? 'sync.privacy.syncedMessage' : 'sync.privacy.message', {
        time: lastSyncTime,
      })}
    />
  );
}
