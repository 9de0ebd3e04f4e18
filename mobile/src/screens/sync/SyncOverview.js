import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import KeyRound from 'lucide-react-native/icons/key-round';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DisableSyncSheet } from './DisableSyncSheet';
import { SyncHeader } from './SyncHeader';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Headline } from '../../components/Headline';
import { Illustration } from '../../components/Illustration';
import { Column } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { DeviceNameRow } from '../../components/sync/DeviceNameRow';
import { PausedSyncNotice } from '../../components/sync/PausedSyncNotice';
import { useSyncSummary } from '../../hooks/sync/useSyncSummary';
import { useFormatters } from '../../hooks/useFormatters';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useServices } from '../../hooks/useServices';

const PAUSED_ILLUSTRATION = { icon: CloudAlert, tone: 'warning' };
const ILLUSTRATIONS_BY_STATUS = {
  synced: { icon: CloudCheck, tone: 'brand' },
  syncing: { icon: RefreshCw, tone: 'info' },
  pending: { icon: CloudUpload, tone: 'info' },
  waitingForFiles: { icon: CloudDownload, tone: 'info' },
  offline: { icon: CloudOff, tone: 'warning' },
  failed: { icon: CloudAlert, tone: 'accent' },
};

const FILE_COUNT_NAMES = ['pendingUploadCount', 'pendingDownloadCount', 'unavailableFileCount'];

/** Returns null once both sides are known to have every file. */
function describeWaitingFiles(summary, t) {
  if (summary.fileProgress) return t('sync.details.filesProgress', summary.fileProgress);
  const lines = FILE_COUNT_NAMES.filter((name) => summary[name] > 0).map((name) =>
    t(`sync.details.${name}`, { count: summary[name] }),
  );
  if (lines.length > 0) return lines.join('\n');
  const isVerified = summary.isFileCheckCurrent && !summary.isRecordLoading;
  return isVerified ? null : t('sync.details.filesUnverified');
}

function SyncDetails({ summary }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { lastSyncAt, pendingChangeCount, fileProgress } = summary;
  const waitingFiles = describeWaitingFiles(summary, t);
  return (
    <CardList>
      <ListRow
        icon={Clock}
        title={t('sync.details.lastSync')}
        subtitle={lastSyncAt ? formatDateTime(lastSyncAt) : t('sync.details.never')}
      />
      <ListRow
        icon={Pencil}
        tone={pendingChangeCount > 0 ? 'warning' : 'brand'}
        title={t('sync.details.changes')}
        subtitle={t('sync.details.pendingChanges', { count: pendingChangeCount })}
      />
      <Column paddingBottom={fileProgress ? '$card' : 0}>
        <ListRow
          icon={Paperclip}
          tone={waitingFiles ? 'warning' : 'brand'}
          title={t('sync.details.files')}
          subtitle={waitingFiles ?? t('sync.details.filesSynced')}
        />
        {fileProgress && (
          <ProgressBar
            label={t('sync.details.files')}
            progress={fileProgress.completedCount / fileProgress.totalCount}
          />
        )}
      </Column>
    </CardList>
  );
}

/** The main action for the current sync status. */
function SyncOverviewAction({ summary: { status, isPaused, isSyncingBlob } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useServices();
  const uploadMutation = useMutationWithErrorToast(sync.allowBlobReplacement);

  if (isPaused) {
    return (
      <Button
        label={t(`sync.paused.${status}.action`)}
        isBusy={uploadMutation.isPending}
        onPress={() =>
          status === 'keyChanged' ? navigation.navigate('SyncRestore') : uploadMutation.mutate()
        }
      />
    );
  }
  return (
    <Button
      icon={RefreshCw}
      label={t(status === 'failed' ? 'common.retry' : 'sync.overview.syncNow')}
      isBusy={isSyncingBlob}
      onPress={() => sync.syncNow()}
    />
  );
}

export function SyncOverview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useServices();
  const summary = useSyncSummary();
  const [isDisableSheetOpen, setIsDisableSheetOpen] = useState(false);
  const { status, isPaused } = summary;
  const textKey = `sync.overview.${status in ILLUSTRATIONS_BY_STATUS ? status : 'paused'}`;

  return (
    <Screen
      header={<SyncHeader />}
      footer={status !== 'offline' && <SyncOverviewAction summary={summary} />}
      onRefresh={sync.syncNow}
    >
      <Illustration size={132} {...(ILLUSTRATIONS_BY_STATUS[status] ?? PAUSED_ILLUSTRATION)} />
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
        <DeviceNameRow />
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
