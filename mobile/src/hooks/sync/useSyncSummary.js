import { millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '../useCurrentTime';
import { useFormatters } from '../useFormatters';
import { useSyncState } from './useSyncState';
import { describeSyncCounts } from '../../i18n/describeSyncCounts';

/**
 * The sync state with three texts, each null where it does not apply: `lastSyncTime`, such as
 * "2 minutes ago"; `unsentItems`, which the cloud copy lacks; and `waitingItems`, which either lacks.
 */
export function useSyncSummary() {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const now = useCurrentTime();
  const state = useSyncState();
  const formatSyncTime = (time) =>
    now - new Date(time) < millisecondsInMinute ? t('sync.justNow') : formatRelativeTime(time, now);
  const describeItems = (fileCount) =>
    state.isEnabled
      ? describeSyncCounts({ changeCount: state.pendingChangeCount, fileCount }, t)
      : null;
  return {
    ...state,
    lastSyncTime: state.lastSyncAt && formatSyncTime(state.lastSyncAt),
    unsentItems: describeItems(state.pendingUploadCount),
    waitingItems: describeItems(
      state.pendingUploadCount + state.pendingDownloadCount + state.unavailableFileCount,
    ),
  };
}
