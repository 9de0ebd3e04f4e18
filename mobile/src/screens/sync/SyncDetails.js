import Clock from 'lucide-react-native/icons/clock';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/Card';
import { Column } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { useFormatters } from '../../hooks/useFormatters';

function describeFiles({ fileProgress, awaitedFileCount, areFilesSynced }, t) {
  if (fileProgress) return t('sync.details.filesProgress', fileProgress);
  if (awaitedFileCount > 0) return t('sync.details.filesPending', { count: awaitedFileCount });
  return t(areFilesSynced ? 'sync.details.filesSynced' : 'sync.details.filesUnverified');
}

export function SyncDetails({ summary }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { lastSyncAt, pendingChangeCount, fileProgress } = summary;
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
          tone={summary.areFilesSynced ? 'brand' : 'warning'}
          title={t('sync.details.files')}
          subtitle={describeFiles(summary, t)}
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
