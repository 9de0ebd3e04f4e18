import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { useSyncSummary } from '../../hooks/sync/useSyncSummary';
import { ListRow } from '../ListRow';

export function SyncSettingsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, isPaused, lastSyncTime } = useSyncSummary();
  return (
    <ListRow
      icon={RefreshCw}
      tone={isPaused || status === 'failed' ? 'warning' : 'info'}
      title={t('sync.title')}
      subtitle={t(`sync.status.${isPaused ? 'paused' : status}`, { time: lastSyncTime })}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
