import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { useSyncSummary } from '../../hooks/sync/useSyncSummary';
import { joinLabels } from '../../utils/joinLabels';
import { ListRow } from '../ListRow';

export function SyncSettingsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, isPaused, lastSyncTime, waitingItems } = useSyncSummary();
  const statusText = t(`sync.status.${isPaused ? 'paused' : status}`, { time: lastSyncTime });
  return (
    <ListRow
      icon={RefreshCw}
      tone={isPaused || status === 'failed' ? 'warning' : 'info'}
      title={t('sync.title')}
      subtitle={joinLabels(statusText, waitingItems)}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
