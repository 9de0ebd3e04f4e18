import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DisableSyncSheet } from './DisableSyncSheet';
import { PausedSyncNotice } from './PausedSyncNotice';
import { SyncDetails } from './SyncDetails';
import { SyncHeader } from './SyncHeader';
import { SyncOverviewAction } from './SyncOverviewAction';
import { useSyncSummary } from './useSyncSummary';
import { CardList } from '../../components/Card';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Headline } from '../../components/Headline';
import { Illustration } from '../../components/Illustration';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useServices } from '../../hooks/useServices';

const PAUSED_ILLUSTRATION = { icon: CloudAlert, tone: 'warning' };
const ILLUSTRATIONS = {
  synced: { icon: CloudCheck, tone: 'brand' },
  syncing: { icon: RefreshCw, tone: 'info' },
  pending: { icon: CloudUpload, tone: 'info' },
  waitingForFiles: { icon: CloudDownload, tone: 'info' },
  offline: { icon: CloudOff, tone: 'warning' },
  failed: { icon: CloudAlert, tone: 'accent' },
};

export function SyncOverview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useServices();
  const summary = useSyncSummary();
  const [isDisableSheetOpen, setIsDisableSheetOpen] = useState(false);
  const { status, isPaused } = summary;
  const textKey = `sync.overview.${status in ILLUSTRATIONS ? status : 'paused'}`;

  return (
    <Screen
      header={<SyncHeader />}
      footer={status !== 'offline' && <SyncOverviewAction summary={summary} />}
      onRefresh={sync.syncNow}
    >
      <Illustration size={132} {...(ILLUSTRATIONS[status] ?? PAUSED_ILLUSTRATION)} />
      <Headline
        isCentered
        title={t(`${textKey}.title`)}
        accent={t(`${textKey}.titleAccent`)}
        subtitle={t(`${textKey}.subtitle`)}
      />
      {isPaused && <PausedSyncNotice status={status} />}
      {status === 'failed' && <ErrorNotice isBackground error={summary.error} />}
      {!isPaused && <SyncDetails summary={summary} />}
      <CardList>
        <ListRow
          icon={KeyRound}
          tone="info"
          title={t('sync.lostKey.action')}
          subtitle={t('sync.overview.fingerprint', { fingerprint: summary.keyFingerprint })}
          onPress={() => navigation.navigate('SyncLostKey')}
        />
        <ListRow
          icon={CloudOff}
          tone="neutral"
          title={t('sync.switchOff.action')}
          onPress={() => setIsDisableSheetOpen(true)}
        />
      </CardList>
      <DisableSyncSheet isOpen={isDisableSheetOpen} onClose={() => setIsDisableSheetOpen(false)} />
    </Screen>
  );
}
