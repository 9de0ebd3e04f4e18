import { useNavigation } from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useTranslation } from 'react-i18next';

import { PausedSyncNotice } from './PausedSyncNotice';
import { isPersistentError } from '../../domain/sync/syncStatus';
import { useRestoreOffer } from '../../hooks/sync/useRestoreOffer';
import { useSyncState } from '../../hooks/sync/useSyncState';
import { ErrorNotice } from '../ErrorNotice';
import { Notice } from '../Notice';

/** Shows the restore offer, a paused sync or a persistent sync error, in that priority. */
export function SyncAlert() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOffered, declineOffer } = useRestoreOffer();
  const { status, isPaused, error } = useSyncState();
  const actions = [{ label: t('sync.open'), onPress: () => navigation.navigate('Sync') }];

  if (isOffered) {
    return (
      <Notice
        tone="info"
        icon={CloudDownload}
        title={t('sync.offer.title')}
        message={t('sync.offer.message')}
        actions={[
          { label: t('sync.restore.action'), onPress: () => navigation.navigate('SyncRestore') },
          { label: t('common.notNow'), onPress: declineOffer },
        ]}
      />
    );
  }
  if (isPaused) return <PausedSyncNotice status={status} actions={actions} />;
  if (status !== 'failed' || !isPersistentError(error)) return null;
  return (
    <ErrorNotice isBackground error={error} title={t('sync.status.failed')} actions={actions} />
  );
}
